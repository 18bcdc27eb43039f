import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';

import type { PhotoSource } from '../adapters/photos';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/AuthContext';
import { getAccountStorageKey } from '../services/accountStorage';

/**
 * Returns the photo source of one field of the signed-in user. Android's pending result does not
 * name the field that opened the picker, so fieldId is stored for the duration of each pick.
 */
export function useFieldPhotoSource(fieldId: string): PhotoSource {
  const { photoSource } = useAdapters();
  const storageKey = getAccountStorageKey(useSession().user.id, 'pickingFieldId');

  return useMemo(
    () => ({
      pickPhotos: async (origin, limit) => {
        // Discards an unclaimed result, which would otherwise count as this field's from here on.
        await photoSource.getPendingPhotos().catch(() => undefined);
        await AsyncStorage.setItem(storageKey, fieldId);
        try {
          return await photoSource.pickPhotos(origin, limit);
        } finally {
          await AsyncStorage.removeItem(storageKey);
        }
      },
      getPendingPhotos: async () => {
        if ((await AsyncStorage.getItem(storageKey)) !== fieldId) {
          return [];
        }
        await AsyncStorage.removeItem(storageKey);
        return photoSource.getPendingPhotos();
      },
    }),
    [photoSource, storageKey, fieldId],
  );
}
