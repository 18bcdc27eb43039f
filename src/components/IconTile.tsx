import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneStyles, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { tileSizes, type TileSize } from './tileSizes';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: TileSize;
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactElement {
  const { color, tintClassName } = toneStyles[tone];
  return (
    <View className={clsx('items-center justify-center', tileSizes[size].className, tintClassName)}>
      <Icon icon={icon} size={tileSizes[size].iconSize} color={color} />
    </View>
  );
}
