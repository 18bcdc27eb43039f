import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Users } from '../../database/generated/schema.js';

/** Returns undefined for an erased user, whose row takes no further data. */
export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<Selectable<Users> | undefined> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('erasedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}
