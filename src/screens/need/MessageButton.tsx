import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { RootStackParamList } from '../../navigation/types';

interface MessageButtonProps {
  thread: RootStackParamList['Chat'];
  recipientName: string;
}

export function MessageButton({ thread, recipientName }: MessageButtonProps): ReactElement {
  const { t } = useTranslation(['needs', 'common']);
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      size="small"
      className="flex-1"
      icon={MessageCircle}
      label={t('common:action.message')}
      accessibilityLabel={t('contact.message', { name: recipientName })}
      onPress={() => navigation.navigate('Chat', thread)}
    />
  );
}
