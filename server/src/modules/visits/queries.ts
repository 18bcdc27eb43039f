import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Visits } from '../../database/generated/schema.js';

type VisitRow = Selectable<Visits>;

export function findVisit(database: Database, needId: string): Promise<VisitRow | undefined> {
  return database.selectFrom('visits').selectAll().where('needId', '=', needId).executeTakeFirst();
}

/** A need has one visit, so a proposal replaces the previous one with its confirmation. */
export function replaceVisit(database: Database, proposal: Insertable<Visits>): Promise<VisitRow> {
  return database
    .insertInto('visits')
    .values(proposal)
    .onConflict((conflict) =>
      conflict.column('needId').doUpdateSet({ ...proposal, confirmedAt: null, remindedAt: null }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateVisit(
  database: Database,
  needId: string,
  changes: Updateable<Visits>,
): Promise<VisitRow> {
  return database
    .updateTable('visits')
    .set(changes)
    .where('needId', '=', needId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
