import type { UnitOfWork } from '../../database/unit-of-work.js';
import { requireFound } from '../../http/problem.js';
import { updateUser } from './queries.js';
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
