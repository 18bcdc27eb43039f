import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { Standing } from '../../hooks/useQuotes';
import type { Tone } from '../../theme/tones';
import { formatRank } from './formatRank';

interface StandingText {
  /** The competition on an open need, in a few words. */
  describeOpen: (standing: Standing) => { label: string; tone: Tone };
  /** Null when the provider had no competitor. */
  describeLoss: (standing: Standing) => string | null;
}

export function useStandingText(): StandingText {
  const { t, i18n } = useTranslation('provider');
  const { formatMoney } = useFormatters();

  return {
    describeOpen: ({ quoteCount: count, lowestAmountCents, rank }) => {
      if (lowestAmountCents === null) return { label: t('standing.first'), tone: 'success' };
      const amount = formatMoney(lowestAmountCents);
      if (rank === null) return { label: t('standing.quotes', { count, amount }), tone: 'neutral' };
      if (rank === 1) return { label: t('standing.lowest', { count }), tone: 'success' };
      const label = t('standing.rank', { rank: formatRank(rank, i18n.language), count, amount });
      return { label, tone: 'primary' };
    },
    describeLoss: ({ quoteCount: count, rank, differenceFromAcceptedCents: differenceCents }) => {
      if (rank === null || count < 2) return null;
      const values = { rank: formatRank(rank, i18n.language), count };
      if (!differenceCents) return t('standing.lostRank', values);
      const amount = formatMoney(Math.abs(differenceCents));
      const key = differenceCents > 0 ? 'standing.lostAbove' : 'standing.lostBelow';
      return t(key, { ...values, amount });
    },
  };
}
