import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useCreateBlock } from '../../hooks/useBlocks';

interface BlockTarget {
  id: string;
  displayName?: string | null;
}

export interface BlockFlow {
  isConfirming: boolean;
  /** Stays set after the sheet closes, so that its content is stable while it slides out. */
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
  const [isConfirming, setIsConfirming] = useState(false);
  const createBlock = useCreateBlock(() => {
    setIsConfirming(false);
    showToast(t('block.done'));
    onBlocked?.();
  });

  return {
    isConfirming,
    target,
    isBlocking: createBlock.isPending,
    errorMessage: createBlock.errorMessage,
    open: (nextTarget) => {
      createBlock.reset();
      setTarget(nextTarget);
      setIsConfirming(true);
    },
    close: () => setIsConfirming(false),
    confirm: () => {
      if (target) createBlock.mutate(target.id);
    },
  };
}
