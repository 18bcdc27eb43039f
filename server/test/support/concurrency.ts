import type pg from 'pg';
import { vi } from 'vitest';
import { runInTransaction, type UnitOfWork } from '../../src/database/unit-of-work.js';
import type { TestServer } from './test-server.js';

export async function countLockWaits(connection: pg.Pool | pg.Client) {
  const { rowCount } = await connection.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount ?? 0;
}

/** Commits `write` only when each of `operations` has finished or is waiting for a lock. */
export async function runDuringTransaction<Result>(
  server: TestServer,
  write: (unitOfWork: UnitOfWork) => Promise<unknown>,
  operations: (() => PromiseLike<Result>)[],
): Promise<Result[]> {
  let finishedCount = 0;
  const results = await runInTransaction(server.dependencies, async (unitOfWork) => {
    await write(unitOfWork);
    const pendingResults = operations.map((runOperation) =>
      Promise.resolve(runOperation()).finally(() => (finishedCount += 1)),
    );
    await vi.waitUntil(
      async () => finishedCount + (await countLockWaits(server.pool)) >= operations.length,
      { timeout: 10_000 },
    );
    return pendingResults;
  });
  return Promise.all(results);
}
