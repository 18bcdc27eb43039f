import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { PriceBar } from '../../components/PriceBar';
import { StatRow } from '../../components/StatRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { Standing } from '../../hooks/useQuotes';
import { formatRank } from './formatRank';

interface StandingCardProps {
  standing: Standing;
  budgetCents: number;
  ownAmountCents: number | null;
}

export function StandingCard({
  standing,
  budgetCents,
  ownAmountCents,
}: StandingCardProps): ReactElement {
  const { t, i18n } = useTranslation('provider');
  const { formatMoney, formatNumber } = useFormatters();
  const { quoteCount, lowestAmountCents, rank } = standing;
  return (
    <Card>
      <StatRow
        stats={[
          {
            value: formatNumber(quoteCount),
            label: t('standing.quotesLabel', { count: quoteCount }),
          },
          {
            value: lowestAmountCents === null ? '–' : formatMoney(lowestAmountCents),
            label: t('standing.lowestLabel'),
          },
          rank === null
            ? { value: formatMoney(budgetCents), label: t('standing.budgetLabel') }
            : { value: formatRank(rank, i18n.language), label: t('standing.rankLabel') },
        ]}
      />
      <PriceBar
        budgetCents={budgetCents}
        amountsCents={lowestAmountCents === null ? [] : [lowestAmountCents]}
        ownAmountCents={ownAmountCents}
        lowestLabel="lowest"
      />
    </Card>
  );
}
