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

/** Returns the accepted quote, or undefined when it is no longer active at `amountCents`. */
export function acceptActiveQuote(
  database: Database,
  quote: { needId: string; id: string; amountCents: number },
  now: Date,
): Promise<{ providerId: string } | undefined> {
  return database
    .updateTable('quotes')
    .set({ status: 'accepted', updatedAt: now })
    .where((row) => row.and({ ...quote, status: 'active' }))
    .returning('providerId')
    .executeTakeFirst();
}

/** Returns the ids of the providers whose quotes were lost. */
export async function loseActiveQuotes(
  database: Database,
  needId: string,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .updateTable('quotes')
    .set({ status: 'lost', updatedAt: now })
    .where('needId', '=', needId)
    .where('status', '=', 'active')
    .returning('providerId')
    .execute();
  return rows.map((row) => row.providerId);
}

export function lockOpenNeeds(database: Database, clientId: string): Promise<NeedRow[]> {
  return database
    .selectFrom('needs')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('status', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
