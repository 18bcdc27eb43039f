import type { Insertable, Selectable } from 'kysely';
import { batchQuery } from '../../database/batched-query.js';
import type { Database } from '../../database/database.js';
import type { AuthTokens, Users } from '../../database/generated/schema.js';
import { isAnyOf, prepareQuery } from '../../database/prepared-query.js';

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

type Token = Pick<Selectable<AuthTokens>, 'tokenHash' | 'audience' | 'expiresAt'>;

const listTokens = prepareQuery<{ tokenHashes: readonly Buffer[] }, Token & SignedInUser>(
  (database, { tokenHashes }) =>
    database
      .selectFrom('authTokens')
      .innerJoin('users', 'users.id', 'authTokens.userId')
      .select(['tokenHash', 'audience', 'expiresAt'])
      .select(signedInUserColumns)
      .where(isAnyOf('tokenHash', tokenHashes, 'bytea')),
);

export const findToken = batchQuery<Buffer, (Token & { user: SignedInUser }) | undefined>(
  async (database, tokenHashes) => {
    const rows = await listTokens(database, { tokenHashes });
    const tokens = rows.map(({ tokenHash, audience, expiresAt, ...user }) => ({
      tokenHash,
      audience,
      expiresAt,
      user,
    }));
    return tokenHashes.map((hash) => tokens.find(({ tokenHash }) => tokenHash.equals(hash)));
  },
);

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
