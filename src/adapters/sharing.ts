import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers data as a JSON file in the share sheet. Resolves when the sheet closes. */
export type ShareJsonFile = (fileName: string, data: unknown) => Promise<void>;

export const shareNativeJsonFile: ShareJsonFile = async (fileName, data) => {
  // The file is left to the system's cache eviction: on Android the receiver reads it later.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(JSON.stringify(data, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};
