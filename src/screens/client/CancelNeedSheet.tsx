import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../contexts/ToastContext';
import { useCancelNeed } from '../../hooks/useNeeds';

interface CancelNeedSheetProps {
  needId: string;
  onClose: () => void;
}

export function CancelNeedSheet({ needId, onClose }: CancelNeedSheetProps): ReactElement {
  const { t } = useTranslation('needs');
  const showToast = useToast();
  const cancelNeed = useCancelNeed(needId);

  function finishCancellation(): void {
    showToast(t('cancel.success'));
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('cancel.title')}
      message={t('cancel.message')}
      confirmLabel={t('action.cancel')}
      cancelLabel={t('cancel.keep')}
      isLoading={cancelNeed.isPending}
      error={cancelNeed.errorMessage}
      onConfirm={() => cancelNeed.mutate(undefined, { onSuccess: finishCancellation })}
      onClose={onClose}
    />
  );
}
