import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { ProviderProfiles, VerificationStatus } from '../../database/generated/schema.js';
import { prepareQuery } from '../../database/prepared-query.js';

export type ProviderProfileRow = Selectable<ProviderProfiles>;

const listProfilesByUser = prepareQuery<{ userId: string }, ProviderProfileRow>(
  (database, { userId }) =>
    database
      .selectFrom('providerProfiles')
      .select(['userId', 'categories', 'bio', 'baseLat', 'baseLng', 'radiusKm', 'verification'])
      .select(['ratingSum', 'ratingCount', 'completedCount'])
      .where('userId', '=', userId),
);

export async function findProviderProfile(
  database: Database,
  userId: string,
): Promise<ProviderProfileRow | undefined> {
  const [profile] = await listProfilesByUser(database, { userId });
  return profile;
}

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
