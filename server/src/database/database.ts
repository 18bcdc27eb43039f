import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generated/schema.js';
import { findStatementName } from './prepared-query.js';

export type Database = Kysely<DB>;

// By default pg turns a calendar date into local midnight, and a count into a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: 10_000,
    // No query here runs long enough to repay its compilation, which one wrong estimate triggers.
    options: '-c jit=off',
  });
  // A lost connection emits an error on its client and on the pool. Unhandled, either ends the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed'));
  return pool;
}

/** Kysely sends every statement unnamed, and PostgreSQL keeps the plans of named ones only. */
async function connectWithStatementNames(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ text, values, name: findStatementName(text) });
  // The other overload of `query` takes a cursor, which this dialect is not configured with.
  return { query: query as PostgresPoolClient['query'], release: client.release };
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: { connect: () => connectWithStatementNames(pool), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin()],
  });
}
