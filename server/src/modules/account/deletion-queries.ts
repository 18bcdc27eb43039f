import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Disputes, NeedStatus, Users } from '../../database/generated/schema.js';
import type { NeedRow } from '../needs/transition-queries.js';

export type UserRow = Selectable<Users>;

const unfinishedStatuses: NeedStatus[] = ['awarded', 'done_by_provider', 'completed', 'disputed'];

export function findUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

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

/** The awarded needs, in either role, that are neither paid nor cancelled. */
export function listUnfinishedNeeds(
  database: Database,
  userId: string,
  { shouldLock }: { shouldLock: boolean },
): Promise<NeedRow[]> {
  return database
    .selectFrom('needs')
    .selectAll()
    .where((eb) => eb.or([eb('clientId', '=', userId), eb('awardedProviderId', '=', userId)]))
    .where('status', 'in', unfinishedStatuses)
    .orderBy('id')
    .$if(shouldLock, (query) => query.forNoKeyUpdate())
    .execute();
}

export function findDispute(
  database: Database,
  needId: string,
  statuses: Selectable<Disputes>['status'][],
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('disputes')
    .select('id')
    .where('needId', '=', needId)
    .where('status', 'in', statuses)
    .executeTakeFirst();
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
