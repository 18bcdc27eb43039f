import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useColorSchemeName, useThemeColors } from '../theme/useTheme';
import { createSignedInLinking, createSignedOutLinking, type PendingLink } from './linking';
import { RootNavigator } from './RootNavigator';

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

export function AppNavigation({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const isSignedIn = useAuth().session !== null;
  const linking = useMemo(
    () => (isSignedIn ? createSignedInLinking(pendingLink) : createSignedOutLinking(pendingLink)),
    [isSignedIn, pendingLink],
  );
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={SplashScreen.hide}>
      <RootNavigator />
    </NavigationContainer>
  );
}
