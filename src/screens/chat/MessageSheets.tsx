import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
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
  const reportMessage = (): void =>
    navigation.navigate('Report', { targetType: 'message', targetId: row.id, userId: senderId });

  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      title={t('message.title')}
      actions={[{ label: t('message.report'), icon: Flag, onPress: reportMessage }]}
    />
  );
}
