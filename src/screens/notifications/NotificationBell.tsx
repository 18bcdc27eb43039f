import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('bellWithUnread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
