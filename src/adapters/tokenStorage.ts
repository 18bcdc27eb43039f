import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

const tokenKey = 'timio.token';

export const secureTokenStorage: TokenStorage = {
  // A token that cannot be decrypted, as after a device restore, counts as signed out.
  getToken: () => SecureStore.getItemAsync(tokenKey).catch(() => null),
  setToken: (token) => SecureStore.setItemAsync(tokenKey, token),
  removeToken: () => SecureStore.deleteItemAsync(tokenKey),
};
