import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow } from '../theme/shadows';
import { IconTile } from './IconTile';
import { GUTTER } from './screenLayout';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const tiles = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'danger' },
  info: { icon: Info, tone: 'primary' },
} as const;

export type ToastTone = keyof typeof tiles;

interface ToastProps {
  message: string;
  tone: ToastTone;
  onDismiss: () => void;
}

export function Toast({ message, tone, onDismiss }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <SlideIn
      offsetY={-24}
      style={{ position: 'absolute', top: insets.top + 4, left: GUTTER, right: GUTTER }}
    >
      <Pressable
        role="alert"
        onPress={onDismiss}
        className="flex-row items-center gap-3 rounded-card bg-text p-2.5"
        style={floatingShadow}
      >
        <IconTile {...tiles[tone]} size="small" />
        <Text weight="medium" color="surface" className="flex-1">
          {message}
        </Text>
      </Pressable>
    </SlideIn>
  );
}
