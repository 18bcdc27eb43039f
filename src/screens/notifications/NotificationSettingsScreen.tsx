import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/IconText';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
  type NotificationGroup,
} from '../../hooks/useNotifications';
import { PushPermissionCard } from './PushPermissionCard';

const groupIcons: Record<NotificationGroup, LucideIcon> = {
  messages: MessageCircle,
  new_needs: BriefcaseBusiness,
  quotes: Tag,
  progress: CircleCheck,
  visits: CalendarClock,
  payments: CreditCard,
  support: LifeBuoy,
};

function GroupSwitch({
  group,
  isMuted,
}: {
  group: NotificationGroup;
  isMuted: boolean;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const update = useUpdateNotificationPreference();
  return (
    <SwitchRow
      icon={groupIcons[group]}
      label={t(`settings.group.${group}.label`)}
      description={t(`settings.group.${group}.description`)}
      value={!(update.isPending ? update.variables.isMuted : isMuted)}
      onValueChange={(isOn) => update.mutate({ group, isMuted: !isOn })}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { isProvider } = useCurrentUser();
  const query = useNotificationPreferences();
  const groups = (Object.keys(groupIcons) as NotificationGroup[]).filter(
    (group) => isProvider || group !== 'new_needs',
  );

  return (
    <Screen header={<StackHeader title={t('title')} subtitle={t('settings.subtitle')} />}>
      <QueryView query={query}>
        {({ mutedGroups }) => (
          <ScrollBody>
            <PushPermissionCard />
            <RowGroup>
              {groups.map((group) => (
                <GroupSwitch key={group} group={group} isMuted={mutedGroups.includes(group)} />
              ))}
            </RowGroup>
            <IconText icon={Info} text={t('settings.footnote')} className="px-1" />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
