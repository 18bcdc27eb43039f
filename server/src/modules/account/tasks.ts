import { defineTask, type Task } from '../../jobs/job.js';
import { advanceDeletion } from './deletion-progress.js';
import { advanceDeletionJob } from './jobs.js';

export const accountTasks: Task[] = [defineTask(advanceDeletionJob, advanceDeletion)];
