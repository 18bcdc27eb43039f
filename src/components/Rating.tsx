import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Icon } from './Icon';
import { Text } from './Text';

interface RatingProps {
  average: number | null;
  count: number;
  suffix?: string;
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function Rating({ average, count, suffix }: RatingProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatRating } = useFormatters();

  if (average === null || count === 0) {
    return (
      <Text variant="caption" color="secondary">
        {joinParts([t('rating.none'), suffix], ' · ')}
      </Text>
    );
  }
  const value = formatRating(average);
  return (
    <View
      accessible
      aria-label={joinParts(
        [t('rating.stars', { value }), t('reviewCount', { count }), suffix],
        ', ',
      )}
      className="flex-row gap-1"
    >
      <View className="pt-0.5">
        <Icon icon={Star} size={14} color="star" isFilled />
      </View>
      <Text variant="caption" color="secondary" className="shrink">
        {joinParts([`${value} (${count})`, suffix], ' · ')}
      </Text>
    </View>
  );
}
