import { defineTask, type Task } from '../../jobs/job.js';
import { cleanUpJob } from './jobs.js';
import { deleteExpiredData } from './service.js';

export const systemTasks: Task[] = [defineTask(cleanUpJob, deleteExpiredData)];
