import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Reports } from '../../database/generated/schema.js';

export type ReportRow = Selectable<Reports>;

/** A reporter's second report of the same content replaces their open one. */
export function storeReport(
  database: Database,
  report: Insertable<Reports>,
): Promise<{ id: string }> {
  return database
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId', 'reporterId'])
        .where('status', '=', 'open')
        .doUpdateSet({ reason: report.reason, description: report.description }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findReport(database: Database, reportId: string): Promise<ReportRow | undefined> {
  return database.selectFrom('reports').selectAll().where('id', '=', reportId).executeTakeFirst();
}

/** Locks the open reports of one piece of content, in id order to avoid deadlocks. */
export async function lockOpenReports(
  database: Database,
  { targetType, targetId }: ReportRow,
): Promise<string[]> {
  const rows = await database
    .selectFrom('reports')
    .select('id')
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .where('status', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map((row) => row.id);
}

export async function updateReports(
  database: Database,
  reportIds: string[],
  changes: Updateable<Reports>,
): Promise<void> {
  await database.updateTable('reports').set(changes).where('id', 'in', reportIds).execute();
}
