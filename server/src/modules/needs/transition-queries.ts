import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { NeedEvents, Needs } from '../../database/generated/schema.js';

export type NeedRow = Selectable<Needs>;

/** Every write to a need or to a row that belongs to it takes this lock first. */
export function lockNeed(database: Database, needId: string): Promise<NeedRow | undefined> {
  return database
    .selectFrom('needs')
    .selectAll()
    .where('id', '=', needId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateNeed(
  database: Database,
  needId: string,
  changes: Updateable<Needs>,
): Promise<NeedRow> {
  return database
    .updateTable('needs')
    .set(changes)
    .where('id', '=', needId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertNeedEvent(
  database: Database,
  event: Insertable<NeedEvents>,
): Promise<void> {
  await database.insertInto('needEvents').values(event).execute();
}
