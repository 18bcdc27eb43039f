import type { Database } from '../../database/database.js';
import type { Locale } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { isInsideGreece } from '../geo/boundary.js';
import { findNearestTown } from '../geo/towns.js';
import { getRatingAverage } from '../reviews/rules.js';
import { updateUser } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import { findProviderProfile, upsertProviderProfile, type ProviderProfileRow } from './queries.js';
import type { OwnProviderProfile, ProviderProfileInput } from './schemas.js';

/** Each response schema keeps the fields that its viewer may see. */
export function presentProviderProfile(
  profile: ProviderProfileRow,
  locale: Locale,
): OwnProviderProfile {
  return {
    ...profile,
    regionName: findNearestTown({ lat: profile.baseLat, lng: profile.baseLng }).name[locale],
    ratingAvg: getRatingAverage(profile),
  };
}

export async function getOwnProviderProfile(
  database: Database,
  user: User,
): Promise<OwnProviderProfile> {
  const profile = await findProviderProfile(database, user.id);
  return presentProviderProfile(requireFound(profile, `provider profile ${user.id}`), user.locale);
}

export async function saveProviderProfile(
  { database, publishEvent }: UnitOfWork,
  user: User,
  input: ProviderProfileInput,
): Promise<OwnProviderProfile> {
  if (!isInsideGreece({ lat: input.baseLat, lng: input.baseLng })) {
    throw new ProblemError('outside_greece', 'baseLat and baseLng are outside Greece');
  }
  requireFound(await updateUser(database, user.id, { isProvider: true }), `user ${user.id}`);
  const profile = await upsertProviderProfile(database, { ...input, userId: user.id });
  publishEvent({ type: 'user.changed', userId: user.id });
  return presentProviderProfile(profile, user.locale);
}
