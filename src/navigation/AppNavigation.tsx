import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useColorSchemeName, useThemeColors } from '../theme/useTheme';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

const signedInLinking = createLinking('Home');
const signedOutLinking = createLinking('Welcome');

function useNavigationTheme(): Theme {
  const isDark = useColorSchemeName() === 'dark';
  const { accent, background, surface, text, border, badge } = useThemeColors();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: accent, background, card: surface, text, border, notification: badge },
    }),
    [isDark, accent, background, surface, text, border, badge],
  );
}

export function AppNavigation(): ReactElement {
  const { session } = useAuth();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      theme={theme}
      linking={session ? signedInLinking : signedOutLinking}
      onReady={SplashScreen.hide}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
