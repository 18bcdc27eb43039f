import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { NotificationKind } from '../../hooks/useNotifications';
import { notificationKinds } from './notificationKinds';

/** Returns a function that opens the screen that a notification or its push is about. */
export function useOpenNotification(): (kind: NotificationKind, needId: string | null) => void {
  const navigation = useNavigation();
  return useCallback(
    (kind, needId) => {
      const { screen = 'NeedDetail' } = notificationKinds[kind];
      if (screen === 'Verification' || screen === 'Help') navigation.navigate(screen);
      else if (needId) navigation.navigate(screen, { needId });
      else navigation.navigate('Notifications');
    },
    [navigation],
  );
}
