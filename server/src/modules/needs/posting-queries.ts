import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Needs, NotificationKind, QuoteStatus } from '../../database/generated/schema.js';
import type { NeedRow } from './transition-queries.js';

export function insertNeed(database: Database, need: Insertable<Needs>): Promise<NeedRow> {
  return database.insertInto('needs').values(need).returningAll().executeTakeFirstOrThrow();
}

export async function replaceNeedPhotos(
  database: Database,
  needId: string,
  photoIds: string[],
): Promise<void> {
  await database.deleteFrom('needPhotos').where('needId', '=', needId).execute();
  if (photoIds.length === 0) return;
  await database
    .insertInto('needPhotos')
    .values(photoIds.map((photoId, position) => ({ needId, photoId, position })))
    .execute();
}

/** Lists the need's quotes in every status. */
export function listQuoteStatuses(
  database: Database,
  needId: string,
): Promise<{ providerId: string; status: QuoteStatus }[]> {
  return database
    .selectFrom('quotes')
    .select(['providerId', 'status'])
    .where('needId', '=', needId)
    .execute();
}

export async function hasNotification(
  database: Database,
  userId: string,
  needId: string,
  kind: NotificationKind,
): Promise<boolean> {
  const row = await database
    .selectFrom('notifications')
    .select('id')
    .where((notification) => notification.and({ userId, needId, kind }))
    .executeTakeFirst();
  return row !== undefined;
}
