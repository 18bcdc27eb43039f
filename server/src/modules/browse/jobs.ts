import { defineNeedJob } from '../../jobs/job.js';

export const notifyMatchingProvidersJob = defineNeedJob('notify_matching_providers');
