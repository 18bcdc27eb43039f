import { sql } from 'kysely';
import type { Database } from '../../database/database.js';

/** Each need's client, and the providers who have quoted on it. */
export function listNeedParties(
  database: Database,
  needIds: string[],
): Promise<{ needId: string; userId: string }[]> {
  const anyNeedId = sql<string>`any(${needIds})`;
  return database
    .selectFrom('needs')
    .select(['id as needId', 'clientId as userId'])
    .where('id', '=', anyNeedId)
    .unionAll(
      database
        .selectFrom('threads')
        .select(['needId', 'providerId as userId'])
        .where('needId', '=', anyNeedId),
    )
    .execute();
}

export async function listValidTokenIds(
  database: Database,
  authTokenIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('authTokens')
    .select('id')
    .where('id', '=', sql<string>`any(${authTokenIds})`)
    .where('expiresAt', '>', now)
    .execute();
  return rows.map(({ id }) => id);
}
