import type { UnitOfWork } from '../../database/unit-of-work.js';
import { enqueueJob } from '../../jobs/job.js';
import { autoCompleteNeedJob } from './jobs.js';
import type { NeedRow } from './transition-queries.js';

export const AUTO_COMPLETION_DAYS = 7;

/** Does nothing for a need whose work has not been marked done. */
export async function scheduleAutoCompletion(
  { database }: UnitOfWork,
  need: NeedRow,
): Promise<void> {
  if (need.autoCompleteAt === null) return;
  await enqueueJob(
    database,
    autoCompleteNeedJob,
    { needId: need.id },
    { runAt: need.autoCompleteAt, key: need.id },
  );
}
