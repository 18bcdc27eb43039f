import { type JobType, needPayloadSchema } from '../../jobs/job.js';

export const notifyMatchingProvidersJob: JobType<{ needId: string }> = {
  name: 'notify_matching_providers',
  payloadSchema: needPayloadSchema,
};
