import { runInTransaction } from '../../database/unit-of-work.js';
import { defineTask, type Task } from '../../jobs/job.js';
import { remindOfVisitJob } from './jobs.js';
import { remindOfVisit } from './service.js';

export const visitTasks: Task[] = [
  defineTask(remindOfVisitJob, (dependencies, { needId }) =>
    runInTransaction(dependencies, (unitOfWork) => remindOfVisit(unitOfWork, needId)),
  ),
];
