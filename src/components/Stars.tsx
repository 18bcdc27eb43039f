import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarsProps {
  value: number;
  size?: number;
}

export function Stars({ value, size = 14 }: StarsProps): ReactElement {
  const { t } = useTranslation('common');
  const filledCount = Math.round(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.stars', { value: filledCount })}
      className="flex-row gap-px"
    >
      {STAR_VALUES.map((star) => (
        <Icon
          key={star}
          icon={Star}
          size={size}
          color={star <= filledCount ? 'star' : 'inputBorder'}
          isFilled={star <= filledCount}
        />
      ))}
    </View>
  );
}
