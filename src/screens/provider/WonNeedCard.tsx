import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';
import { needStatusTones } from '../../theme/statusTones';
import { HeadlineAmount } from './HeadlineAmount';

/** Where the work stands, for the provider who won it. */
export function WonNeedCard({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation('provider');
  const { formatDate, formatMoney } = useFormatters();
  const { status, awardedAmountCents, autoCompleteAt } = need;
  if (status === 'open' || status === 'expired' || awardedAmountCents === null) return null;

  const tone = needStatusTones[status];
  const amount = formatMoney(awardedAmountCents);
  const date = autoCompleteAt ? formatDate(autoCompleteAt) : '';
  return (
    <Card stripTone={tone}>
      <HeadlineAmount label={t('detail.agreedPrice')} amountCents={awardedAmountCents}>
        <StatusPill kind="need" status={status} />
      </HeadlineAmount>
      {/* DisputeCard explains a dispute, which is also the only way to cancel an awarded need. */}
      {status !== 'disputed' && status !== 'cancelled' && (
        <Band tone={tone} text={t(`detail.status.${status}`, { amount, date })} />
      )}
    </Card>
  );
}
