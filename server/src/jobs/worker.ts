import { run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../dependencies.js';
import { createWorkerLogger } from '../logger.js';
import { tasks } from '../modules/index.js';
import { cleanUpJob } from '../modules/system/jobs.js';

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    tasks.map((task) => [task.name, (payload: unknown) => task.run(dependencies, payload)]),
  );
}

export function startWorker(dependencies: Dependencies, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    crontab: `17 * * * * ${cleanUpJob.name}`,
  });
}
