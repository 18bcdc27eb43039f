import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useThemeColors } from '../theme/useTheme';

export function Spinner({ color = 'accent' }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden color={useThemeColors()[color]} />;
}
