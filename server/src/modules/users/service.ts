import type { UnitOfWork } from '../../database/unit-of-work.js';
import { requireActiveUser } from '../../http/access.js';
import { requireFound } from '../../http/problem.js';
import { lockUserForShare, updateUser } from './queries.js';
import type { User, UserUpdate } from './schemas.js';

export async function updateAccount(
  unitOfWork: UnitOfWork,
  user: User,
  changes: UserUpdate,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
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
