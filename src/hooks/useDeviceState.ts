import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '../adapters/connectivity';

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function useDeviceState(apiUrl: string, connectivity: Connectivity): void {
  useEffect(
    () =>
      connectivity.subscribe(`${apiUrl}/health`, (isOnline) => onlineManager.setOnline(isOnline)),
    [apiUrl, connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      // iOS reports no network changes to an app in the background.
      if (status === 'active') {
        connectivity.refresh();
      }
    });
    return () => subscription.remove();
  }, [connectivity]);
}
