import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { encodePhoto } from './encoding.js';
import { writePhotoFiles } from './files.js';
import { insertPhoto, isPhotoVisible, lockOwnPhotos } from './queries.js';

export async function storePhoto(
  { config, database, clock }: Pick<Dependencies, 'config' | 'database' | 'clock'>,
  ownerId: string,
  upload: Buffer,
): Promise<{ id: string }> {
  const images = await encodePhoto(upload);
  const id = randomUUID();
  // The row comes first, so that a crash cannot leave a file that clean-up and erasure do not find.
  await insertPhoto(database, { id, ownerId, createdAt: clock.getTime() });
  await writePhotoFiles(config.uploadDirectory, id, images);
  return { id };
}

/** Call it before attaching uploads to a need, dispute or verification. */
export async function requireOwnPhotos(
  database: Database,
  userId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const ownPhotoIds = await lockOwnPhotos(database, userId, photoIds);
  const missingPhotoId = photoIds.find((photoId) => !ownPhotoIds.includes(photoId));
  if (missingPhotoId) {
    throw new ProblemError('photo_not_found', `photo ${missingPhotoId} is not the user's upload`);
  }
}

export async function requireVisiblePhoto(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  photoId: string,
): Promise<void> {
  if (!(await isPhotoVisible(database, userId, photoId, clock.getTime()))) {
    throw new ProblemError('not_found', `photo ${photoId} was not found`);
  }
}
