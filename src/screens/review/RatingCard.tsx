import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { PublicProvider } from '../../hooks/useReviews';

export function RatingCard({ provider }: { provider: PublicProvider }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatRating } = useFormatters();
  const { ratingAvg, ratingCount, completedCount, ratingHistogram } = provider;
  return (
    <Card isPadded={false} className="flex-row items-center gap-4 p-4">
      <View accessible className="max-w-[55%] items-center">
        <Text variant="display">{ratingAvg === null ? '–' : formatRating(ratingAvg)}</Text>
        <Stars value={ratingAvg ?? 0} />
        <Text variant="caption" color="secondary" className="mt-1 text-center">
          {t('common:reviewCount', { count: ratingCount })}
        </Text>
        <Text variant="caption" color="secondary" className="text-center">
          {t('common:jobCount', { count: completedCount })}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        {ratingHistogram.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={t('profile.histogramRow', {
              stars: t('star', { count: stars }),
              reviews: t('common:reviewCount', { count }),
            })}
            className="flex-row items-center gap-2"
          >
            <Text variant="micro" color="secondary" className="min-w-2 text-center">
              {stars}
            </Text>
            <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-border">
              <View
                className="h-full rounded-full bg-star"
                style={{ width: `${(100 * count) / Math.max(1, ratingCount)}%` }}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
