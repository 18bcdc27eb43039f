import type { Task } from '../../jobs/job.js';

export const browseTasks: Task[] = [];
