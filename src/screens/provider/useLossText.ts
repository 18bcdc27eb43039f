import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { Standing } from '../../hooks/useQuotes';
import { formatRank } from './formatRank';

/** The rank of a lost quote and its distance from the accepted price. Null without a competitor. */
export function useLossText(standing: Standing | null): string | null {
  const { t, i18n } = useTranslation('provider');
  const { formatMoney } = useFormatters();
  if (!standing?.rank || standing.quoteCount < 2) return null;

  const values = { rank: formatRank(standing.rank, i18n.language), count: standing.quoteCount };
  const differenceCents = standing.differenceFromAcceptedCents;
  if (!differenceCents) return t('standing.lostRank', values);
  const amount = formatMoney(Math.abs(differenceCents));
  const key = differenceCents > 0 ? 'standing.lostAbove' : 'standing.lostBelow';
  return t(key, { ...values, amount });
}
