import type { UnitOfWork } from '../../database/unit-of-work.js';
import { enqueueJob } from '../../jobs/job.js';
import { getPartyIds, type NeedParties } from '../needs/parties.js';
import { listUsersAwaitingErasure } from './deletion-queries.js';
import { advanceDeletionJob } from './jobs.js';

/** Call it after each transition of a need, since that may unblock a party's deletion. */
export async function scheduleErasureOfParties(
  { database }: UnitOfWork,
  need: NeedParties,
): Promise<void> {
  if (need.awardedProviderId === null) return;

  for (const { id: userId } of await listUsersAwaitingErasure(database, getPartyIds(need))) {
    await enqueueJob(database, advanceDeletionJob, { userId });
  }
}
