import AsyncStorage from '@react-native-async-storage/async-storage';

const accountKeyPrefix = 'timio.account.';

/** Returns an AsyncStorage key that belongs to one account and is removed after its sign-out. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `${accountKeyPrefix}${userId}.${name}`;
}

/** Removes the entries of every account except signedInUserId's. */
export async function removeSignedOutAccounts(signedInUserId: string | undefined): Promise<void> {
  const isRetained = (key: string): boolean =>
    signedInUserId !== undefined && key.startsWith(getAccountStorageKey(signedInUserId, ''));
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter((key) => key.startsWith(accountKeyPrefix) && !isRetained(key));
  if (staleKeys.length > 0) {
    await AsyncStorage.multiRemove(staleKeys);
  }
}
