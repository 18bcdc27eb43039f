import type { Task } from '../../jobs/job.js';

export const visitTasks: Task[] = [];
