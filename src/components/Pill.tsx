import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneStyles, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { color, tintClassName } = toneStyles[tone];
  // The outer row keeps the pill at its text's width in a column, and centred in a row.
  return (
    <View className="shrink flex-row items-center">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-control px-2.5 py-1',
          tintClassName,
        )}
      >
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text variant="micro" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
