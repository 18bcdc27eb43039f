import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge, type Tone } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { useFormat } from '../../hooks/use-format';

const toneByStatus: Record<Schemas['Payment']['status'] | 'none', Tone> = {
  none: 'neutral',
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'accent',
};

export function PaymentCard({
  dispute: { payment, quote, need },
}: {
  dispute: Schemas['DisputeCase'];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const status = payment?.status ?? 'none';
  return (
    <Card
      title={t('dispute.payment')}
      accessory={<Badge tone={toneByStatus[status]}>{t(`dispute.paymentStatus.${status}`)}</Badge>}
    >
      <p className="amount">{formatMoney(quote.amountCents)}</p>
      <Facts
        facts={[
          [t('dispute.budget'), formatMoney(need.budgetCents)],
          [
            t('dispute.paymentTime'),
            payment && formatDateTime(payment.settledAt ?? payment.createdAt),
          ],
          [t('dispute.paymentReference'), payment?.providerRef],
        ]}
      />
    </Card>
  );
}
