import { defineTask, type Task } from '../../jobs/job.js';
import { pushMessagesJob, pushNotificationsJob } from './jobs.js';
import { pushMessages, pushNotifications } from './push.js';

export const notificationTasks: Task[] = [
  defineTask(pushNotificationsJob, pushNotifications),
  defineTask(pushMessagesJob, pushMessages),
];
