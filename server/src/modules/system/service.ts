import { subDays } from 'date-fns';
import type { Database } from '../../database/database.js';
import type { Dependencies } from '../../dependencies.js';
import { deletePhotoFiles } from '../photos/files.js';
import { deleteUnattachedPhotos } from '../photos/queries.js';
import { deleteExpiredCounters } from '../rate-limits/queries.js';
import { deleteExpiredTokens, deleteIdempotentResponses, probeDatabase } from './queries.js';

// A draft on the phone refers to its uploads, so they outlast a few days away from the app.
const UNATTACHED_PHOTO_RETENTION_DAYS = 7;
const IDEMPOTENT_RESPONSE_RETENTION_DAYS = 1;

export async function checkHealth(database: Database): Promise<{ status: 'ok' }> {
  await probeDatabase(database);
  return { status: 'ok' };
}

export async function deleteExpiredData({
  config,
  database,
  clock,
}: Pick<Dependencies, 'config' | 'database' | 'clock'>): Promise<void> {
  const now = clock.getTime();
  await deleteExpiredTokens(database, now);
  await deleteExpiredCounters(database, now);
  await deleteIdempotentResponses(database, subDays(now, IDEMPOTENT_RESPONSE_RETENTION_DAYS));

  // The rows' deletion commits only after the files are gone, so a crash leaves no orphan file.
  await database.transaction().execute(async (transaction) => {
    const uploadedBefore = subDays(now, UNATTACHED_PHOTO_RETENTION_DAYS);
    const photoIds = await deleteUnattachedPhotos(transaction, uploadedBefore);
    await deletePhotoFiles(config.uploadDirectory, photoIds);
  });
}
