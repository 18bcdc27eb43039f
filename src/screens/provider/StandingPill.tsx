import Gavel from 'lucide-react-native/icons/gavel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { useFormatters } from '../../hooks/useFormatters';
import type { Standing } from '../../hooks/useQuotes';
import { formatRank } from './formatRank';

/** The competition on an open need, in a few words. */
export function StandingPill({ standing }: { standing: Standing }): ReactElement {
  const { t, i18n } = useTranslation('provider');
  const { formatMoney } = useFormatters();
  const { quoteCount: count, lowestAmountCents, rank } = standing;
  if (lowestAmountCents === null) {
    return <Pill tone="success" icon={Sparkles} label={t('standing.first')} />;
  }

  const amount = formatMoney(lowestAmountCents);
  if (rank === null) return <Pill label={t('standing.quotes', { count, amount })} />;
  if (rank === 1) {
    return <Pill tone="success" icon={Gavel} label={t('standing.lowest', { count })} />;
  }
  const label = t('standing.rank', { rank: formatRank(rank, i18n.language), count, amount });
  return <Pill tone="primary" icon={Gavel} label={label} />;
}
