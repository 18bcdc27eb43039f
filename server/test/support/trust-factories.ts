import { runInTransaction, type UnitOfWork } from '../../src/database/unit-of-work.js';
import { resolveDispute, type DisputeResolution } from '../../src/modules/disputes/decisions.js';
import type { TestServer } from './test-server.js';
import { createUser, type TestUser } from './user-factories.js';

export const disputeInput = {
  reason: 'quality',
  description: 'Ο νέος θερμοσίφωνας στάζει από τη σύνδεση.',
  photos: [],
};

export const resolutionNote = 'Είδαμε τις φωτογραφίες και των δύο πλευρών.';

export async function openDispute(
  party: TestUser,
  needId: string,
  fields: object = {},
): Promise<string> {
  const input = { ...disputeInput, ...fields };
  const response = await party.post(`/needs/${needId}/disputes`, input).expect(201);
  return response.body.id;
}

/** Runs a support decision in a transaction of its own, as a new agent unless one is given. */
export async function runAsAgent(
  server: TestServer,
  decide: (unitOfWork: UnitOfWork, agentId: string) => Promise<void>,
  agent?: TestUser,
): Promise<void> {
  const { id } = agent ?? (await createUser(server, { isAgent: true }));
  await runInTransaction(server.dependencies, (unitOfWork) => decide(unitOfWork, id));
}

export function resolveDisputeAsAgent(
  server: TestServer,
  disputeId: string,
  resolution: DisputeResolution['resolution'],
  agent?: TestUser,
): Promise<void> {
  return runAsAgent(
    server,
    (unitOfWork, agentId) =>
      resolveDispute(unitOfWork, agentId, disputeId, { resolution, note: resolutionNote }),
    agent,
  );
}

/** Runs the decisions at once, and returns the problem codes of those that were refused. */
export async function listRefusalCodes(...decisions: Promise<void>[]): Promise<string[]> {
  const results = await Promise.allSettled(decisions);
  return results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason.problem.code] : [],
  );
}
