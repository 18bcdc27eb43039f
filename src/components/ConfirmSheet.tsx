import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { FormError } from './FormError';
import { SheetCloseButton } from './SheetCloseButton';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** A second way to proceed, between confirming and cancelling. */
  alternative?: Pick<ButtonProps, 'label' | 'onPress'>;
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
  alternative,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      // The sheet stays open while the request runs, so that its error has somewhere to show.
      isDismissible={!isLoading}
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
          {alternative && <Button variant="secondary" {...alternative} />}
          <SheetCloseButton
            variant="ghost"
            size="small"
            label={cancelLabel ?? t('action.cancel')}
            isDisabled={isLoading}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
    </BottomSheet>
  );
}
