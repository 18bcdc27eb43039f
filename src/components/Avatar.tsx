import { clsx } from 'clsx';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pastels, type PastelName } from '../theme/pastels';
import { useColorSchemeName } from '../theme/useTheme';
import { getInitials } from '../utils/initials';
import { Icon } from './Icon';
import { Text } from './Text';

const sizes = {
  small: { className: 'h-9 w-9', textVariant: 'caption', iconSize: 18 },
  medium: { className: 'h-11 w-11', textVariant: 'subheading', iconSize: 22 },
  large: { className: 'h-[68px] w-[68px]', textVariant: 'title', iconSize: 32 },
} as const;

const pastelNames: PastelName[] = ['green', 'pink', 'blue', 'violet', 'orange'];

/** The same name has the same colour on every screen. */
function getPastelName(name: string): PastelName {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return pastelNames[codeSum % pastelNames.length] ?? 'blue';
}

interface AvatarProps {
  /** Null for a deleted user. */
  name: string | null;
  size?: keyof typeof sizes;
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const schemeName = useColorSchemeName();
  const { className, textVariant, iconSize } = sizes[size];
  const circleClassName = clsx('items-center justify-center rounded-full', className);

  if (!name) {
    return (
      <View className={clsx(circleClassName, 'bg-background')}>
        <Icon icon={UserRound} size={iconSize} color="secondary" />
      </View>
    );
  }
  const pastel = pastels[schemeName][getPastelName(name)];
  return (
    <View aria-hidden className={circleClassName} style={{ backgroundColor: pastel.background }}>
      <Text
        variant={textVariant}
        weight="bold"
        allowFontScaling={false}
        style={{ color: pastel.foreground }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
