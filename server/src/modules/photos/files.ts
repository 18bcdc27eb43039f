import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const photoSizes = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof photoSizes)[number];

/** Relative to the upload directory. The id's first two digits keep each directory small. */
export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return join(photoId.slice(0, 2), `${photoId}-${size}.jpg`);
}

export async function writePhotoFiles(
  uploadDirectory: string,
  photoId: string,
  images: Record<PhotoSize, Buffer>,
): Promise<void> {
  for (const size of photoSizes) {
    const path = join(uploadDirectory, getPhotoPath(photoId, size));
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, images[size]);
  }
}

export async function deletePhotoFiles(uploadDirectory: string, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    for (const size of photoSizes) {
      await rm(join(uploadDirectory, getPhotoPath(photoId, size)), { force: true });
    }
  }
}
