import { z } from 'zod';
import type { JobType } from '../../jobs/job.js';

export const cleanUpJob: JobType<object> = { name: 'clean_up', payloadSchema: z.object({}) };
