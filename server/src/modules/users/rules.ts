import { ProblemError } from '../../http/problem.js';
import type { User } from './schemas.js';

/** A restricted user can only finish awarded needs, dispute and request deletion. */
export function isRestricted(
  user: Pick<User, 'suspensionReason' | 'deletionRequestedAt'>,
): boolean {
  return user.suspensionReason !== null || user.deletionRequestedAt !== null;
}

/** An agent cannot decide a case in which they are a party. */
export function requireImpartialAgent(agentId: string, partyIds: (string | null)[]): void {
  if (partyIds.includes(agentId)) {
    throw new ProblemError('agent_is_party', `agent ${agentId} is a party to the case`);
  }
}
