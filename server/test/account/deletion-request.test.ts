import { describe, expect, it } from 'vitest';
import {
  isErased,
  listUnresolvedDisputes,
  requestDeletion,
  resolveAllDisputes,
} from '../support/account-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createAwardedNeed,
  createCompletedNeed,
  createOpenNeed,
  createPaidNeed,
  createQuotedNeed,
  getNeedStatus,
  needInput,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

describe('with no unfinished need', () => {
  it('erases the account at once', async () => {
    const response = await requestDeletion(await createUser(server)).expect(200);
    expect(response.body.status).toBe('erased');
  });

  it('revokes the token', async () => {
    const user = await createUser(server);
    await requestDeletion(user).expect(200);
    await user.get('/me').expect(401);
  });

  it('cancels open needs', async () => {
    const { client, needId } = await createOpenNeed(server);
    await requestDeletion(client).expect(200);
    expect(await getNeedStatus(server, needId)).toBe('cancelled');
  });

  it('withdraws active quotes', async () => {
    const { client, provider, needId } = await createQuotedNeed(server);
    await requestDeletion(provider).expect(200);
    const response = await client.get(`/needs/${needId}`).expect(200);
    expect(response.body.quotes).not.toContainEqual(expect.objectContaining({ status: 'active' }));
  });
});

describe('with an unresolved dispute', () => {
  it.each(['client', 'provider'] as const)('refuses the %s and names the dispute', async (role) => {
    const scenario = await createAwardedNeed(server);
    const disputeId = await openDispute(scenario.client, scenario.needId);

    const response = await requestDeletion(scenario[role]).expect(409);

    expect(response.body).toMatchObject({
      code: 'deletion_blocked_by_dispute',
      needId: scenario.needId,
      disputeId,
    });
  });

  it('leaves open needs as they were', async () => {
    const { client, needId } = await createAwardedNeed(server);
    const openNeed = await createOpenNeed(server, { client });
    await openDispute(client, needId);

    await requestDeletion(client).expect(409);

    expect(await getNeedStatus(server, openNeed.needId)).toBe('open');
  });

  it('accepts the request once the dispute is withdrawn', async () => {
    const { client, needId } = await createAwardedNeed(server);
    await client.post(`/disputes/${await openDispute(client, needId)}/withdraw`).expect(200);
    await requestDeletion(client).expect(200);
  });
});

describe('with an unfinished need', () => {
  it('lists the need that delays erasure', async () => {
    const { client, needId } = await createAwardedNeed(server);
    const response = await requestDeletion(client).expect(200);
    expect(response.body).toMatchObject({ status: 'pending', unfinishedNeeds: [{ id: needId }] });
  });

  it('notifies the other party once, however often it is requested', async () => {
    const { client, provider } = await createAwardedNeed(server);
    await requestDeletion(client).expect(200);
    await requestDeletion(client).expect(200);
    const kinds = await listNotificationKinds(server, provider);
    expect(kinds.filter((kind) => kind === 'deletion_requested')).toHaveLength(1);
  });

  it('refuses a new need', async () => {
    const { client } = await createAwardedNeed(server);
    await requestDeletion(client).expect(200);
    const response = await client.post('/needs', needInput).expect(403);
    expect(response.body.code).toBe('deletion_pending');
  });

  it("hides a provider's profile", async () => {
    const { provider } = await createAwardedNeed(server);
    await requestDeletion(provider).expect(200);
    const otherUser = await createUser(server);
    await otherUser.get(`/providers/${provider.id}`).expect(404);
  });

  it('anonymises reviews before erasure', async () => {
    const { client, needId } = await createPaidNeed(server);
    await client.post(`/needs/${needId}/reviews`, { stars: 4, text: 'Καλή δουλειά.' }).expect(201);
    await createAwardedNeed(server, { client });

    await requestDeletion(client).expect(200);

    const reviews = await server.database.selectFrom('reviews').select('authorId').execute();
    expect(reviews).toEqual([{ authorId: null }]);
  });

  it('erases the account when the last need is paid', async () => {
    const { client, provider, needId } = await createCompletedNeed(server);
    await requestDeletion(provider).expect(200);

    await client.post(`/needs/${needId}/payments`).expect(201);
    await server.runDueJobs();

    expect(await isErased(server, provider)).toBe(true);
  });

  it('waits while another need is unfinished', async () => {
    const { client, provider, needId } = await createCompletedNeed(server);
    await createAwardedNeed(server, { provider });
    await requestDeletion(provider).expect(200);

    await client.post(`/needs/${needId}/payments`).expect(201);
    await server.runDueJobs();

    expect(await isErased(server, provider)).toBe(false);
  });
});

describe('escalation', () => {
  async function createPendingDeletion() {
    const scenario = await createAwardedNeed(server);
    await requestDeletion(scenario.client).expect(200);
    return scenario;
  }

  it('opens no dispute on day 22', async () => {
    await createPendingDeletion();
    await runJobsAfter(server, { days: 22 });
    expect(await listUnresolvedDisputes(server)).toEqual([]);
  });

  it('sends the need to support on day 23', async () => {
    const { needId } = await createPendingDeletion();
    await runJobsAfter(server, { days: 23 });
    expect(await listUnresolvedDisputes(server)).toMatchObject([{ needId, openedBy: null }]);
  });

  it('opens one dispute when both parties requested deletion', async () => {
    const { provider } = await createPendingDeletion();
    await requestDeletion(provider).expect(200);
    await runJobsAfter(server, { days: 23 });
    expect(await listUnresolvedDisputes(server)).toHaveLength(1);
  });

  it('waits past day 30 for the resolution', async () => {
    const { client } = await createPendingDeletion();
    await runJobsAfter(server, { days: 31 });
    expect(await isErased(server, client)).toBe(false);
  });

  it.each(['resolved_client', 'resolved_provider'] as const)(
    'erases after %s',
    async (resolution) => {
      const { client } = await createPendingDeletion();
      await runJobsAfter(server, { days: 23 });
      await resolveAllDisputes(server, resolution);
      expect(await isErased(server, client)).toBe(true);
    },
  );

  it('erases after a resolution whose charge is declined', async () => {
    const { client } = await createPendingDeletion();
    await runJobsAfter(server, { days: 23 });
    server.paymentGateway.behavior = 'decline';
    await resolveAllDisputes(server, 'resolved_provider');
    expect(await isErased(server, client)).toBe(true);
  });

  it("escalates when a party's dispute is withdrawn after day 23", async () => {
    const { provider, needId } = await createPendingDeletion();
    const disputeId = await openDispute(provider, needId);
    await runJobsAfter(server, { days: 25 });

    await provider.post(`/disputes/${disputeId}/withdraw`).expect(200);
    await server.runDueJobs();

    expect(await listUnresolvedDisputes(server)).toMatchObject([{ needId, openedBy: null }]);
  });
});
