import AsyncStorage from '@react-native-async-storage/async-storage';

/** Reads a value that writeJson stored. A missing or unreadable entry gives null. */
export async function readJson<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
