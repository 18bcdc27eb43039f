import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../theme/useTheme';

interface LogoProps {
  size: number;
  /** A white tile, for use on the primary colour. */
  isInverted?: boolean;
}

export function Logo({ size, isInverted = false }: LogoProps): ReactElement {
  const { primary, white } = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={isInverted ? white : primary} />
        <Path
          d="M13.5 13.5h21M24 13.5v21.5M16 27l8 8 8-8"
          fill="none"
          stroke={isInverted ? primary : white}
          strokeWidth={4.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
