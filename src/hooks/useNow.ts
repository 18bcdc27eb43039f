import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const minuteMs = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, minuteMs);
  // Timers are suspended in the background.
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

const getCurrentMinute = (): number => Math.floor(Date.now() / minuteMs);

/** Renders the caller again each minute and on resume, which a memoised row would not do. */
export function useNow(): Date {
  useSyncExternalStore(subscribeToClock, getCurrentMinute);
  return new Date();
}
