import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { AuthTokens, TokenAudience, Users } from '../../database/generated/schema.js';

const signedInUserColumns = [
  'users.id',
  'users.displayName',
  'users.phone',
  'users.locale',
  'users.isProvider',
  'users.isAgent',
  'users.suspensionReason',
  'users.deletionRequestedAt',
  'users.createdAt',
  'authTokens.id as authTokenId',
] as const;

export type SignedInUser = Omit<
  Selectable<Users>,
  'authSubject' | 'clientRatingSum' | 'clientRatingCount' | 'erasedAt'
> & { authTokenId: string };

export function findUserByToken(
  database: Database,
  tokenHash: Buffer,
  audience: TokenAudience,
  now: Date,
): Promise<SignedInUser | undefined> {
  return database
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select(signedInUserColumns)
    .where('tokenHash', '=', tokenHash)
    .where('audience', '=', audience)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function findOrCreateUser(
  database: Database,
  authSubject: string,
  now: Date,
): Promise<Selectable<Users>> {
  return database
    .insertInto('users')
    .values({ authSubject, createdAt: now })
    .onConflict((conflict) => conflict.column('authSubject').doUpdateSet({ authSubject }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function isSubjectSuspended(
  database: Database,
  subjectHash: Buffer,
): Promise<boolean> {
  const row = await database
    .selectFrom('suspendedSubjects')
    .selectAll()
    .where('subjectHash', '=', subjectHash)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertToken(
  database: Database,
  token: Insertable<AuthTokens>,
): Promise<void> {
  await database.insertInto('authTokens').values(token).execute();
}

export async function deleteToken(database: Database, authTokenId: string): Promise<void> {
  await database.deleteFrom('authTokens').where('id', '=', authTokenId).execute();
}
