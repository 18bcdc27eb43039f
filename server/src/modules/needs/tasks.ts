import type { Task } from '../../jobs/job.js';

export const needTasks: Task[] = [];
