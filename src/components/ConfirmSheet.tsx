import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import { FormError } from './FormError';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');
  // The sheet stays open while the request runs, so that its error has somewhere to show.
  const closeWhenIdle = (): void => {
    if (!isLoading) onClose();
  };
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeWhenIdle}
      title={title}
      footer={
        <>
          <FormError message={error} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="ghost"
            size="small"
            label={cancelLabel ?? t('action.cancel')}
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
    </BottomSheet>
  );
}
