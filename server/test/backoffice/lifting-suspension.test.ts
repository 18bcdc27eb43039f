import { describe, expect, it } from 'vitest';
import { suspendReportedAuthor } from '../../src/modules/reports/decisions.js';
import { requestDeletion } from '../support/account-factories.js';
import { listAuditActions, listIds, signInAgent } from '../support/agent-factories.js';
import { runDuringTransaction } from '../support/concurrency.js';
import { createOpenNeed, getNeedStatus, needInput } from '../support/need-factories.js';
import { submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

const liftDecision = { action: 'lift_suspension', reason: 'Η αναστολή έγινε κατά λάθος.' };

/** The reporter also has the agent role. */
async function createReport(author: TestUser) {
  const reporter = await createVerifiedProvider(server, {}, { isAgent: true });
  const { needId } = await createOpenNeed(server, { client: author });
  const id = await submitReport(reporter, 'need', needId);
  return { reporter, needId, id, path: `/reports/${id}` };
}

async function createSuspension() {
  const author = await createUser(server);
  const [report, otherReport] = [await createReport(author), await createReport(author)];
  const agent = await signInAgent(server);
  await agent.decide(report.path, 'suspend_author').expect(204);
  return { ...report, otherReport, author, agent };
}

async function createLiftedSuspension() {
  const suspension = await createSuspension();
  await suspension.agent.post(`${suspension.path}/decisions`, liftDecision).expect(204);
  return suspension;
}

describe('a lifted suspension', () => {
  it('lets the user post again', async () => {
    const { author } = await createLiftedSuspension();

    await author.post('/needs', needInput).expect(201);
  });

  it('notifies the user with the reason', async () => {
    const { author } = await createLiftedSuspension();

    expect((await author.get('/me/notifications')).body.items).toContainEqual(
      expect.objectContaining({ kind: 'suspension_lifted', note: liftDecision.reason }),
    );
  });

  it('is in the audit log', async () => {
    const { agent } = await createLiftedSuspension();

    expect(await listAuditActions(agent)).toEqual(['lift_suspension', 'suspend_author']);
  });

  it('closes the report with both reasons', async () => {
    const { agent, path } = await createLiftedSuspension();

    expect((await agent.get(path)).body).toMatchObject({
      status: 'suspension_lifted',
      decisionReason: 'Ελέγξαμε τα στοιχεία της υπόθεσης.',
      liftReason: liftDecision.reason,
      allowedActions: [],
    });
  });

  it('leaves a cancelled need cancelled', async () => {
    const { needId } = await createLiftedSuspension();

    expect(await getNeedStatus(server, needId)).toBe('cancelled');
  });
});

describe('lift_suspension', () => {
  it('is offered on the report that suspended the author', async () => {
    const { agent, path } = await createSuspension();

    expect((await agent.get(path)).body.allowedActions).toEqual(['lift_suspension']);
  });

  it('is not offered once the author is erased', async () => {
    const { author, agent, path } = await createSuspension();
    await requestDeletion(author).expect(200);

    expect((await agent.get(path)).body.allowedActions).toEqual([]);
  });

  it('needs a reason', async () => {
    const { agent, path } = await createSuspension();

    await agent.post(`${path}/decisions`, { ...liftDecision, reason: ' ' }).expect(400);
  });

  it('is refused to an agent who is a party', async () => {
    const { reporter, path } = await createSuspension();
    const agent = await signInAgent(server, reporter);

    expect((await agent.decide(path, 'lift_suspension')).body.code).toBe('agent_is_party');
  });

  it('is refused to an agent who is a party to another report of the suspension', async () => {
    const { reporter, agent, otherReport } = await createSuspension();
    await agent.decide(otherReport.path, 'suspend_author').expect(204);
    const partialAgent = await signInAgent(server, reporter);

    const response = await partialAgent.decide(otherReport.path, 'lift_suspension');

    expect(response.body.code).toBe('agent_is_party');
  });

  it('is logged on each report that it closes', async () => {
    const { agent, path, otherReport } = await createSuspension();
    await agent.decide(otherReport.path, 'suspend_author').expect(204);

    await agent.decide(otherReport.path, 'lift_suspension').expect(204);

    expect((await agent.get(path)).body.decisions).toContainEqual(
      expect.objectContaining({ action: 'lift_suspension' }),
    );
  });

  it('leaves the suspension in force when sent on another report', async () => {
    const { author, agent, otherReport } = await createSuspension();

    await agent.decide(otherReport.path, 'lift_suspension').expect(409);

    expect((await author.post('/needs', needInput)).body.code).toBe('account_suspended');
  });

  it('takes one of two simultaneous decisions', async () => {
    const { agent, path } = await createSuspension();

    const responses = await Promise.all([
      agent.decide(path, 'lift_suspension'),
      agent.decide(path, 'lift_suspension'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('also closes a report that suspends the author at the same moment', async () => {
    const { agent, path, otherReport } = await createSuspension();

    await runDuringTransaction(
      server,
      (unitOfWork) => suspendReportedAuthor(unitOfWork, agent.id, otherReport.id, 'Απάτη.'),
      [() => agent.decide(path, 'lift_suspension').expect(204)],
    );

    expect(await listIds(agent, '/reports?status=author_suspended')).toEqual([]);
  });
});
