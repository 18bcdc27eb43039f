import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { AuthTokens, TokenAudience, Users } from '../../database/generated/schema.js';
import { prepareQuery } from '../../database/prepared-query.js';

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

const listUsersByToken = prepareQuery<
  { tokenHash: Buffer; audience: TokenAudience; now: Date },
  SignedInUser
>((database, { tokenHash, audience, now }) =>
  database
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select(signedInUserColumns)
    .where('tokenHash', '=', tokenHash)
    .where('audience', '=', audience)
    .where('expiresAt', '>', now),
);

export async function findUserByToken(
  database: Database,
  tokenHash: Buffer,
  audience: TokenAudience,
  now: Date,
): Promise<SignedInUser | undefined> {
  const [user] = await listUsersByToken(database, { tokenHash, audience, now });
  return user;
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
