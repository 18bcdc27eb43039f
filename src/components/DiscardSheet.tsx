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
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onClose={guard.keepEditing}
    />
  );
}
