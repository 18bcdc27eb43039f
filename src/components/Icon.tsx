import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** Decorative: the text or control beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
