import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import type { NeedDetail } from '../../hooks/useNeeds';
import { BlockUserSheet } from '../trust/BlockUserSheet';
import { useBlockUser } from '../trust/useBlockUser';

interface ProviderNeedMenuProps {
  need: NeedDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function ProviderNeedMenu({
  need,
  isVisible,
  onClose,
}: ProviderNeedMenuProps): ReactElement {
  const { t } = useTranslation(['provider', 'trust', 'common']);
  const navigation = useNavigation();
  const block = useBlockUser({
    // A block hides the client's open needs, this one included.
    onBlocked: need.status === 'open' ? () => navigation.goBack() : undefined,
  });

  const disputeAction = {
    label: t('detail.openDispute'),
    icon: Scale,
    onPress: () => navigation.navigate('DisputeForm', { needId: need.id }),
  };
  const actions = [
    ...(need.allowedActions.includes('open_dispute') ? [disputeAction] : []),
    {
      label: t('trust:report.action'),
      icon: Flag,
      onPress: () =>
        navigation.navigate('Report', {
          targetType: 'need',
          targetId: need.id,
          userId: need.client.id,
        }),
    },
    {
      label: t('trust:block.action'),
      icon: Ban,
      isDestructive: true,
      onPress: () => block.open(need.client),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('common:action.more')}
        actions={actions}
      />
      <BlockUserSheet block={block} />
    </>
  );
}
