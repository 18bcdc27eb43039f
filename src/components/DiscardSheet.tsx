import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '../hooks/useDiscardGuard';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DiscardGuard }): ReactElement {
  const { t } = useTranslation('validation');

  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      title={t('discard.title')}
      message={t(guard.keepDraft ? 'discard.draftMessage' : 'discard.message')}
      confirmLabel={t('discard.confirm')}
      alternative={guard.keepDraft && { label: t('discard.keepDraft'), onPress: guard.keepDraft }}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onClose={guard.keepEditing}
    />
  );
}
