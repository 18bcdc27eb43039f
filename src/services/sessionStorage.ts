import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../adapters/tokenStorage';
import type { User } from './apiTypes';
import { readJson, writeJson } from './jsonStorage';

export interface Session {
  token: string;
  user: User;
}

const userKey = 'timio.user';

/** Restores the session without a request, so that a launch works offline. */
export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const [token, user, signedOutTokens] = await Promise.all([
    tokenStorage.getToken(),
    readJson<User>(userKey),
    tokenStorage.getSignedOutTokens(),
  ]);
  // The app was killed during a sign-out, before it removed the session.
  if (token && signedOutTokens.includes(token)) {
    await removeSession(tokenStorage);
    return null;
  }
  // The iOS keychain outlives a reinstall. A token without a stored user is from an earlier one.
  return token && user ? { token, user } : null;
}

export function saveUser(user: User): Promise<void> {
  return writeJson(userKey, user);
}

export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.setToken(session.token);
  await saveUser(session.user);
}

export async function removeSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([tokenStorage.removeToken(), AsyncStorage.removeItem(userKey)]);
}
