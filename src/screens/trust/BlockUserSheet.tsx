import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import type { BlockFlow } from './useBlockUser';

export function BlockUserSheet({ block }: { block: BlockFlow }): ReactElement {
  const { t } = useTranslation('trust');
  const name = block.target?.displayName;
  return (
    <ConfirmSheet
      isDestructive
      isVisible={block.isConfirming}
      title={t('block.title')}
      message={t('block.message')}
      confirmLabel={t('block.action')}
      isLoading={block.isBlocking}
      error={block.errorMessage}
      onConfirm={block.confirm}
      onClose={block.close}
    >
      <View className="gap-2.5 rounded-card bg-background p-4">
        {name ? (
          <View className="flex-row items-center gap-3 pb-1">
            <Avatar name={name} size="small" />
            <Text variant="subheading" className="flex-1">
              {name}
            </Text>
          </View>
        ) : null}
        <IconText icon={Tag} color="text" text={t('block.effects.quotes')} />
        <IconText icon={EyeOff} color="text" text={t('block.effects.needs')} />
        <IconText icon={MessageCircleOff} color="text" text={t('block.effects.chat')} />
      </View>
    </ConfirmSheet>
  );
}
