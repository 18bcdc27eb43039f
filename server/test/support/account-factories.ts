import { sql } from 'kysely';
import type { DisputeResolution } from '../../src/modules/disputes/decisions.js';
import type { TestServer } from './test-server.js';
import { resolveDisputeAsAgent } from './trust-factories.js';
import type { TestUser } from './user-factories.js';

export function requestDeletion(user: TestUser) {
  return user.post('/me/deletion-request');
}

export function listUnresolvedDisputes(server: TestServer) {
  return server.database
    .selectFrom('disputes')
    .select(['id', 'needId', 'openedBy'])
    .where('status', '=', 'open')
    .execute();
}

export async function resolveAllDisputes(
  server: TestServer,
  resolution: DisputeResolution['resolution'],
) {
  for (const { id } of await listUnresolvedDisputes(server)) {
    await resolveDisputeAsAgent(server, id, resolution);
  }
  await server.runDueJobs();
}

export async function isErased(server: TestServer, user: TestUser) {
  const { erasedAt } = await server.database
    .selectFrom('users')
    .select('erasedAt')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  return erasedAt !== null;
}

/** Searches each row of each table, in every schema, so a new table is covered by itself. */
export async function findTablesContaining(server: TestServer, text: string) {
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(server.database);

  const tableNames: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.id(schemaname, tablename)} as searched
      where strpos(searched::text, ${text}) > 0`.execute(server.database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}
