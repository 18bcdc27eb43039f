import { onlineManager } from '@tanstack/react-query';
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

import { removeSignedOutAccounts } from '../services/accountStorage';
import { createApiClient } from '../services/apiClient';
import { removeSession, saveSession, type Session } from '../services/sessionStorage';
import { useAdapters } from './AdaptersContext';
import { ApiContext } from './ApiContext';
import { useRequiredContext } from './useRequiredContext';

interface Auth {
  session: Session | null;
  startSession: (session: Session) => Promise<void>;
  /** Revokes the token if the server is reachable, and clears the session in any case. */
  signOut: () => Promise<void>;
  /** Clears the session on this device only. */
  clearSession: () => Promise<void>;
}

interface AuthProviderProps {
  apiUrl: string;
  initialSession: Session | null;
  children: ReactNode;
}

const signOutTimeoutMs = 5_000;

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({
  apiUrl,
  initialSession,
  children,
}: AuthProviderProps): ReactElement {
  const { tokenStorage, connectivity } = useAdapters();
  const [session, setSession] = useState(initialSession);
  const token = session?.token;
  const userId = session?.user.id;

  // A late 401 for an earlier token must not end the session that replaced it.
  const clearSession = useCallback(async (): Promise<void> => {
    setSession((current) => (current?.token === token ? null : current));
    if (token !== undefined && (await tokenStorage.getToken()) === token) {
      await removeSession(tokenStorage);
      // The image cache can hold identity documents.
      await Image.clearDiskCache();
    }
  }, [token, tokenStorage]);

  const api = useMemo(
    () =>
      createApiClient({
        baseUrl: apiUrl,
        token,
        onUnauthorized: () => void clearSession(),
        onNetworkError: connectivity.refresh,
      }),
    [apiUrl, token, clearSession, connectivity],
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
        if (onlineManager.isOnline()) {
          await api.post('/auth/sign-out', { timeoutMs: signOutTimeoutMs }).catch(() => undefined);
        }
        await clearSession();
      },
    }),
    [api, session, clearSession, tokenStorage],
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
