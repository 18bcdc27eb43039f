import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.js';

type UserId = string | Expression<string>;

/** True when either user has blocked the other. A query reads the blocks of `userId` once. */
export function isBlockedBetween(userId: UserId, otherUserId: UserId): Expression<SqlBool> {
  return sql`${otherUserId} = any(array(
    select blocked_id from blocks where blocker_id = ${userId}
    union all
    select blocker_id from blocks where blocked_id = ${userId}
  ))`;
}

export async function hasBlockBetween(
  database: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const { isBlocked } = await database
    .selectNoFrom(sql<boolean>`${isBlockedBetween(firstUserId, secondUserId)}`.as('isBlocked'))
    .executeTakeFirstOrThrow();
  return isBlocked;
}
