import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themeColors, type ThemeColors } from './colors';
import { useColorSchemeName } from './useTheme';

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value])),
  );
}

const schemeVariables = {
  light: createVariables(themeColors.light),
  dark: createVariables(themeColors.dark),
};

/** Gives the colour classes their values. The app's root and each Modal's root need one. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={schemeVariables[useColorSchemeName()]}>
      {children}
    </View>
  );
}
