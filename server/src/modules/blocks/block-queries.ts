import { type Expression, sql, type SqlBool } from 'kysely';

type UserId = string | Expression<string>;

/** True when either user has blocked the other. */
export function isBlockedBetween(firstUserId: UserId, secondUserId: UserId): Expression<SqlBool> {
  return sql`exists (
    select from blocks
    where (blocker_id = ${firstUserId} and blocked_id = ${secondUserId})
       or (blocker_id = ${secondUserId} and blocked_id = ${firstUserId})
  )`;
}
