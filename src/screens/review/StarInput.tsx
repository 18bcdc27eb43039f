import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { getSelectionProps } from '../../components/selectionProps';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';

const STAR_COUNTS = [1, 2, 3, 4, 5];
const VERDICTS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

interface StarInputProps {
  /** 0 until the user chooses. */
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarInput({ value, onChange, error }: StarInputProps): ReactElement {
  const { t } = useTranslation('review');
  const { haptics } = useAdapters();
  const verdict = VERDICTS[value - 1];

  function selectStars(count: number): void {
    haptics.notifySelection();
    onChange(count);
  }

  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label={t('starsLabel')} className="flex-row">
        {STAR_COUNTS.map((count) => (
          <Pressable
            key={count}
            {...getSelectionProps('radio', count === value)}
            aria-label={t('star', { count })}
            onPress={() => selectStars(count)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              icon={Star}
              size={36}
              color={count <= value ? 'star' : 'inputBorder'}
              isFilled={count <= value}
            />
          </Pressable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text weight={verdict ? 'semibold' : 'regular'} color={verdict ? 'text' : 'secondary'}>
          {verdict ? t(`verdict.${verdict}`) : t('starsPrompt')}
        </Text>
      )}
    </View>
  );
}
