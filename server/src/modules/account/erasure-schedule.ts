import type { UnitOfWork } from '../../database/unit-of-work.js';
import { enqueueJob } from '../../jobs/job.js';
import { listUsersAwaitingErasure } from './deletion-queries.js';
import { advanceDeletionJob } from './jobs.js';

/** Call it after each transition of a need, since that may unblock a party's deletion. */
export async function scheduleErasureOfParties(
  { database }: UnitOfWork,
  need: { clientId: string; awardedProviderId: string | null },
): Promise<void> {
  if (need.awardedProviderId === null) return;
  const partyIds = [need.clientId, need.awardedProviderId];
  for (const { id: userId } of await listUsersAwaitingErasure(database, partyIds)) {
    await enqueueJob(database, advanceDeletionJob, { userId });
  }
}
