import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { requireActiveUser } from '../../http/access.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { lockVerificationStatus } from '../providers/queries.js';
import { lockUserForShare, lockUserForUpdate, updateUser } from './queries.js';
import type { User, UserUpdate } from './schemas.js';

/**
 * A verification vouches for the name that support checked. The status stays locked until commit,
 * so a simultaneous submission either refuses this change or is checked against the new name.
 */
export async function requireNameChangeAllowed(
  database: Database,
  userId: string,
  displayName: string | undefined,
): Promise<void> {
  if (displayName === undefined) return;
  const user = await lockUserForUpdate(database, userId);
  if (displayName === user.displayName) return;
  const status = await lockVerificationStatus(database, userId);
  if (status === 'pending' || status === 'verified') {
    throw new ProblemError(
      'name_locked',
      `displayName of user ${userId} cannot change while verification is ${status}`,
    );
  }
}

export async function updateAccount(
  unitOfWork: UnitOfWork,
  user: User,
  changes: UserUpdate,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  await requireNameChangeAllowed(unitOfWork.database, user.id, changes.displayName);
  const updatedUser = await updateUser(unitOfWork.database, user.id, changes);
  unitOfWork.publishEvent({ type: 'user.changed', userId: user.id });
  return requireFound(updatedUser, `user ${user.id}`);
}

/**
 * Call it before any other lock, in a write that opens a need or a quote. A suspension or deletion
 * request updates the user first, so it either refuses this write or finds its row and closes it.
 */
export async function lockActiveUser({ database }: UnitOfWork, userId: string): Promise<void> {
  requireActiveUser(await lockUserForShare(database, userId));
}
