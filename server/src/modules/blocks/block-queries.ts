import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.js';

type UserId = string | Expression<string>;

/** True when either user has blocked the other. */
export function isBlockedBetween(firstUserId: UserId, secondUserId: UserId): Expression<SqlBool> {
  return sql`exists (
    select from blocks
    where (blocker_id = ${firstUserId} and blocked_id = ${secondUserId})
       or (blocker_id = ${secondUserId} and blocked_id = ${firstUserId})
  )`;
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
