import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import type { FontWeight } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  color?: ColorToken;
  weight?: FontWeight;
  numberOfLines?: number;
  className?: string;
}

export function IconText({
  icon,
  text,
  color = 'secondary',
  weight,
  numberOfLines,
  className,
}: IconTextProps): ReactElement {
  return (
    <View className={clsx('flex-row gap-1.5', className)}>
      <View className="pt-0.5">
        <Icon icon={icon} size={14} color={color} />
      </View>
      <Text
        variant="caption"
        color={color}
        weight={weight}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
