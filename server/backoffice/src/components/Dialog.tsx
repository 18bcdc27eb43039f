import { type ReactNode, useLayoutEffect, useRef } from 'react';

interface DialogProps {
  label: string;
  className: string;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. The browser traps the focus, closes on Escape and restores the focus. */
export function Dialog({ label, className, onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog ref={dialogRef} className={className} aria-label={label} onCancel={onClose}>
      {children}
    </dialog>
  );
}
