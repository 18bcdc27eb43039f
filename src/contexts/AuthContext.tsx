import { Image } from 'expo-image';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { i18n } from '../i18n/i18n';
import { removeSignedOutAccounts } from '../services/accountStorage';
import { createApiClient } from '../services/apiClient';
import { sendOrStoreSignOut } from '../services/pendingSignOuts';
import { removeSession, saveSession, type Session } from '../services/sessionStorage';
import { useAdapters } from './AdaptersContext';
import { ApiContext } from './ApiContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

interface Auth {
  session: Session | null;
  startSession: (session: Session) => Promise<void>;
  /** Clears the session, and revokes its token now or once the server is reachable. */
  signOut: () => Promise<void>;
  /** Clears the session on this device only. */
  clearSession: () => Promise<void>;
}

interface AuthProviderProps {
  apiUrl: string;
  initialSession: Session | null;
  children: ReactNode;
}

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({
  apiUrl,
  initialSession,
  children,
}: AuthProviderProps): ReactElement {
  const { tokenStorage, connectivity } = useAdapters();
  const showToast = useToast();
  const [session, setSession] = useState(initialSession);
  const token = session?.token;
  const userId = session?.user.id;

  // The tokens of sessions that have ended. A 401 for one is expected, and needs no message.
  const [endedTokens] = useState(() => new Set<string | undefined>());

  // A late 401 for an earlier token must not end the session that replaced it.
  const clearSession = useCallback(async (): Promise<void> => {
    endedTokens.add(token);
    setSession((current) => (current?.token === token ? null : current));
    if (token !== undefined && (await tokenStorage.getToken()) === token) {
      await removeSession(tokenStorage);
      // The image cache can hold identity documents.
      await Image.clearDiskCache();
    }
  }, [token, tokenStorage, endedTokens]);

  const handleUnauthorized = useCallback((): void => {
    if (token !== undefined && !endedTokens.has(token)) {
      showToast(i18n.t('unauthenticated', { ns: 'errors' }), 'info');
    }
    void clearSession();
  }, [token, endedTokens, clearSession, showToast]);

  const api = useMemo(
    () =>
      createApiClient({
        baseUrl: apiUrl,
        token,
        onUnauthorized: handleUnauthorized,
        onNetworkError: connectivity.refresh,
      }),
    [apiUrl, token, handleUnauthorized, connectivity],
  );

  const auth = useMemo<Auth>(
    () => ({
      session,
      clearSession,
      startSession: async (newSession) => {
        await saveSession(tokenStorage, newSession);
        setSession(newSession);
      },
      signOut: async () => {
        if (token === undefined) return;
        endedTokens.add(token);
        try {
          await sendOrStoreSignOut(apiUrl, tokenStorage, token);
        } finally {
          await clearSession();
        }
      },
    }),
    [apiUrl, session, token, endedTokens, clearSession, tokenStorage],
  );

  // An effect runs after the previous account's components have unmounted and stopped writing.
  useEffect(() => {
    void removeSignedOutAccounts(userId);
  }, [userId]);

  return (
    <AuthContext value={auth}>
      <ApiContext value={api}>{children}</ApiContext>
    </AuthContext>
  );
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthContext');
}

/** Returns the session, for components that render only while signed in. */
export function useSession(): Session {
  const { session } = useAuth();
  if (!session) {
    throw new Error('useSession was called while signed out');
  }
  return session;
}
