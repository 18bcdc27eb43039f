import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from './Band';
import { useAnnouncement } from './useAnnouncement';

/** An error that belongs to no field. It goes above the submit button. */
export function FormError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="mb-2">
      <Band tone="danger" icon={CircleAlert} text={message} />
    </View>
  );
}
