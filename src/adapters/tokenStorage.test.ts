import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => items.delete(key)),
  };
});

beforeEach(() => secureTokenStorage.setToken('secret'));

it('returns the stored token', async () => {
  expect(await secureTokenStorage.getToken()).toBe('secret');
});

it('removes the token', async () => {
  await secureTokenStorage.removeToken();
  expect(await secureTokenStorage.getToken()).toBeNull();
});

it('treats a token that cannot be decrypted as absent', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await secureTokenStorage.getToken()).toBeNull();
});

it('rejects when the token cannot be stored', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(secureTokenStorage.setToken('another')).rejects.toThrow('Keychain is locked');
});

it('keeps the signed-out tokens when the token is removed', async () => {
  await secureTokenStorage.setSignedOutTokens(['first', 'second']);
  await secureTokenStorage.removeToken();
  expect(await secureTokenStorage.getSignedOutTokens()).toEqual(['first', 'second']);
});

it('treats signed-out tokens that cannot be decrypted as absent', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await secureTokenStorage.getSignedOutTokens()).toEqual([]);
});
