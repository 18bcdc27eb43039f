import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../contexts/ToastContext';
import { useNeed } from '../../hooks/useNeeds';
import { useNeedTitle } from '../../hooks/useNeedTitle';
import type { ScreenProps } from '../../navigation/types';
import { DisputeCard } from './DisputeCard';
import { DisputeForm } from './DisputeForm';
import { isUnresolved } from './disputeStatements';

export function DisputeFormScreen({ route, navigation }: ScreenProps<'DisputeForm'>): ReactElement {
  const { needId } = route.params;
  const { t } = useTranslation('trust');
  const getNeedTitle = useNeedTitle();
  const showToast = useToast();
  const query = useNeed(needId);
  const header = (
    <StackHeader title={t('disputeForm.title')} subtitle={query.data && getNeedTitle(query.data)} />
  );

  function showDispute(disputeId: string): void {
    showToast(t('disputeForm.opened'));
    navigation.replace('Dispute', { disputeId });
  }

  if (query.data?.allowedActions.includes('open_dispute')) {
    return <DisputeForm header={header} needId={needId} onOpened={showDispute} />;
  }
  const dispute = query.data?.dispute;
  const refusal = dispute && isUnresolved(dispute) ? 'alreadyOpen' : 'unavailable';
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {(need) => (
          <ScrollBody>
            <EmptyState
              icon={Scale}
              title={t(`disputeForm.${refusal}.title`)}
              message={t(`disputeForm.${refusal}.message`)}
            />
            <DisputeCard need={need} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
