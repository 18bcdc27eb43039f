import { type JobType, needPayloadSchema } from '../../jobs/job.js';

type NeedJobType = JobType<{ needId: string }>;

export const expireNeedJob: NeedJobType = { name: 'expire_need', payloadSchema: needPayloadSchema };

export const autoCompleteNeedJob: NeedJobType = {
  name: 'auto_complete_need',
  payloadSchema: needPayloadSchema,
};

export const suggestHigherBudgetJob: NeedJobType = {
  name: 'suggest_higher_budget',
  payloadSchema: needPayloadSchema,
};
