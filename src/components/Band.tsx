import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { toneStyles, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface BandProps {
  tone: Tone;
  text: string;
  icon?: LucideIcon;
  children?: ReactNode;
}

/** A tinted notice, usually inside a card. */
export function Band({ tone, text, icon, children }: BandProps): ReactElement {
  const { color, tintClassName } = toneStyles[tone];
  return (
    <View className={clsx('flex-row gap-2 rounded-control px-3 py-2.5', tintClassName)}>
      {icon && (
        <View className="pt-px">
          <Icon icon={icon} size={16} color={color} />
        </View>
      )}
      <View className="flex-1 gap-1">
        <Text variant="caption" weight="semibold" color={color}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
