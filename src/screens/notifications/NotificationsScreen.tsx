import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import {
  useNotifications,
  useReadNotifications,
  useUnreadNotificationCount,
  type Notification,
} from '../../hooks/useNotifications';
import { getPageItems } from '../../hooks/usePagedQuery';
import { usePushPermission } from '../../hooks/usePush';
import type { ScreenProps } from '../../navigation/types';
import { isNotificationKind } from './notificationKinds';
import { NotificationRow } from './NotificationRow';
import { PushPermissionCard } from './PushPermissionCard';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const canAskForPush = usePushPermission().permission === 'undetermined';
  const readAll = useReadNotifications({ showsErrorToast: true });
  // Opening a notification offline works from the cache, so a failure to mark it is not shown.
  const { mutate: markAsRead } = useReadNotifications({ showsErrorToast: false });
  const openNotification = useOpenNotification();

  // A newer server may send kinds that this version cannot describe.
  const notifications = useMemo(
    () => getPageItems(query.data).filter(({ kind }) => isNotificationKind(kind)),
    [query.data],
  );
  const handlePress = useCallback(
    ({ id, kind, needId, read }: Notification) => {
      if (!read) markAsRead({ ids: [id] });
      openNotification(kind, needId);
    },
    [markAsRead, openNotification],
  );

  const listHeader = (
    <>
      {canAskForPush && <PushPermissionCard />}
      {unreadCount > 0 && (
        <SectionHeader
          title={t('unreadCount', { count: unreadCount })}
          action={{ label: t('readAll'), onPress: () => readAll.mutate({}) }}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.open')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} onPress={handlePress} />}
        header={canAskForPush || unreadCount > 0 ? listHeader : null}
        empty={<EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
