import { addMinutes } from 'date-fns';
import type { Config } from '../../config.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { enqueueJob } from '../../jobs/job.js';
import { hashSubject } from '../auth/service.js';
import { deletePhotoFiles } from '../photos/files.js';
import type { UserRow } from '../users/queries.js';
import * as queries from './erasure-queries.js';
import { advanceDeletionJob } from './jobs.js';

const SECOND_PASS_DELAY_MINUTES = 10;

/** Safe to repeat. */
export async function eraseUser(
  { database, now, publishEvent }: UnitOfWork,
  config: Pick<Config, 'subjectHashKey' | 'uploadDirectory'>,
  user: UserRow,
): Promise<void> {
  if (user.suspensionReason !== null && user.authSubject !== null) {
    await queries.insertSuspendedSubject(
      database,
      hashSubject(config.subjectHashKey, user.authSubject),
    );
  }
  // Read first, because the erasure deletes the blocks.
  const counterpartyIds = await queries.listCounterpartyIds(database, user.id);
  await queries.eraseAuthoredText(database, user.id);
  await queries.eraseReviewText(database, user.id);
  await queries.eraseProfile(database, user.id, user.erasedAt ?? now);
  await queries.deletePrivateRows(database, user.id);
  await queries.deleteCounterpartyResponses(database, user.id);

  if (user.erasedAt === null) {
    // A request that was authorised before this commit can still write, so a second pass follows.
    const runAt = addMinutes(now, SECOND_PASS_DELAY_MINUTES);
    await enqueueJob(database, advanceDeletionJob, { userId: user.id }, { runAt });
  }
  // The rows' deletion commits only after the files are gone, so a crash leaves no orphan file.
  await deletePhotoFiles(config.uploadDirectory, await queries.deletePhotos(database, user.id));
  publishEvent({ type: 'tokens.revoked', userId: user.id });
  // The name and text also appear outside a need's screens, so each app refetches all it shows.
  for (const userId of counterpartyIds) publishEvent({ type: 'user.changed', userId });
}
