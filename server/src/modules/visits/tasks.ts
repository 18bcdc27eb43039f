import { defineNeedTask, type Task } from '../../jobs/job.js';
import { remindOfVisitJob } from './jobs.js';
import { remindOfVisit } from './service.js';

export const visitTasks: Task[] = [defineNeedTask(remindOfVisitJob, remindOfVisit)];
