import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Reports } from '../../database/generated/schema.js';

export type ReportRow = Selectable<Reports>;

/** A reporter's second report of the same content replaces their open one. */
export function storeReport(
  database: Database,
  { createdAt, ...changes }: Insertable<Reports>,
): Promise<{ id: string }> {
  return database
    .insertInto('reports')
    .values({ ...changes, createdAt })
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId', 'reporterId'])
        .where('status', '=', 'open')
        .doUpdateSet(changes),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function replaceReportPhotos(
  database: Database,
  reportId: string,
  photoIds: string[],
): Promise<void> {
  await database.deleteFrom('reportPhotos').where('reportId', '=', reportId).execute();
  if (photoIds.length === 0) return;
  await database
    .insertInto('reportPhotos')
    .values(photoIds.map((photoId, position) => ({ reportId, photoId, position })))
    .execute();
}

export async function listReportPhotoIds(database: Database, reportId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('reportPhotos')
    .select('photoId')
    .where('reportId', '=', reportId)
    .orderBy('position')
    .execute();
  return rows.map((row) => row.photoId);
}

export function findReport(database: Database, reportId: string): Promise<ReportRow | undefined> {
  return database.selectFrom('reports').selectAll().where('id', '=', reportId).executeTakeFirst();
}

/** Locks the open reports of one piece of content, in id order to avoid deadlocks. */
export function lockOpenReports(
  database: Database,
  { targetType, targetId }: ReportRow,
): Promise<ReportRow[]> {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .where('status', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function updateReports(
  database: Database,
  reportIds: string[],
  changes: Updateable<Reports>,
): Promise<void> {
  await database.updateTable('reports').set(changes).where('id', 'in', reportIds).execute();
}

/** Returns the reports for which `authorId` was suspended. */
export function markSuspensionLifted(
  database: Database,
  authorId: string,
  liftReason: string,
): Promise<ReportRow[]> {
  return database
    .updateTable('reports')
    .set({ status: 'suspension_lifted', liftReason })
    .where('authorId', '=', authorId)
    .where('status', '=', 'author_suspended')
    .returningAll()
    .execute();
}
