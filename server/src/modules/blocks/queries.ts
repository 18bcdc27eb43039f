import { type Insertable, sql } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Blocks } from '../../database/generated/schema.js';

/** A new quote holds a share lock on its provider's profile, so this waits for any in progress. */
export async function lockProviderProfiles(database: Database, userIds: string[]): Promise<void> {
  await database
    .selectFrom('providerProfiles')
    .select('userId')
    .where('userId', 'in', userIds)
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
}

export async function insertBlock(database: Database, block: Insertable<Blocks>): Promise<void> {
  await database
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export function listBlockRows(
  database: Database,
  blockerId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<{ userId: string; displayName: string | null; createdAt: Date }[]> {
  // A block must not reveal a name. A client knows who has quoted, and a provider who has accepted.
  const knownName = sql<string | null>`case
    when exists (select from threads where client_id = ${blockerId} and provider_id = users.id)
      or exists (select from needs where awarded_provider_id = ${blockerId} and client_id = users.id)
    then users.display_name
  end`;
  return database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id as userId', knownName.as('displayName'), 'blocks.createdAt'])
    .where('blocks.blockerId', '=', blockerId)
    .where(isAfterCursor(['blocks.createdAt', 'blocks.blockedId'], 'desc', cursor))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blocks.blockedId', 'desc')
    .limit(rowCount)
    .execute();
}
