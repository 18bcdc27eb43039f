import { describe, expect, it } from 'vitest';
import { requestDeletion } from '../support/account-factories.js';
import { createAwardedNeed, createQuotedNeed, needInput } from '../support/need-factories.js';
import { createMessagedNeed, submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';
import { createVerificationCase, listIds, signInAgent } from '../support/agent-factories.js';

const server = useTestServer();

async function createQueue() {
  const first = await createVerificationCase(server, { displayName: 'Anna Karali' });
  const second = await createVerificationCase(server);
  const third = await createVerificationCase(server);
  return { first, second, third, agent: await signInAgent(server) };
}

async function createDispute(fields?: object) {
  server.clock.advanceTime({ minutes: 1 });
  const { client, needId } = await createAwardedNeed(server);
  return openDispute(client, needId, fields);
}

it('lists waiting cases oldest first', async () => {
  const { first, second, third, agent } = await createQueue();

  expect(await listIds(agent, '/verifications')).toEqual([first.id, second.id, third.id]);
});

it('lists decided cases newest first', async () => {
  const { first, second, agent } = await createQueue();
  await agent.decide(first.path, 'approve_verification');
  await agent.decide(second.path, 'approve_verification');

  expect(await listIds(agent, '/verifications?status=approved')).toEqual([second.id, first.id]);
});

it('skips no case when an earlier page is decided meanwhile', async () => {
  const { first, third, agent } = await createQueue();
  const { nextCursor } = (await agent.get('/verifications?limit=2')).body;

  await agent.decide(first.path, 'approve_verification');

  expect(await listIds(agent, `/verifications?cursor=${nextCursor}`)).toEqual([third.id]);
});

it('finds a verification by part of the name', async () => {
  const { first, agent } = await createQueue();

  expect(await listIds(agent, '/verifications?search=karal')).toEqual([first.id]);
});

it.each(['ΠΑΠΠΑΣ', 'νικος παππας', '698 765 4321'])(
  'finds a verification by "%s"',
  async (search) => {
    const { id } = await createVerificationCase(server);

    const path = `/verifications?${new URLSearchParams({ search })}`;

    expect(await listIds(await signInAgent(server), path)).toEqual([id]);
  },
);

it('counts the waiting cases of each queue', async () => {
  const { first, agent } = await createQueue();
  await agent.decide(first.path, 'approve_verification');
  await createDispute();

  await agent.get('/counts').expect(200, { verification: 2, dispute: 1, report: 0 });
});

it('keeps a dispute in review among the unresolved ones', async () => {
  const disputeIds = [await createDispute(), await createDispute()];
  const agent = await signInAgent(server);

  await agent.decide(`/disputes/${disputeIds[0]}`, 'review_dispute').expect(204);

  expect(await listIds(agent, '/disputes')).toEqual(disputeIds);
});

it('filters disputes by reason', async () => {
  await createDispute({ reason: 'quality' });
  const disputeId = await createDispute({ reason: 'price' });

  expect(await listIds(await signInAgent(server), '/disputes?reason=price')).toEqual([disputeId]);
});

it('filters reports by target type', async () => {
  const { client, provider, needId } = await createQuotedNeed(server);
  await submitReport(client, 'profile', provider.id);
  const reportId = await submitReport(provider, 'need', needId);

  expect(await listIds(await signInAgent(server), '/reports?targetType=need')).toEqual([reportId]);
});

describe("a report's excerpt", () => {
  async function getExcerpt() {
    const { body } = await (await signInAgent(server)).get('/reports');
    return body.items[0].excerpt;
  }

  async function reportNeed(fields: object) {
    const author = await createUser(server);
    const { body } = await author.post('/needs', { ...needInput, ...fields }).expect(201);
    await submitReport(await createVerifiedProvider(server), 'need', body.id);
    return author;
  }

  it("is a message's text", async () => {
    const { client, messageId } = await createMessagedNeed(server);
    await submitReport(client, 'message', messageId);

    expect(await getExcerpt()).toBe('Πλήρωσέ με μετρητά από πριν.');
  });

  it("is the first 160 code points of a need's title and description", async () => {
    await reportNeed({ title: 'Εύκολα χρήματα', description: '💶'.repeat(200) });

    expect(await getExcerpt()).toBe(`Εύκολα χρήματα · ${'💶'.repeat(143)}`);
  });

  it('is empty once the author is erased', async () => {
    await requestDeletion(await reportNeed({})).expect(200);

    expect(await getExcerpt()).toBe('');
  });
});

describe('nextCaseId', () => {
  it('skips a case that has been decided', async () => {
    const { first, second, third, agent } = await createQueue();
    await agent.decide(second.path, 'approve_verification');

    expect((await agent.get(first.path)).body.nextCaseId).toBe(third.id);
  });

  it('is the first case after the last', async () => {
    const { first, third, agent } = await createQueue();

    expect((await agent.get(third.path)).body.nextCaseId).toBe(first.id);
  });

  it('is null when no other case matches the filter', async () => {
    const { first, agent } = await createQueue();

    expect((await agent.get(`${first.path}?search=Anna`)).body.nextCaseId).toBeNull();
  });
});
