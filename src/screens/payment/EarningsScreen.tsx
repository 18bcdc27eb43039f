import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useEarnings, usePaidNeeds, type PaidNeed } from '../../hooks/useEarnings';
import type { ScreenProps } from '../../navigation/types';
import { EarningsCard } from './EarningsCard';
import { EarningsChart } from './EarningsChart';
import { PaidNeedCard } from './PaidNeedCard';

function renderPaidNeed({ item }: { item: PaidNeed }): ReactElement {
  return <PaidNeedCard need={item} />;
}

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation('payment');
  const earningsQuery = useEarnings();
  const paidNeedsQuery = usePaidNeeds();
  const refetchAll = (): Promise<unknown> =>
    Promise.all([earningsQuery.refetch(), paidNeedsQuery.refetch()]);

  return (
    <Screen header={<StackHeader title={t('earnings.title')} />}>
      <QueryView query={{ ...earningsQuery, refetch: refetchAll }}>
        {(earnings) => (
          <PagedList
            query={paidNeedsQuery}
            renderItem={renderPaidNeed}
            keyExtractor={(need) => need.id}
            onRefresh={refetchAll}
            header={
              <>
                <EarningsCard earnings={earnings} />
                {earnings.months.some((month) => month.amountCents > 0) && (
                  <EarningsChart months={earnings.months} />
                )}
                <SectionHeader title={t('earnings.paidNeeds')} />
              </>
            }
            empty={
              <EmptyState
                icon={Wallet}
                title={t('earnings.empty.title')}
                message={t('earnings.empty.message')}
                action={{
                  label: t('earnings.empty.action'),
                  onPress: () => navigation.popTo('Home', { screen: 'Browse' }),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
