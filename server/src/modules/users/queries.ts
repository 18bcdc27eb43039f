import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Users } from '../../database/generated/schema.js';

export type UserRow = Selectable<Users>;

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function lockUserForShare(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
}

export function lockUserForUpdate(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function findUnerasedUser(
  database: Database,
  column: 'id' | 'authSubject',
  value: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
}

/** Returns undefined for an erased user, whose row takes no further data. */
export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow | undefined> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('erasedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}
