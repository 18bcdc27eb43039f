import AsyncStorage from '@react-native-async-storage/async-storage';

import { hasErrorCode } from './apiError';

/** Repeats the stored key, or stores newKey, until the server is known to have used it. */
export async function sendWithStoredKey<Result>(
  storageKey: string,
  newKey: string,
  send: (idempotencyKey: string) => Promise<Result>,
): Promise<Result> {
  const idempotencyKey = (await AsyncStorage.getItem(storageKey)) ?? newKey;
  await AsyncStorage.setItem(storageKey, idempotencyKey);
  try {
    const result = await send(idempotencyKey);
    await AsyncStorage.removeItem(storageKey);
    return result;
  } catch (error) {
    if (hasErrorCode(error, 'idempotency_key_reused')) {
      await AsyncStorage.removeItem(storageKey);
    }
    throw error;
  }
}
