import type { Database } from '../../database/database.js';

/** Fails unless the database answers and has the application's tables. */
export async function probeDatabase(database: Database): Promise<void> {
  await database.selectFrom('users').select('id').limit(0).execute();
}

export async function deleteExpiredTokens(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('authTokens').where('expiresAt', '<', now).execute();
}

export async function deleteIdempotentResponses(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database.deleteFrom('idempotentResponses').where('createdAt', '<', createdBefore).execute();
}
