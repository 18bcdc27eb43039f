import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  getNeedStatus,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { disputeInput, openDispute, resolveDisputeAsAgent } from '../support/trust-factories.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

function withdrawDispute(party: TestUser, disputeId: string) {
  return party.post(`/disputes/${disputeId}/withdraw`);
}

describe('POST /disputes/{id}/withdraw', () => {
  it('closes the dispute', async () => {
    const { client, needId } = await createAwardedNeed(server);

    const { body } = await withdrawDispute(client, await openDispute(client, needId));

    expect(body).toMatchObject({
      status: 'closed',
      events: [{ kind: 'opened' }, { kind: 'closed', actorRole: 'client' }],
      allowedActions: [],
    });
  });

  it.each([
    ['awarded', createAwardedNeed],
    ['done_by_provider', createDoneNeed],
    ['completed', createCompletedNeed],
  ])('returns the need to %s', async (expectedStatus, createNeed) => {
    const { client, needId } = await createNeed(server);

    await withdrawDispute(client, await openDispute(client, needId)).expect(200);

    expect(await getNeedStatus(server, needId)).toBe(expectedStatus);
  });

  it('notifies the other party', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    await withdrawDispute(client, await openDispute(client, needId)).expect(200);

    expect(await listNotificationKinds(server, provider)).toContain('dispute_withdrawn');
  });

  it('keeps the auto-completion date', async () => {
    const { client, needId } = await createDoneNeed(server);
    const { autoCompleteAt } = (await client.get(`/needs/${needId}`)).body;
    const disputeId = await openDispute(client, needId);
    server.clock.advanceTime({ days: 3 });

    await withdrawDispute(client, disputeId).expect(200);

    expect((await client.get(`/needs/${needId}`)).body).toMatchObject({ autoCompleteAt });
  });

  it('auto-completes a need whose date passed during the dispute', async () => {
    const { client, needId } = await createDoneNeed(server);
    const disputeId = await openDispute(client, needId);
    server.clock.advanceTime({ days: 8 });
    await server.runDueJobs();

    await withdrawDispute(client, disputeId).expect(200);
    await server.runDueJobs();

    expect(await getNeedStatus(server, needId)).toBe('completed');
  });

  it('makes the need paid if a charge succeeded during the dispute', async () => {
    const { client, needId } = await createCompletedNeed(server);
    server.paymentGateway.behavior = 'charge_then_timeout';
    await client.post(`/needs/${needId}/payments`).expect(201);
    const disputeId = await openDispute(client, needId);
    server.clock.advanceTime({ hours: 1 });
    await server.runDueJobs();

    await withdrawDispute(client, disputeId).expect(200);

    expect(await getNeedStatus(server, needId)).toBe('paid');
  });

  it('refuses the party who did not open it', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    await withdrawDispute(provider, await openDispute(client, needId)).expect(403);
  });

  it('refuses a resolved dispute', async () => {
    const { client, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);
    await resolveDisputeAsAgent(server, disputeId, 'resolved_client');

    expect((await withdrawDispute(client, disputeId)).body.code).toBe('dispute_closed');
  });

  it('leaves the opener no second dispute', async () => {
    const { client, needId } = await createAwardedNeed(server);
    await withdrawDispute(client, await openDispute(client, needId)).expect(200);

    const { body } = await client.post(`/needs/${needId}/disputes`, disputeInput);

    expect(body.code).toBe('dispute_not_allowed');
  });

  it('leaves the other party their own dispute', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    await withdrawDispute(client, await openDispute(client, needId)).expect(200);

    await provider.post(`/needs/${needId}/disputes`, disputeInput).expect(201);
  });
});
