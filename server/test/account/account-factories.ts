import { sql } from 'kysely';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { resolveDispute } from '../../src/modules/disputes/resolution.js';
import type { TestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/user-factories.js';

export function requestDeletion(user: TestUser) {
  return user.post('/me/deletion-request');
}

export async function openDispute(
  user: TestUser,
  needId: string,
  fields: object = {},
): Promise<string> {
  const input = { reason: 'quality', description: 'Η δουλειά έμεινε στη μέση.', ...fields };
  const response = await user.post(`/needs/${needId}/disputes`, input).expect(201);
  return response.body.id;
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
  resolution: 'resolved_client' | 'resolved_provider',
) {
  const agent = await createUser(server, { isAgent: true, displayName: 'Υποστήριξη' });
  for (const { id } of await listUnresolvedDisputes(server)) {
    await runInTransaction(server.dependencies, (unitOfWork) =>
      resolveDispute(unitOfWork, agent.id, id, { resolution, note: 'Εξετάστηκαν τα στοιχεία.' }),
    );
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
