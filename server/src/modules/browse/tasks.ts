import { runInTransaction } from '../../database/unit-of-work.js';
import { defineTask, type Task } from '../../jobs/job.js';
import { notifyMatchingProvidersJob } from './jobs.js';
import { notifyMatchingProviders } from './service.js';

export const browseTasks: Task[] = [
  defineTask(notifyMatchingProvidersJob, (dependencies, { needId }) =>
    runInTransaction(dependencies, (unitOfWork) => notifyMatchingProviders(unitOfWork, needId)),
  ),
];
