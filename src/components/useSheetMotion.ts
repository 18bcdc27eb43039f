import { createContext, useCallback, useEffect, useReducer } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRequiredContext } from '../contexts/useRequiredContext';

// Reanimated skips both when the system asks for reduced motion.
const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.inOut(Easing.quad) };

export interface SheetMotion {
  /** The part of the sheet's height that is below the screen's edge, from 0 to 1. */
  hiddenFraction: SharedValue<number>;
  slideIn: () => void;
  /** Calls onClose once the sheet has left the screen. */
  slideOut: () => void;
}

export const CloseSheetContext = createContext<(() => void) | null>(null);

/** Lets a control inside a sheet close it as its own close button does. */
export function useCloseSheet(): () => void {
  return useRequiredContext(CloseSheetContext, 'CloseSheetContext');
}

export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const hiddenFraction = useSharedValue(1);
  const [exitCount, countExit] = useReducer((count: number) => count + 1, 0);

  const slideIn = useCallback(
    () => hiddenFraction.set(withTiming(0, ENTER_TIMING)),
    [hiddenFraction],
  );

  // exitCount brings the sheet back if onClose left it visible, or it would block the screen unseen.
  useEffect(() => {
    if (isVisible) slideIn();
    else hiddenFraction.set(1);
  }, [isVisible, exitCount, slideIn, hiddenFraction]);

  function finishExit(): void {
    onClose();
    countExit();
  }

  function slideOut(): void {
    hiddenFraction.set(
      withTiming(1, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(finishExit);
      }),
    );
  }

  return { hiddenFraction, slideIn, slideOut };
}
