import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { useFormatters } from '../../hooks/useFormatters';

export function AmountBreakdown({ amountCents }: { amountCents: number }): ReactElement {
  const { t } = useTranslation('payment');
  const { formatExactMoney } = useFormatters();
  return (
    <>
      <DetailRow label={t('agreedPrice')} value={formatExactMoney(amountCents)} />
      <DetailRow label={t('commission')} value={formatExactMoney(0)} valueColor="success" />
      <Divider />
      <DetailRow label={t('total')} value={formatExactMoney(amountCents)} isTotal />
    </>
  );
}
