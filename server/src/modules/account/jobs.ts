import { z } from 'zod';
import type { JobType } from '../../jobs/job.js';

/** Takes a requested deletion as far as it can go: escalates overdue needs, or erases the user. */
export const advanceDeletionJob: JobType<{ userId: string }> = {
  name: 'advance_deletion',
  payloadSchema: z.object({ userId: z.uuid() }),
};
