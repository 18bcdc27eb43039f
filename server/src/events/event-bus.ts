import type pg from 'pg';
import type { Logger } from 'pino';
import type { ServerEvent } from './server-event.js';

const CHANNEL = 'timio_events';

export interface EventBus {
  publish(event: ServerEvent): void;
  stop(): Promise<void>;
}

export function createEventBus(pool: pg.Pool, logger: Logger): EventBus {
  let pendingNotification: Promise<unknown> = Promise.resolve();
  return {
    publish(event) {
      pendingNotification = pendingNotification
        .then(() => pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify([event])]))
        .catch((error: unknown) => logger.warn({ err: error }, 'event was not published'));
    },
    async stop() {
      await pendingNotification;
    },
  };
}
