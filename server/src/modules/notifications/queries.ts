import { sql, type Expression, type Selectable } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Category, NotificationKind, Notifications } from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';

// A badge shows "99+" from here on.
const MAX_UNREAD_COUNT = 100;

export interface NotificationContent {
  kind: NotificationKind;
  needId?: string;
  note?: string;
}

type NotificationRow = Selectable<Notifications>;

/** Writes one notification for each row of `recipients`, in one statement. */
export function insertNotifications(
  database: Database,
  recipients: Expression<{ userId: string }>,
  { kind, needId, note }: NotificationContent,
  now: Date,
): Promise<Pick<NotificationRow, 'id' | 'userId'>[]> {
  return database
    .insertInto('notifications')
    .columns(['userId', 'kind', 'needId', 'note', 'createdAt'])
    .expression(
      sql`select user_id, ${kind}, ${needId ?? null}, ${note ?? null}, ${now} from ${recipients} recipients`,
    )
    .returning(['id', 'userId'])
    .execute();
}

export function selectUserIds(userIds: string[]): Expression<{ userId: string }> {
  return sql`(select id as user_id from users where id = any(${userIds}) and erased_at is null)`;
}

export function listNotifications(
  database: Database,
  userId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<(NotificationRow & { needTitle: string | null; needCategory: Category | null })[]> {
  return database
    .selectFrom('notifications')
    .leftJoin('needs', 'needs.id', 'notifications.needId')
    .selectAll('notifications')
    .select([
      selectVisibleTitle(userId).$castTo<string | null>().as('needTitle'),
      'needs.category as needCategory',
    ])
    .where('userId', '=', userId)
    .where(isAfterCursor(['notifications.createdAt', 'notifications.id'], 'desc', cursor))
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(rowCount)
    .execute();
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const rows = await database
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', userId)
    .where((builder) => builder.not('read'))
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

/** Without `ids`, marks all of the user's notifications. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  const query = database
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where((builder) => builder.not('read'));
  await (ids ? query.where('id', 'in', ids) : query).execute();
}

export function listUnpushedNotifications(
  database: Database,
  ids: string[],
): Promise<NotificationRow[]> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .where('isPushed', '=', false)
    .execute();
}

export async function markNotificationsPushed(database: Database, ids: string[]): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isPushed: true })
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
}

export async function hasNotificationSince(
  database: Database,
  notification: { userId: string; needId: string; kind: NotificationKind },
  since: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('notifications')
    .select('id')
    .where((builder) => builder.and(notification))
    .where('createdAt', '>=', since)
    .executeTakeFirst();
  return row !== undefined;
}
