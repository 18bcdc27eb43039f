import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import { defineTask, type JobType, type Task } from '../../jobs/job.js';
import { autoCompleteNeedJob, expireNeedJob, suggestHigherBudgetJob } from './jobs.js';
import {
  autoCompleteNeedIfDue,
  expireNeedIfDue,
  suggestHigherBudget,
} from './lifecycle-service.js';

function defineNeedTask(
  jobType: JobType<{ needId: string }>,
  handler: (unitOfWork: UnitOfWork, needId: string) => Promise<void>,
): Task {
  return defineTask(jobType, (dependencies, { needId }) =>
    runInTransaction(dependencies, (unitOfWork) => handler(unitOfWork, needId)),
  );
}

export const needTasks: Task[] = [
  defineNeedTask(expireNeedJob, expireNeedIfDue),
  defineNeedTask(autoCompleteNeedJob, autoCompleteNeedIfDue),
  defineNeedTask(suggestHigherBudgetJob, suggestHigherBudget),
];
