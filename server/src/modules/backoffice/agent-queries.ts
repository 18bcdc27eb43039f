import type { Database } from '../../database/database.js';

export async function deleteAgentTokens(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('authTokens')
    .where('userId', '=', userId)
    .where('audience', '=', 'backoffice')
    .execute();
}
