import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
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
      {lowestAmountCents === null ? (
        <Band tone="success" icon={Sparkles} text={t('standing.first')} />
      ) : (
        <StatRow
          stats={[
            {
              value: formatNumber(quoteCount),
              label: t('standing.quotesLabel', { count: quoteCount }),
            },
            { value: formatMoney(lowestAmountCents), label: t('standing.lowestLabel') },
            ...(rank === null
              ? []
              : [{ value: formatRank(rank, i18n.language), label: t('standing.rankLabel') }]),
          ]}
        />
      )}
      <PriceBar
        budgetCents={budgetCents}
        amountsCents={lowestAmountCents === null ? [] : [lowestAmountCents]}
        ownAmountCents={ownAmountCents}
        lowestLabel="lowest"
      />
    </Card>
  );
}
