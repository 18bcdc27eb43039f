import { defineNeedJob } from '../../jobs/job.js';

export const expireNeedJob = defineNeedJob('expire_need');

export const autoCompleteNeedJob = defineNeedJob('auto_complete_need');

export const suggestHigherBudgetJob = defineNeedJob('suggest_higher_budget');
