import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TabHeader } from '../../components/TabHeader';
import { useRole } from '../../contexts/RoleContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EarningsSummary } from '../payment/EarningsSummary';
import { SavingsSummary } from '../payment/SavingsSummary';
import { AccountNotices } from './AccountNotices';
import { canBecomeProvider } from './canBecomeProvider';
import { IdentityCard } from './IdentityCard';
import { ProviderInvitation } from './ProviderInvitation';
import { ProviderRows } from './ProviderRows';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['account', 'legal']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const isProviderRole = useRole().role === 'provider';

  return (
    <Screen
      header={
        <TabHeader
          title={t('profile.title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        <AccountNotices />
        <IdentityCard />
        {isProviderRole ? <EarningsSummary /> : <SavingsSummary />}
        {isProviderRole && <ProviderRows />}
        {canBecomeProvider(user) && <ProviderInvitation />}
        <RowGroup title={t('profile.account')}>
          <ListRow
            icon={UserRound}
            label={t('edit.title')}
            onPress={() => navigation.navigate('EditAccount')}
          />
          <ListRow
            icon={Settings}
            label={t('settings.title')}
            description={t('settings.summary')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
        <RowGroup title={t('profile.about')}>
          <ListRow
            icon={LifeBuoy}
            label={t('legal:help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon={ShieldCheck}
            label={t('legal:privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={FileText}
            label={t('legal:terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon={BookOpen}
            label={t('legal:attributions.title')}
            onPress={() => navigation.navigate('Attributions')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
