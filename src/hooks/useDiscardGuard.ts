import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  keepEditing: () => void;
  /** Lets the next navigation pass without a question. Call it after a successful save. */
  allowLeave: () => void;
}

/** Holds back the back button, swipe-back and Android's back while there are unsaved changes. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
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

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      onDiscard?.();
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepEditing: () => setBlockedAction(null),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
