import { describe, expect, it } from 'vitest';
import { requestDeletion } from '../support/account-factories.js';
import {
  createVerificationCase,
  listAuditActions,
  signInAgent,
} from '../support/agent-factories.js';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  createReviewedNeed,
} from '../support/need-factories.js';
import { submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

// In each case `party` also has the agent role.
async function createVerification() {
  const { provider, path } = await createVerificationCase(server, { isAgent: true });
  return { party: provider, path };
}

async function createDispute() {
  const party = await createUser(server, { isAgent: true });
  const { needId } = await createAwardedNeed(server, { client: party });
  return { party, path: `/disputes/${await openDispute(party, needId)}` };
}

async function createReport() {
  const party = await createUser(server, { isAgent: true });
  const { needId } = await createOpenNeed(server, { client: party });
  const reportId = await submitReport(await createVerifiedProvider(server), 'need', needId);
  return { party, path: `/reports/${reportId}` };
}

it.each([
  ['approve_verification', 'approved', createVerification],
  ['reject_verification', 'rejected', createVerification],
  ['review_dispute', 'in_review', createDispute],
  ['resolve_for_client', 'resolved_client', createDispute],
  ['resolve_for_provider', 'resolved_provider', createDispute],
  ['dismiss_report', 'dismissed', createReport],
  ['hide_content', 'content_hidden', createReport],
  ['suspend_author', 'author_suspended', createReport],
])('records %s on a case that becomes %s', async (action, status, createCase) => {
  const { path } = await createCase();
  const agent = await signInAgent(server);

  await agent.decide(path, action).expect(204);

  expect((await agent.get(path)).body).toMatchObject({
    status,
    decisions: [{ action, agentId: agent.id, agentName: 'Δήμητρα Αλεξίου' }],
  });
});

it('offers to revoke an approved verification', async () => {
  const { path } = await createVerification();
  const agent = await signInAgent(server);

  await agent.decide(path, 'approve_verification');

  expect((await agent.get(path)).body.allowedActions).toEqual(['revoke_verification']);
});

it('refuses a rejection without a reason', async () => {
  const { path } = await createVerification();
  const agent = await signInAgent(server);

  await agent.post(`${path}/decisions`, { action: 'reject_verification', reason: ' ' }).expect(400);
});

it('does not tell an agent who reported their own content', async () => {
  const { party, path } = await createReport();
  const agent = await signInAgent(server, party);

  expect((await agent.get(path)).body.reporter).toBeNull();
});

describe.each([
  ['verification', createVerification, 'approve_verification', 'reject_verification'],
  ['dispute', createDispute, 'resolve_for_client', 'resolve_for_provider'],
  ['report', createReport, 'dismiss_report', 'hide_content'],
])('a %s', (_kind, createCase, action, opposingAction) => {
  it('takes one of two simultaneous decisions', async () => {
    const { path } = await createCase();
    const [agent, otherAgent] = [await signInAgent(server), await signInAgent(server)];

    const responses = await Promise.all([
      agent.decide(path, action),
      otherAgent.decide(path, opposingAction),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(await listAuditActions(agent)).toEqual([responses[0].ok ? action : opposingAction]);
  });

  it('refuses the decision of an agent who is a party', async () => {
    const { party, path } = await createCase();
    const agent = await signInAgent(server, party);

    expect((await agent.decide(path, action)).body.code).toBe('agent_is_party');
  });

  it('offers no action to an agent who is a party', async () => {
    const { party, path } = await createCase();
    const agent = await signInAgent(server, party);

    expect((await agent.get(path)).body).toMatchObject({ isOwnCase: true, allowedActions: [] });
  });
});

describe("a report's actions", () => {
  it('are empty for an agent who received the reported review', async () => {
    const provider = await createVerifiedProvider(server, {}, { isAgent: true });
    const { reviewId } = await createReviewedNeed(server, { provider });
    const { client: reporter } = await createQuotedNeed(server, { provider });
    const reportId = await submitReport(reporter, 'review', reviewId);

    const { body } = await (await signInAgent(server, provider)).get(`/reports/${reportId}`);

    expect(body.allowedActions).toEqual([]);
  });

  it('leave out suspension once the author is erased', async () => {
    const { client, provider, needId } = await createQuotedNeed(server);
    const reportId = await submitReport(provider, 'need', needId);
    await requestDeletion(client).expect(200);

    const { body } = await (await signInAgent(server)).get(`/reports/${reportId}`);

    expect(body.allowedActions).toEqual(['dismiss_report', 'hide_content']);
  });
});
