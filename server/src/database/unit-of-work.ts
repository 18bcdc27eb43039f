import type { Dependencies } from '../dependencies.js';
import type { ServerEvent } from '../events/server-event.js';
import type { Database } from './database.js';
import { isDeadlockError } from './errors.js';

/** One open transaction, its time, and the events to publish once it commits. */
export interface UnitOfWork {
  database: Database;
  now: Date;
  publishEvent(event: ServerEvent): void;
}

type TransactionDependencies = Pick<Dependencies, 'database' | 'clock' | 'eventBus'>;

const MAX_ATTEMPT_COUNT = 3;

async function attemptTransaction<Result>(
  { database, clock, eventBus }: TransactionDependencies,
  callback: (unitOfWork: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const events: ServerEvent[] = [];
  const result = await database.transaction().execute((transaction) =>
    callback({
      database: transaction,
      now: clock.getTime(),
      publishEvent: (event) => events.push(event),
    }),
  );
  for (const event of events) eventBus.publish(event);
  return result;
}

/**
 * Deletion and suspension lock many needs, so two of them can deadlock. PostgreSQL then aborts one,
 * and its `callback` runs again.
 */
export async function runInTransaction<Result>(
  dependencies: TransactionDependencies,
  callback: (unitOfWork: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(dependencies, callback);
    } catch (error) {
      if (!isDeadlockError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
