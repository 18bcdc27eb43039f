import { type JobType, needPayloadSchema } from '../../jobs/job.js';

export const remindOfVisitJob: JobType<{ needId: string }> = {
  name: 'remind_of_visit',
  payloadSchema: needPayloadSchema,
};
