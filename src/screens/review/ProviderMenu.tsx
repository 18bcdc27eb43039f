import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import type { PublicProvider } from '../../hooks/useReviews';
import { BlockUserSheet } from '../trust/BlockUserSheet';
import { useBlockUser } from '../trust/useBlockUser';

export function ProviderMenu({ provider }: { provider: PublicProvider }): ReactElement {
  const { t } = useTranslation(['common', 'trust']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const block = useBlockUser({ onBlocked: () => navigation.goBack() });
  const reportProfile = (): void =>
    navigation.navigate('Report', {
      targetType: 'profile',
      targetId: provider.id,
      userId: provider.id,
    });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('action.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={provider.displayName ?? t('deletedUser')}
        actions={[
          { label: t('trust:report.action'), icon: Flag, onPress: reportProfile },
          {
            label: t('trust:block.action'),
            icon: Ban,
            onPress: () => block.open(provider),
            isDestructive: true,
          },
        ]}
      />
      <BlockUserSheet block={block} />
    </>
  );
}
