import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useEarnings } from '../../hooks/useEarnings';
import { EarningsCard } from './EarningsCard';
import { SummaryFallback } from './SummaryFallback';

export function EarningsSummary(): ReactElement {
  const navigation = useNavigation();
  const query = useEarnings();
  if (!query.data) return <SummaryFallback query={query} />;
  return <EarningsCard earnings={query.data} onPress={() => navigation.navigate('Earnings')} />;
}
