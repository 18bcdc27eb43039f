import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Users } from '../../database/generated/schema.js';

export function findUserBy(
  database: Database,
  column: 'id' | 'authSubject',
  value: string,
): Promise<Selectable<Users> | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
}

export async function deleteAgentTokens(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('authTokens')
    .where('userId', '=', userId)
    .where('audience', '=', 'backoffice')
    .execute();
}
