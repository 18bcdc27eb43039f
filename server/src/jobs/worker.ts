import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../dependencies.js';
import { createWorkerLogger } from '../logger.js';
import { tasks } from '../modules/index.js';
import { cleanUpJob } from '../modules/system/jobs.js';

const CHECK_INTERVAL_MS = 5000;

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    tasks.map((task) => [task.name, (payload: unknown) => task.run(dependencies, payload)]),
  );
}

function startRunner(dependencies: Dependencies, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    crontab: `17 * * * * ${cleanUpJob.name}`,
  });
}

// graphile-worker would leave the jobs of a killed instance locked for four hours.
async function unlockAbandonedJobs(pool: pg.Pool, timeoutSeconds: number): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - make_interval(secs => $1)
     having count(*) > 0`,
    [timeoutSeconds],
  );
}

async function waitForNextCheck(signal: AbortSignal): Promise<void> {
  await sleep(CHECK_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
}

/**
 * Runs jobs until `signal` aborts or the runner fails. A runner does not recover from every lost
 * connection: it can stop, or keep failing to fetch jobs.
 */
async function runUntilFailure(
  dependencies: Dependencies,
  pool: pg.Pool,
  signal: AbortSignal,
): Promise<void> {
  const runner = await startRunner(dependencies, pool);
  const { jobTimeoutSeconds } = dependencies.config;
  let nextUnlockTime = 0;
  let isStopped = false;
  let isFailing = false;
  runner.events.once('stop', () => (isStopped = true));
  runner.events.once('worker:getJob:error', () => (isFailing = true));
  try {
    while (!signal.aborted && !isStopped && !isFailing) {
      // The search reads the whole queue, so it runs twice a timeout and not at every check.
      if (performance.now() >= nextUnlockTime) {
        await unlockAbandonedJobs(pool, jobTimeoutSeconds);
        nextUnlockTime = performance.now() + (jobTimeoutSeconds * 1000) / 2;
      }
      await waitForNextCheck(signal);
    }
  } finally {
    if (!isStopped) await runner.stop();
  }
}

export function startWorker(dependencies: Dependencies, pool: pg.Pool): { stop(): Promise<void> } {
  const { logger } = dependencies;
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await runUntilFailure(dependencies, pool, signal).catch((error: unknown) => {
        logger.warn({ err: error }, 'job runner failed');
        return waitForNextCheck(signal);
      });
    }
  }

  // graphile-worker does not await its queries that record a result or release a connection, so a
  // lost connection would end the process. Such a job stays locked, and runs again as abandoned.
  function handleRejection(error: unknown): void {
    logger.error({ err: error }, 'unhandled rejection');
  }

  process.on('unhandledRejection', handleRejection);
  const running = runUntilStopped();
  return {
    async stop() {
      stopController.abort();
      await running;
      process.off('unhandledRejection', handleRejection);
    },
  };
}
