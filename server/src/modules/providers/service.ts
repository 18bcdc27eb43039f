import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { isInsideGreece } from '../geo/boundary.js';
import { findNearestTown } from '../geo/towns.js';
import { updateUser } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import { findProviderProfile, type ProviderProfileRow, upsertProviderProfile } from './queries.js';
import type { OwnProviderProfile, ProviderProfileInput } from './schemas.js';

function toOwnProviderProfile(profile: ProviderProfileRow, user: User): OwnProviderProfile {
  const { baseLat, baseLng, ratingSum, ratingCount } = profile;
  return {
    ...profile,
    regionName: findNearestTown({ lat: baseLat, lng: baseLng }).name[user.locale],
    ratingAvg: ratingCount === 0 ? null : ratingSum / ratingCount,
  };
}

export async function getOwnProviderProfile(
  database: Database,
  user: User,
): Promise<OwnProviderProfile> {
  const profile = await findProviderProfile(database, user.id);
  return toOwnProviderProfile(requireFound(profile, `provider profile ${user.id}`), user);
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
  return toOwnProviderProfile(profile, user);
}
