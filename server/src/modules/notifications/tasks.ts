import type { Task } from '../../jobs/job.js';

export const notificationTasks: Task[] = [];
