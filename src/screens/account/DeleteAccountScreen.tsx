import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useDeletionStatus, useRequestDeletion, type DeletionStatus } from '../../hooks/useAccount';
import { hasErrorCode } from '../../services/apiError';
import { DeletionEffects } from './DeletionEffects';
import { DeletionRefusal } from './DeletionRefusal';
import { PendingDeletion } from './PendingDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const statusQuery = useDeletionStatus();
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const { error } = requestDeletion;
  const refusal = hasErrorCode(error, 'deletion_blocked_by_dispute') ? error.problem : null;
  const hasUnfinishedNeeds = Boolean(statusQuery.data?.unfinishedNeeds.length);
  const canRequest = statusQuery.data?.status === 'not_requested' && refusal === null;

  function renderBody(deletion: DeletionStatus): ReactElement {
    if (refusal) {
      return <DeletionRefusal problem={refusal} unfinishedNeeds={deletion.unfinishedNeeds} />;
    }
    return canRequest ? <DeletionEffects {...deletion} /> : <PendingDeletion {...deletion} />;
  }

  function openConfirmation(): void {
    requestDeletion.reset();
    setIsConfirming(true);
  }

  return (
    <Screen
      header={<StackHeader title={t('deletion.title')} />}
      footer={
        canRequest && (
          <Button variant="danger" label={t('deletion.submit')} onPress={openConfirmation} />
        )
      }
    >
      <QueryView query={statusQuery}>
        {(deletion) => <ScrollBody>{renderBody(deletion)}</ScrollBody>}
      </QueryView>
      <ConfirmSheet
        isVisible={isConfirming && canRequest}
        onClose={() => setIsConfirming(false)}
        title={t('deletion.confirmTitle')}
        message={t(hasUnfinishedNeeds ? 'deletion.confirmDelayed' : 'deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => requestDeletion.mutate()}
        isDestructive
        isLoading={requestDeletion.isPending}
        error={requestDeletion.errorMessage}
      />
    </Screen>
  );
}
