import { runOnce } from 'graphile-worker';
import { createTaskList } from '../src/jobs/worker.js';
import { createWorkerLogger } from '../src/logger.js';
import type { RunningServer } from '../src/server.js';

/**
 * Runs the jobs that are due by the injected clock, and those that they enqueue. The queue itself
 * goes by PostgreSQL's clock. Returns the errors of the jobs that failed.
 */
export async function runDueJobs({ dependencies, pool }: RunningServer): Promise<string[]> {
  const dueJobs = 'from graphile_worker.jobs where run_at <= greatest($1, now()) and attempts = 0';
  const queryDueJobs = (): Promise<{ rowCount: number | null }> =>
    pool.query(`select graphile_worker.reschedule_jobs(array[id], run_at => now()) ${dueJobs}`, [
      dependencies.clock.getTime(),
    ]);

  // A job that failed earlier gets one more attempt per call.
  await pool.query(
    `select graphile_worker.reschedule_jobs(array[id], run_at => now(), attempts => 0)
     from graphile_worker.jobs where last_error is not null`,
  );
  while ((await queryDueJobs()).rowCount) {
    await runOnce({
      pgPool: pool,
      noHandleSignals: true,
      logger: createWorkerLogger(dependencies.logger),
      taskList: createTaskList(dependencies),
    });
  }

  const { rows } = await pool.query<{ error: string }>(
    `select task_identifier || ': ' || last_error as error
     from graphile_worker.jobs where last_error is not null`,
  );
  return rows.map((row) => row.error);
}
