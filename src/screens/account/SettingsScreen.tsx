import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useRole } from '../../contexts/RoleContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import type { ScreenProps } from '../../navigation/types';
import { canBecomeProvider } from './canBecomeProvider';
import { ExportDataRow } from './ExportDataRow';
import { PreferencesCard } from './PreferencesCard';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const otherRole = useRole().role === 'client' ? 'provider' : 'client';
  const switchRole = useSwitchRole();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        <PreferencesCard />
        <RowGroup>
          <ListRow
            icon={Bell}
            label={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          {user.isProvider && (
            <ListRow
              icon={ArrowLeftRight}
              label={t(`settings.switchTo.${otherRole}`)}
              onPress={() => switchRole(otherRole)}
            />
          )}
          {canBecomeProvider(user) && (
            <ListRow
              icon={BriefcaseBusiness}
              label={t('profile.becomeProvider.action')}
              onPress={() => navigation.navigate('ProviderProfileForm')}
            />
          )}
        </RowGroup>
        <RowGroup title={t('settings.privacy')}>
          <ListRow
            icon={UserRoundX}
            label={t('settings.blockedUsers')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ExportDataRow />
          <ListRow
            icon={Trash}
            tone="danger"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
