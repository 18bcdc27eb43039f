import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useCreateBlock } from '../../hooks/useBlocks';

interface BlockTarget {
  id: string;
  displayName?: string | null;
}

export interface BlockFlow {
  /** The user awaiting confirmation, or null while the sheet is closed. */
  target: BlockTarget | null;
  isBlocking: boolean;
  errorMessage: string | null;
  open: (target: BlockTarget) => void;
  close: () => void;
  confirm: () => void;
}

/** The state behind BlockUserSheet. */
export function useBlockUser({ onBlocked }: { onBlocked?: () => void } = {}): BlockFlow {
  const { t } = useTranslation('trust');
  const showToast = useToast();
  const [target, setTarget] = useState<BlockTarget | null>(null);
  const createBlock = useCreateBlock(() => {
    setTarget(null);
    showToast(t('block.done'));
    onBlocked?.();
  });

  return {
    target,
    isBlocking: createBlock.isPending,
    errorMessage: createBlock.errorMessage,
    open: (nextTarget) => {
      createBlock.reset();
      setTarget(nextTarget);
    },
    close: () => setTarget(null),
    confirm: () => {
      if (target) createBlock.mutate(target.id);
    },
  };
}
