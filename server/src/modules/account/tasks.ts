import type { Task } from '../../jobs/job.js';

export const accountTasks: Task[] = [];
