import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert">
      <IconText icon={CircleAlert} text={message} color="danger" weight="medium" />
    </View>
  );
}
