import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLive } from '../../contexts/LiveContext';
import type { MessageRow } from './messageRows';

interface MessageSheetProps {
  row: MessageRow;
  onClose: () => void;
}

export function FailedMessageSheet({
  row,
  canRetry,
  onClose,
}: MessageSheetProps & { canRetry: boolean }): ReactElement {
  const { t } = useTranslation(['chat', 'common', 'errors']);
  const { chatQueue } = useLive();

  function retryMessage(): void {
    onClose();
    chatQueue.retryMessage(row.id);
  }

  function removeMessage(): void {
    onClose();
    chatQueue.removeMessage(row.id);
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('failed.title')}
      footer={
        <>
          {canRetry && (
            <Button label={t('common:action.retry')} icon={RotateCw} onPress={retryMessage} />
          )}
          <Button
            label={t('failed.remove')}
            variant={canRetry ? 'dangerGhost' : 'danger'}
            onPress={removeMessage}
          />
        </>
      }
    >
      <Text color="secondary">
        {t([`errors:${row.refusalCode ?? 'unknown'}`, 'errors:unknown'])}
      </Text>
    </BottomSheet>
  );
}

export function ReceivedMessageSheet({
  row,
  senderId,
  onClose,
}: MessageSheetProps & { senderId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();

  function reportMessage(): void {
    onClose();
    navigation.navigate('Report', { targetType: 'message', targetId: row.id, userId: senderId });
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('message.title')}
      footer={
        <Button
          variant="dangerGhost"
          size="small"
          icon={Flag}
          label={t('message.report')}
          onPress={reportMessage}
        />
      }
    >
      {/* Selectable, so that an address or a phone number can be copied. */}
      <View className="rounded-control bg-background p-3">
        <Text selectable>{row.body}</Text>
      </View>
    </BottomSheet>
  );
}
