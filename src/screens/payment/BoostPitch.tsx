import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { BoostedPill } from '../client/BoostedPill';

const benefits = [
  { name: 'pinned', icon: ArrowUpToLine },
  { name: 'lasting', icon: Clock },
  { name: 'labelled', icon: Tag },
] as const;

/** What a boost does, with the provider's own quote drawn at the top of the client's list. */
export function BoostPitch({ amountCents }: { amountCents: number }): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney } = useFormatters();
  const { displayName } = useCurrentUser();
  return (
    <>
      <View className="gap-3 overflow-hidden rounded-card bg-primary px-4 pt-4">
        <View className="absolute -right-10 -top-12 h-36 w-36 rounded-full bg-overlay" />
        <View>
          <Text role="heading" variant="heading" color="white">
            {t('boost.headline')}
          </Text>
          <Text variant="caption" color="white">
            {t('boost.preview')}
          </Text>
        </View>
        <Card>
          <BoostedPill />
          <View className="flex-row items-center gap-3">
            <Avatar name={displayName} size="small" />
            <Text weight="semibold" numberOfLines={1} className="flex-1">
              {displayName}
            </Text>
            <Text variant="heading">{formatMoney(amountCents)}</Text>
          </View>
        </Card>
        <View className="mx-2 h-6 rounded-t-card bg-overlay" />
      </View>
      <RowGroup>
        {benefits.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`boost.benefits.${name}.title`)}
            description={t(`boost.benefits.${name}.description`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
