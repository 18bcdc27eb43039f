import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSavings } from '../../hooks/useEarnings';
import { useFormatters } from '../../hooks/useFormatters';
import { SummaryFallback } from './SummaryFallback';

export function SavingsSummary(): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney } = useFormatters();
  const query = useSavings();
  if (!query.data) return <SummaryFallback query={query} />;

  const { savedCents, paidNeedCount } = query.data;
  return (
    <Card className="flex-row items-center">
      <IconTile icon={PiggyBank} tone="success" />
      {paidNeedCount === 0 ? (
        <Text variant="caption" color="secondary" className="flex-1">
          {t('savings.empty')}
        </Text>
      ) : (
        <View accessible className="flex-1">
          <Text variant="caption" color="secondary">
            {t('savings.title')}
          </Text>
          <Text variant="title" color="success">
            {formatMoney(savedCents)}
          </Text>
          <Text variant="caption" color="secondary">
            {t('savings.caption', { count: paidNeedCount })}
          </Text>
        </View>
      )}
    </Card>
  );
}
