import '../global.css';

import { useFonts } from 'expo-font';
import { getLinkingURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Adapters } from './adapters/adapters';
import { AppProviders } from './contexts/AppProviders';
import { useDeviceState } from './hooks/useDeviceState';
import { restoreLanguage } from './i18n/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { loadSession, type Session } from './services/sessionStorage';
import { fontAssets } from './theme/fonts';

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
  /** Views that an adapter needs, rendered inside the app's providers. */
  children?: ReactNode;
}

// AppNavigation hides the splash screen once the first screen has rendered.
void SplashScreen.preventAutoHideAsync();

export function App({ apiUrl, adapters, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [storedSession, setStoredSession] = useState<Session | null | 'loading'>('loading');
  const [pendingLink] = useState(() => ({ url: getLinkingURL() }));
  useDeviceState(apiUrl, adapters.connectivity);

  useEffect(() => {
    void Promise.all([loadSession(adapters.tokenStorage), restoreLanguage()]).then(([session]) =>
      setStoredSession(session),
    );
  }, [adapters]);

  // After a font error the app continues with the system font.
  if (storedSession === 'loading' || !(areFontsLoaded || fontError)) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <AppProviders apiUrl={apiUrl} adapters={adapters} initialSession={storedSession}>
        <AppNavigation pendingLink={pendingLink} />
        {children}
      </AppProviders>
    </GestureHandlerRootView>
  );
}
