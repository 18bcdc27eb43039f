import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.js';
import type { DB, NeedStatus } from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';
import type { NeedRow } from '../needs/transition-queries.js';

const unfinishedStatuses: NeedStatus[] = ['awarded', 'done_by_provider', 'completed', 'disputed'];

export function listUsersAwaitingErasure(
  database: Database,
  userIds: string[],
): Promise<{ id: string }[]> {
  return database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .execute();
}

/** Returns false if deletion had already been requested. */
export async function markDeletionRequested(
  database: Database,
  userId: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ deletionRequestedAt: now })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** The awarded needs, in either role, that are neither paid nor cancelled. */
function selectUnfinishedNeeds(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'needs', object> {
  return database
    .selectFrom('needs')
    .where((builder) => builder.or({ clientId: userId, awardedProviderId: userId }))
    .where('status', 'in', unfinishedStatuses)
    .orderBy('id');
}

export function listUnfinishedNeeds(
  database: Database,
  userId: string,
): Promise<Pick<NeedRow, 'id' | 'title' | 'category'>[]> {
  return selectUnfinishedNeeds(database, userId)
    .select(['id', selectVisibleTitle(userId).as('title'), 'category'])
    .execute();
}

export function lockUnfinishedNeeds(database: Database, userId: string): Promise<NeedRow[]> {
  return selectUnfinishedNeeds(database, userId).selectAll().forNoKeyUpdate().execute();
}

export async function anonymizeReviews(database: Database, authorId: string): Promise<void> {
  await database
    .updateTable('reviews')
    .set({ authorId: null })
    .where('authorId', '=', authorId)
    .execute();
}

/** Scans the table, which is acceptable for a command that an operator runs by hand. */
export function listUsersByPhone(database: Database, phone: string): Promise<{ id: string }[]> {
  return database.selectFrom('users').select('id').where('phone', '=', phone).execute();
}
