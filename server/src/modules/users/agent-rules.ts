import { ProblemError } from '../../http/problem.js';

/** An agent cannot decide a case in which they are a party. */
export function requireImpartialAgent(agentId: string, partyIds: (string | null)[]): void {
  if (partyIds.includes(agentId)) {
    throw new ProblemError('agent_is_party', `agent ${agentId} is a party to the case`);
  }
}
