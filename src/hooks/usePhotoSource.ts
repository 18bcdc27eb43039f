import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useApi } from '../contexts/ApiContext';
import { useSession } from '../contexts/AuthContext';

export type PhotoSize = 'thumbnail' | 'full';

/** Returns the image source of a stored photo, which the server serves only with a token. */
export function usePhotoSource(photoId: string, size: PhotoSize): ImageSource {
  const { baseUrl } = useApi();
  const { token } = useSession();

  return useMemo(
    () => ({
      uri: `${baseUrl}/photos/${encodeURIComponent(photoId)}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [baseUrl, photoId, size, token],
  );
}
