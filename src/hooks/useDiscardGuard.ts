import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  keepEditing: () => void;
  /** Leaves without discarding. Only a form with a stored draft has it. */
  keepDraft?: () => void;
  /** Lets the next navigation pass without a question. Call it after a successful save. */
  allowLeave: () => void;
}

/**
 * Intercepts the back button, swipe-back and Android's back while there are unsaved changes.
 * A form that stores a draft passes clearDraft.
 */
export function useDiscardGuard(hasChanges: boolean, clearDraft?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  // React Navigation does not block an action that this callback received and dispatches again.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      clearDraft?.();
      leaveScreen();
    },
    keepDraft: clearDraft && leaveScreen,
    keepEditing: () => setBlockedAction(null),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
