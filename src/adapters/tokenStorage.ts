import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
  /** The tokens of ended sessions that the server has yet to revoke. */
  getSignedOutTokens: () => Promise<string[]>;
  setSignedOutTokens: (tokens: string[]) => Promise<void>;
}

const tokenKey = 'timio.token';
const signedOutTokensKey = 'timio.signedOutTokens';

export const secureTokenStorage: TokenStorage = {
  // A token that cannot be decrypted, as after a device restore, counts as signed out.
  getToken: () => SecureStore.getItemAsync(tokenKey).catch(() => null),
  setToken: (token) => SecureStore.setItemAsync(tokenKey, token),
  removeToken: () => SecureStore.deleteItemAsync(tokenKey),
  getSignedOutTokens: () =>
    SecureStore.getItemAsync(signedOutTokensKey)
      .then((json) => JSON.parse(json ?? '[]') as string[])
      .catch(() => []),
  setSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(signedOutTokensKey, JSON.stringify(tokens)),
};
