import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useRole } from '../../contexts/RoleContext';
import { useThreads } from '../../hooks/useThreads';
import { NotificationBell } from '../notifications/NotificationBell';
import { ThreadRow } from './ThreadRow';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const { role } = useRole();
  const query = useThreads();

  function openFirstStep(): void {
    if (role === 'client') navigation.navigate('PostNeed');
    else navigation.navigate('Home', { screen: 'Browse' });
  }

  return (
    <Screen header={<TabHeader title={t('common:tabs.messages')} actions={<NotificationBell />} />}>
      <PagedList
        query={query}
        keyExtractor={({ needId, providerId }) => `${needId} ${providerId}`}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('empty.title')}
            message={t(`empty.${role}.message`)}
            action={{ label: t(`empty.${role}.action`), onPress: openFirstStep }}
          />
        }
      />
    </Screen>
  );
}
