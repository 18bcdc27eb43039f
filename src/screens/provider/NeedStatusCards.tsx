import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/CategoryTile';
import { IconText } from '../../components/IconText';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { needStatusTones } from '../../theme/statusTones';
import { NeedContent } from '../need/NeedContent';
import { TimeLeft } from './TimeLeft';
import { useStandingText } from './useStandingText';

interface NeedProps {
  need: NeedDetail;
}

export function OpenNeedCard({ need }: NeedProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatDistance, formatMoney } = useFormatters();
  const location =
    need.distanceKm === null
      ? need.regionName
      : `${need.regionName} · ${formatDistance(need.distanceKm)}`;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CategoryTile category={need.category} />
        <View className="flex-1 gap-0.5">
          <IconText icon={MapPin} text={location} />
          <TimeLeft deadline={need.deadline} />
        </View>
        <View className="items-end">
          <Text variant="title">{formatMoney(need.budgetCents)}</Text>
          <Text variant="caption" color="secondary">
            {t('browse.budget')}
          </Text>
        </View>
      </View>
      <NeedContent need={need} />
    </Card>
  );
}

/** Where the work stands, for the provider who won it. */
export function WonNeedCard({ need }: NeedProps): ReactElement | null {
  const { t } = useTranslation('provider');
  const { formatDate, formatMoney } = useFormatters();
  const { status, awardedAmountCents, autoCompleteAt } = need;
  if (status === 'open' || awardedAmountCents === null) return null;

  const tone = needStatusTones[status];
  const amount = formatMoney(awardedAmountCents);
  const date = autoCompleteAt ? formatDate(autoCompleteAt) : '';
  return (
    <Card stripTone={tone}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View accessible>
          <Text variant="caption" color="secondary">
            {t('detail.agreedPrice')}
          </Text>
          <Text variant="display">{amount}</Text>
        </View>
        <StatusPill kind="need" status={status} />
      </View>
      <Band tone={tone} text={t(`detail.status.${status}`, { amount, date })} />
    </Card>
  );
}

/** How a need closed, for a provider who did not win it. */
export function ClosedNeedCard({ need }: NeedProps): ReactElement {
  const { t } = useTranslation('provider');
  const { describeLoss } = useStandingText();
  const { status, standing } = need;
  const outcome = status === 'cancelled' || status === 'expired' ? status : 'awardedToOther';
  const lossText = standing && describeLoss(standing);
  return (
    <Card stripTone="neutral">
      <Text variant="subheading">{t(`detail.status.${outcome}`)}</Text>
      {lossText ? <Text color="secondary">{lossText}</Text> : null}
    </Card>
  );
}
