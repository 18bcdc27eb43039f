import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useFindLatestThread } from '../../hooks/useThreads';
import { isNotificationKind } from './notificationKinds';
import { useOpenNotification } from './useOpenNotification';

/** Opens the screen that a tapped push is about. A push carries only `kind` and `needId`. */
export function usePushTaps(): void {
  const { push } = useAdapters();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const findLatestThread = useFindLatestThread();

  useEffect(() => {
    // A client has one thread for each provider of a need. The latest is the one that was pushed.
    async function openChat(needId: string | null): Promise<void> {
      const thread = await findLatestThread(needId);
      if (thread) {
        navigation.navigate('Chat', { needId: thread.needId, providerId: thread.providerId });
      } else {
        navigation.navigate('Home', { screen: 'Messages' }, { pop: true });
      }
    }

    return push.subscribeToTaps(({ kind, needId }) => {
      const validNeedId = typeof needId === 'string' ? needId : null;
      if (kind === 'message') void openChat(validNeedId);
      else if (isNotificationKind(kind)) openNotification(kind, validNeedId);
      else navigation.navigate('Notifications');
    });
  }, [push, navigation, openNotification, findLatestThread]);
}
