import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { NeedDetail } from '../../hooks/useNeeds';

/** What the price covers, for the client to check the work against. */
export function AcceptedQuoteCard({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation('needs');
  const { formatMoney, formatDate } = useFormatters();
  const quote = need.quotes.find(({ id }) => id === need.awardedQuoteId);
  if (!quote) return null;
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('detail.acceptedQuote')}
      </Text>
      {quote.message !== '' && <Text selectable>{quote.message}</Text>}
      <Divider />
      <DetailRow label={t('accept.start')} value={formatDate(quote.startDate)} />
      <DetailRow label={t('accept.price')} value={formatMoney(quote.amountCents)} />
    </Card>
  );
}
