import { defineNeedTask, type Task } from '../../jobs/job.js';
import { autoCompleteNeedJob, expireNeedJob, suggestHigherBudgetJob } from './jobs.js';
import { autoCompleteNeedIfDue, expireNeedIfDue, suggestHigherBudget } from './scheduled-work.js';

export const needTasks: Task[] = [
  defineNeedTask(expireNeedJob, expireNeedIfDue),
  defineNeedTask(autoCompleteNeedJob, autoCompleteNeedIfDue),
  defineNeedTask(suggestHigherBudgetJob, suggestHigherBudget),
];
