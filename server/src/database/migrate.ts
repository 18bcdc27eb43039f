import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../logger.js';
import { withClient } from './client.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Instances that start together take turns. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await withClient(databaseUrl, async (client) => {
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    const encoding = rows[0]?.server_encoding;
    if (encoding !== 'UTF8') throw new Error(`The database's encoding is ${encoding}, not UTF8.`);

    // One lock covers both migration tools. Closing the client releases it.
    await client.query("select pg_advisory_lock(hashtext('timio_migrations'))");
    await migrateJobQueue({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      // One transaction for all would hold locks on several tables and deadlock with other instances.
      singleTransaction: false,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  });
}
