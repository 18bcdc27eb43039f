import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const getIsOnline = (): boolean => onlineManager.isOnline();

/** False when the device has no connection or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}
