import type { Dependencies } from '../dependencies.js';
import type { ServerEvent } from '../events/server-event.js';
import type { Database } from './database.js';

/** One open transaction, its time, and the events to publish once it commits. */
export interface UnitOfWork {
  database: Database;
  now: Date;
  publishEvent(event: ServerEvent): void;
}

export async function runInTransaction<Result>(
  { database, clock, eventBus }: Pick<Dependencies, 'database' | 'clock' | 'eventBus'>,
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
