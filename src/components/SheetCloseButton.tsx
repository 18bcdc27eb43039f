import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { useCloseSheet } from './useSheetMotion';

type SheetCloseButtonProps = Omit<ButtonProps, 'onPress'> & { onPress?: () => void };

/** Runs onPress and closes the BottomSheet around it. */
export function SheetCloseButton({ onPress, ...buttonProps }: SheetCloseButtonProps): ReactElement {
  const closeSheet = useCloseSheet();

  function handlePress(): void {
    onPress?.();
    closeSheet();
  }

  return <Button {...buttonProps} onPress={handlePress} />;
}
