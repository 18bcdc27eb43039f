import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { NARROW_WINDOW_WIDTH } from '../../components/screenLayout';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useFormatters } from '../../hooks/useFormatters';
import type { PublicProvider } from '../../hooks/useReviews';
import { categoryIcons } from '../../theme/categories';

export function ProviderIdentityCard({ provider }: { provider: PublicProvider }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatDistance } = useFormatters();
  const { width } = useWindowDimensions();
  const { displayName, regionName } = provider;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar name={displayName} size="large" />
        <View className="flex-1 gap-1">
          <Text role="heading" variant={width >= NARROW_WINDOW_WIDTH ? 'title' : 'heading'}>
            {displayName}
          </Text>
          {provider.verification === 'verified' ? (
            <VerifiedBadge hasLabel />
          ) : (
            <StatusPill kind="verification" status="none" />
          )}
        </View>
      </View>
      {provider.bio ? <Text color="secondary">{provider.bio}</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        {provider.categories.map((category) => (
          <Pill
            key={category}
            icon={categoryIcons[category]}
            label={t(`common:category.${category}`)}
          />
        ))}
        <Pill
          icon={MapPin}
          label={t('profile.serviceArea', {
            regionName,
            distance: formatDistance(provider.radiusKm),
          })}
        />
      </View>
    </Card>
  );
}
