import { defineNeedTask, type Task } from '../../jobs/job.js';
import { notifyMatchingProvidersJob } from './jobs.js';
import { notifyMatchingProviders } from './service.js';

export const browseTasks: Task[] = [
  defineNeedTask(notifyMatchingProvidersJob, notifyMatchingProviders),
];
