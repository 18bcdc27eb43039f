import { describe, expect, it } from 'vitest';
import { takeDisputeIntoReview } from '../../src/modules/disputes/decisions.js';
import { createAwardedNeed, getNeedStatus } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import {
  disputeInput,
  listRefusalCodes,
  openDispute,
  resolutionNote,
  resolveDisputeAsAgent,
  runAsAgent,
} from '../support/trust-factories.js';

const server = useTestServer();

async function createDisputedNeed() {
  const scenario = await createAwardedNeed(server);
  return { ...scenario, disputeId: await openDispute(scenario.client, scenario.needId) };
}

function takeIntoReview(disputeId: string) {
  return runAsAgent(server, (unitOfWork, agentId) =>
    takeDisputeIntoReview(unitOfWork, agentId, disputeId),
  );
}

describe('takeDisputeIntoReview', () => {
  it('adds a step by an agent to the timeline', async () => {
    const { client, disputeId } = await createDisputedNeed();

    await takeIntoReview(disputeId);

    expect((await client.get(`/disputes/${disputeId}`)).body).toMatchObject({
      status: 'in_review',
      events: [{ kind: 'opened' }, { kind: 'in_review', actorRole: 'agent' }],
    });
  });

  it('lets one of two agents take a dispute', async () => {
    const { disputeId } = await createDisputedNeed();

    const codes = await listRefusalCodes(takeIntoReview(disputeId), takeIntoReview(disputeId));

    expect(codes).toEqual(['case_already_decided']);
  });
});

describe('resolveDispute', () => {
  it('shows the note to both parties', async () => {
    const { client, provider, disputeId } = await createDisputedNeed();

    await resolveDisputeAsAgent(server, disputeId, 'resolved_client');

    for (const party of [client, provider]) {
      expect((await party.get(`/disputes/${disputeId}`)).body).toMatchObject({ resolutionNote });
    }
  });

  it('notifies both parties', async () => {
    const { client, provider, disputeId } = await createDisputedNeed();

    await resolveDisputeAsAgent(server, disputeId, 'resolved_client');

    expect(await listNotificationKinds(server, client)).toContain('dispute_resolved');
    expect(await listNotificationKinds(server, provider)).toContain('dispute_resolved');
  });

  it('lets one of two agents resolve a dispute', async () => {
    const { disputeId } = await createDisputedNeed();

    const codes = await listRefusalCodes(
      resolveDisputeAsAgent(server, disputeId, 'resolved_client'),
      resolveDisputeAsAgent(server, disputeId, 'resolved_provider'),
    );

    expect(codes).toEqual(['case_already_decided']);
  });

  it('refuses an agent who is a party', async () => {
    const { provider, disputeId } = await createDisputedNeed();

    const resolution = resolveDisputeAsAgent(server, disputeId, 'resolved_provider', provider);

    expect(await listRefusalCodes(resolution)).toEqual(['agent_is_party']);
  });
});

describe('a resolution for the provider', () => {
  it('leaves the need completed and payable when the charge is declined', async () => {
    const { client, needId, disputeId } = await createDisputedNeed();
    server.paymentGateway.behavior = 'decline';

    await resolveDisputeAsAgent(server, disputeId, 'resolved_provider');
    await server.runDueJobs();

    expect((await client.get(`/needs/${needId}`)).body).toMatchObject({
      status: 'completed',
      allowedActions: ['pay'],
    });
  });

  it('allows no further dispute', async () => {
    const { provider, needId, disputeId } = await createDisputedNeed();
    await resolveDisputeAsAgent(server, disputeId, 'resolved_provider');

    const { body } = await provider.post(`/needs/${needId}/disputes`, disputeInput);

    expect(body.code).toBe('dispute_not_allowed');
  });
});

describe('a resolution for the client', () => {
  it('cancels the need without a charge', async () => {
    const { needId, disputeId } = await createDisputedNeed();

    await resolveDisputeAsAgent(server, disputeId, 'resolved_client');
    await server.runDueJobs();

    expect(await getNeedStatus(server, needId)).toBe('cancelled');
    expect(server.paymentGateway.charges).toEqual([]);
  });
});
