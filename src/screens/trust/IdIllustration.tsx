import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../../theme/useTheme';

/** An ID card with a check mark, for use on the primary colour. */
export function IdIllustration(): ReactElement {
  const { primary, white, successFill } = useThemeColors();
  return (
    <Svg width={80} height={58} viewBox="0 0 80 58" fill="none" strokeLinecap="round">
      <Rect width={72} height={48} rx={8} fill={white} />
      <Circle cx={20} cy={19} r={6} fill={primary} />
      <Path d="M9 38a11 11 0 0 1 22 0z" fill={primary} />
      <Path d="M40 15h22M40 24h16M40 33h10" stroke={primary} strokeOpacity={0.3} strokeWidth={4} />
      <Circle cx={66} cy={44} r={12} fill={successFill} stroke={white} strokeWidth={3} />
      <Path d="M61 44l4 4 6-7" stroke={white} strokeWidth={2.5} strokeLinejoin="round" />
    </Svg>
  );
}
