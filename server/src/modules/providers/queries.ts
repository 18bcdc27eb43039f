import type { Insertable, Selectable } from 'kysely';
import { batchQuery } from '../../database/batched-query.js';
import type { Database } from '../../database/database.js';
import type { ProviderProfiles, VerificationStatus } from '../../database/generated/schema.js';
import { isAnyOf, prepareQuery } from '../../database/prepared-query.js';

export type ProviderProfileRow = Selectable<ProviderProfiles>;

const listProfiles = prepareQuery<{ userIds: readonly string[] }, ProviderProfileRow>(
  (database, { userIds }) =>
    database
      .selectFrom('providerProfiles')
      .select(['userId', 'categories', 'bio', 'baseLat', 'baseLng', 'radiusKm', 'verification'])
      .select(['ratingSum', 'ratingCount', 'completedCount'])
      .where(isAnyOf('userId', userIds, 'uuid')),
);

export const findProviderProfile = batchQuery<string, ProviderProfileRow | undefined>(
  async (database, userIds) => {
    const rows = await listProfiles(database, { userIds });
    return userIds.map((userId) => rows.find((row) => row.userId === userId));
  },
);

/** Holds the status until commit, so that a concurrent revocation sees the caller's new quote. */
export async function lockVerificationStatus(
  database: Database,
  userId: string,
): Promise<VerificationStatus | undefined> {
  const profile = await database
    .selectFrom('providerProfiles')
    .select('verification')
    .where('userId', '=', userId)
    .forShare()
    .executeTakeFirst();
  return profile?.verification;
}

export function upsertProviderProfile(
  database: Database,
  profile: Insertable<ProviderProfiles>,
): Promise<ProviderProfileRow> {
  return database
    .insertInto('providerProfiles')
    .values(profile)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
    .returningAll()
    .executeTakeFirstOrThrow();
}
