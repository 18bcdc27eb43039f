import type { PhotoSource } from '../src/adapters/photos';

/** Like Android after it destroys the activity: a pick never resolves, and leaves uris pending. */
export function createInterruptedPhotoSource(uris: string[]): PhotoSource {
  let pendingUris: string[] = [];
  return {
    pickPhotos: jest.fn(() => {
      pendingUris = [...uris];
      return new Promise(() => undefined);
    }),
    getPendingPhotos: async () => pendingUris.splice(0),
  };
}
