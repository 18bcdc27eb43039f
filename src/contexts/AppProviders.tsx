import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '../adapters/adapters';
import { usePendingSignOuts } from '../hooks/usePendingSignOuts';
import type { Session } from '../services/sessionStorage';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AdaptersContext } from './AdaptersContext';
import { AuthProvider, useAuth } from './AuthContext';
import { QueryProvider } from './QueryProvider';
import { RoleProvider } from './RoleContext';
import { ToastProvider } from './ToastContext';

interface AppProvidersProps {
  apiUrl: string;
  adapters: Adapters;
  initialSession: Session | null;
  children: ReactNode;
}

function PendingSignOutSender(): null {
  usePendingSignOuts();
  return null;
}

/** The key remounts everything below it, so no state passes from one account to the next. */
function AccountProviders({ children }: { children: ReactNode }): ReactElement {
  const userId = useAuth().session?.user.id;

  return (
    <QueryProvider key={userId} userId={userId}>
      <PendingSignOutSender />
      {userId === undefined ? children : <RoleProvider>{children}</RoleProvider>}
    </QueryProvider>
  );
}

export function AppProviders({
  apiUrl,
  adapters,
  initialSession,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider>
          <AdaptersContext value={adapters}>
            <ToastProvider>
              <AuthProvider apiUrl={apiUrl} initialSession={initialSession}>
                <AccountProviders>{children}</AccountProviders>
              </AuthProvider>
            </ToastProvider>
          </AdaptersContext>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
