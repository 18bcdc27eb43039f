import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Needs } from '../../database/generated/schema.js';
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

/** Counts the need's quotes in every status. */
export async function countQuotes(database: Database, needId: string): Promise<number> {
  const { count } = await database
    .selectFrom('quotes')
    .select((builder) => builder.fn.countAll<number>().as('count'))
    .where('needId', '=', needId)
    .executeTakeFirstOrThrow();
  return count;
}
