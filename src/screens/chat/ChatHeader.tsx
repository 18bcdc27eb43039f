import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import type { Thread } from '../../hooks/useThreads';
import { BlockUserSheet } from '../trust/BlockUserSheet';
import { useBlockUser } from '../trust/useBlockUser';
import { ThreadAvatar } from './ThreadAvatar';
import { useThreadLabels } from './useThreadLabels';

export function ChatHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation(['chat', 'common', 'trust']);
  const navigation = useNavigation();
  const { title, subtitle } = useThreadLabels(thread);
  const block = useBlockUser();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { needId, providerId, viewerRole, otherParty } = thread;

  const openNeed: SheetAction = {
    label: t(`menu.openNeed.${viewerRole}`),
    icon: ClipboardList,
    onPress: () => navigation.navigate('NeedDetail', { needId }, { pop: true }),
  };
  const openProfile: SheetAction = {
    label: t('menu.openProfile'),
    icon: UserRound,
    onPress: () => navigation.navigate('ProviderProfile', { providerId, needId }),
  };
  const report: SheetAction = {
    label: t('trust:report.action'),
    icon: Flag,
    onPress: () =>
      navigation.navigate('Report', {
        ...(viewerRole === 'client'
          ? { targetType: 'profile', targetId: providerId }
          : { targetType: 'need', targetId: needId }),
        userId: otherParty.id,
      }),
  };
  const blockUser: SheetAction = {
    label: t('trust:block.action'),
    icon: Ban,
    isDestructive: true,
    onPress: () => block.open(otherParty),
  };
  const partyActions =
    viewerRole === 'client' ? [openProfile, report, blockUser] : [report, blockUser];

  return (
    <>
      <StackHeader
        title={title}
        subtitle={subtitle}
        leading={<ThreadAvatar thread={thread} />}
        actions={
          <IconButton
            icon={Ellipsis}
            label={t('common:action.more')}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={title}
        actions={otherParty.isDeleted ? [openNeed] : [openNeed, ...partyActions]}
      />
      <BlockUserSheet block={block} />
    </>
  );
}
