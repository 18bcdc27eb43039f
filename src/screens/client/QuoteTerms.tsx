import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReceivedQuote } from '../../hooks/useNeeds';

export function QuoteTerms({ quote }: { quote: ReceivedQuote }): ReactElement {
  const { t } = useTranslation('needs');
  const { formatMoney, formatDate } = useFormatters();
  return (
    <>
      <DetailRow label={t('accept.start')} value={formatDate(quote.startDate)} />
      {quote.savingsPercent > 0 && (
        <DetailRow
          label={t('accept.savings')}
          value={`${quote.savingsPercent}%`}
          valueColor="success"
        />
      )}
      <DetailRow isTotal label={t('accept.price')} value={formatMoney(quote.amountCents)} />
    </>
  );
}
