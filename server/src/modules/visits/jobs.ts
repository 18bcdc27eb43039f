import { defineNeedJob } from '../../jobs/job.js';

export const remindOfVisitJob = defineNeedJob('remind_of_visit');
