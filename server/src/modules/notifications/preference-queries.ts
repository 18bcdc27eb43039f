import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type {
  MutedNotificationGroups,
  NotificationGroup,
  PushTokens,
} from '../../database/generated/schema.js';

export function listMutedGroups(
  database: Database,
  userIds: string[],
): Promise<Selectable<MutedNotificationGroups>[]> {
  return database
    .selectFrom('mutedNotificationGroups')
    .selectAll()
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
}

export async function muteGroup(
  database: Database,
  userId: string,
  notificationGroup: NotificationGroup,
): Promise<void> {
  await database
    .insertInto('mutedNotificationGroups')
    .values({ userId, notificationGroup })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unmuteGroup(
  database: Database,
  userId: string,
  notificationGroup: NotificationGroup,
): Promise<void> {
  await database
    .deleteFrom('mutedNotificationGroups')
    .where((builder) => builder.and({ userId, notificationGroup }))
    .execute();
}

/** A session has one device token, and a device token belongs to whoever registered it last. */
export async function replacePushToken(
  database: Database,
  pushToken: Insertable<PushTokens>,
): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where('authTokenId', '=', pushToken.authTokenId)
    .execute();
  await database
    .insertInto('pushTokens')
    .values(pushToken)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(pushToken))
    .execute();
}
