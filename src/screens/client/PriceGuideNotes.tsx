import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '../../components/Band';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePriceGuide, type PriceGuideArea } from '../../hooks/usePriceGuide';

/** Advice only: while it loads or when it fails, the form works without it. */
export function PriceGuideNotes({ area }: { area: PriceGuideArea }): ReactElement | null {
  const { t } = useTranslation('needs');
  const { formatMoney } = useFormatters();
  const { data: guide } = usePriceGuide(area);
  if (!guide) return null;

  const { range, providerCount, hasMoreProviders } = guide;
  return (
    <>
      {range && (
        <Band
          tone="primary"
          icon={TrendingDown}
          text={t(range.lowCents === range.highCents ? 'priceGuide.price' : 'priceGuide.range', {
            low: formatMoney(range.lowCents),
            high: formatMoney(range.highCents),
          })}
        >
          <Text variant="caption" color="accent">
            {t('priceGuide.basis', { count: range.paidCount })}
          </Text>
        </Band>
      )}
      {providerCount === 0 ? (
        <Band tone="warning" icon={Info} text={t('priceGuide.noCoverage')} />
      ) : (
        <IconText
          icon={Users}
          text={t(hasMoreProviders ? 'priceGuide.coverageAbove' : 'priceGuide.coverage', {
            count: providerCount,
          })}
        />
      )}
    </>
  );
}
