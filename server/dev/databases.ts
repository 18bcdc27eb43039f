import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { withClient } from '../src/database/client.js';

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost:5432/timio_dev`;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** The URL of a database that does not exist yet, on the development server. */
export function createTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(devDatabaseUrl, `timio_test_${randomBytes(6).toString('hex')}`);
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)}
       encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
