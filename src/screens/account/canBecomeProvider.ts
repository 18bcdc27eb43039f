import type { User } from '../../services/apiTypes';

/** The server refuses a provider profile to a suspended account, and to one awaiting erasure. */
export function canBecomeProvider(user: User): boolean {
  return !user.isProvider && user.suspensionReason === null && user.deletionRequestedAt === null;
}
