import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Band } from '../../components/Band';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { needStatusTones } from '../../theme/statusTones';
import { NeedContent } from '../need/NeedContent';
import { NeedCardHeading } from './NeedCardHeading';
import { TimeLeft } from './TimeLeft';
import { useStandingText } from './useStandingText';

interface NeedProps {
  need: NeedDetail;
}

export function OpenNeedCard({ need }: NeedProps): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  // The screen's header already has the need's title.
  const title = t(`common:categoryFull.${need.category}`);
  return (
    <Card>
      <NeedCardHeading
        need={{ ...need, title }}
        amountCents={need.budgetCents}
        amountLabel={t('browse.budget')}
      />
      <NeedContent need={need} />
      <TimeLeft deadline={need.deadline} />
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
      {/* DisputeCard explains a dispute. */}
      {status !== 'disputed' && (
        <Band tone={tone} text={t(`detail.status.${status}`, { amount, date })} />
      )}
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
