import { describe, expect, it } from 'vitest';
import {
  dismissReport,
  hideReportedContent,
  suspendReportedAuthor,
} from '../../src/modules/reports/decisions.js';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  createReviewedNeed,
  getNeedStatus,
  needInput,
} from '../support/need-factories.js';
import { listNotificationNotes } from '../support/notification-factories.js';
import { getQuoteStatus } from '../support/quote-factories.js';
import { createMessagedNeed, submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { listRefusalCodes, runAsAgent } from '../support/trust-factories.js';
import { createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();
const reason = 'Παραβιάζει τους όρους χρήσης.';

function decideReport(decision: typeof hideReportedContent, reportId: string, agent?: TestUser) {
  return runAsAgent(
    server,
    (unitOfWork, agentId) => decision(unitOfWork, agentId, reportId, reason),
    agent,
  );
}

async function createReportedNeed() {
  const scenario = await createQuotedNeed(server);
  return { ...scenario, reportId: await submitReport(scenario.provider, 'need', scenario.needId) };
}

async function listReportStatuses() {
  const query = server.database.selectFrom('reports').select('status').orderBy('status');
  return (await query.execute()).map((report) => report.status);
}

describe('any report decision', () => {
  it('lets one of two agents decide', async () => {
    const { reportId } = await createReportedNeed();

    const codes = await listRefusalCodes(
      decideReport(dismissReport, reportId),
      decideReport(hideReportedContent, reportId),
    );

    expect(codes).toEqual(['case_already_decided']);
  });

  it.each(['client', 'provider'] as const)('refuses an agent who is the %s', async (party) => {
    const scenario = await createReportedNeed();

    const decision = decideReport(dismissReport, scenario.reportId, scenario[party]);

    expect(await listRefusalCodes(decision)).toEqual(['agent_is_party']);
  });

  it('refuses an agent whose own report of the content it would close', async () => {
    const { provider, needId } = await createReportedNeed();
    const otherReportId = await submitReport(await createVerifiedProvider(server), 'need', needId);

    const decision = decideReport(hideReportedContent, otherReportId, provider);

    expect(await listRefusalCodes(decision)).toEqual(['agent_is_party']);
  });

  it('refuses an agent who received the reported review', async () => {
    const { provider, reviewId } = await createReviewedNeed(server);
    const { client: reporter } = await createQuotedNeed(server, { provider });
    const reportId = await submitReport(reporter, 'review', reviewId);

    const decision = decideReport(hideReportedContent, reportId, provider);

    expect(await listRefusalCodes(decision)).toEqual(['agent_is_party']);
  });
});

describe('dismissReport', () => {
  it('leaves the content as it is', async () => {
    const { needId, reportId } = await createReportedNeed();

    await decideReport(dismissReport, reportId);

    expect(await getNeedStatus(server, needId)).toBe('open');
  });

  it('leaves other reports of the content open', async () => {
    const { needId, reportId } = await createReportedNeed();
    await submitReport(await createVerifiedProvider(server), 'need', needId);

    await decideReport(dismissReport, reportId);

    expect(await listReportStatuses()).toEqual(['open', 'dismissed']);
  });
});

describe('hideReportedContent', () => {
  it('cancels an open need, whose quotes are lost', async () => {
    const { needId, quoteId, reportId } = await createReportedNeed();

    await decideReport(hideReportedContent, reportId);

    expect(await getNeedStatus(server, needId)).toBe('cancelled');
    expect(await getQuoteStatus(server, quoteId)).toBe('lost');
  });

  it('hides the text of an awarded need, which continues', async () => {
    const { provider, needId } = await createAwardedNeed(server);

    await decideReport(hideReportedContent, await submitReport(provider, 'need', needId));

    const { body } = await provider.get(`/needs/${needId}`);
    expect(body).toMatchObject({ status: 'awarded', description: '' });
  });

  it('gives the author the reason', async () => {
    const { client, reportId } = await createReportedNeed();

    await decideReport(hideReportedContent, reportId);

    expect(await listNotificationNotes(server, client)).toEqual([
      { kind: 'content_hidden', note: reason },
    ]);
  });

  it('decides every open report of the content', async () => {
    const { needId, reportId } = await createReportedNeed();
    await submitReport(await createVerifiedProvider(server), 'need', needId);

    await decideReport(hideReportedContent, reportId);

    expect(await listReportStatuses()).toEqual(['content_hidden', 'content_hidden']);
  });

  it('removes a review from the rating', async () => {
    const { provider, reviewId } = await createReviewedNeed(server);

    await decideReport(hideReportedContent, await submitReport(provider, 'review', reviewId));

    expect((await provider.get('/me/provider-profile')).body).toMatchObject({ ratingCount: 0 });
  });

  it("clears a profile's bio", async () => {
    const { client, provider } = await createQuotedNeed(server);

    await decideReport(hideReportedContent, await submitReport(client, 'profile', provider.id));

    expect((await provider.get('/me/provider-profile')).body).toMatchObject({ bio: '' });
  });

  it("removes a message's text from the thread", async () => {
    const { client, provider, needId, messageId } = await createMessagedNeed(server);

    await decideReport(hideReportedContent, await submitReport(client, 'message', messageId));

    const path = `/needs/${needId}/threads/${provider.id}/messages`;
    expect((await client.get(path).expect(200)).text).not.toContain('μετρητά');
  });
});

describe('suspendReportedAuthor', () => {
  it('stops the author from posting', async () => {
    const { client, reportId } = await createReportedNeed();

    await decideReport(suspendReportedAuthor, reportId);

    expect((await client.post('/needs', needInput)).body.code).toBe('account_suspended');
  });

  it('gives the author the reason', async () => {
    const { client, reportId } = await createReportedNeed();

    await decideReport(suspendReportedAuthor, reportId);

    expect(await listNotificationNotes(server, client)).toEqual([
      { kind: 'account_suspended', note: reason },
    ]);
  });

  it("cancels the author's other open needs", async () => {
    const { client, reportId } = await createReportedNeed();
    const { needId } = await createOpenNeed(server, { client });

    await decideReport(suspendReportedAuthor, reportId);

    expect(await getNeedStatus(server, needId)).toBe('cancelled');
  });

  it("withdraws the author's active quotes", async () => {
    const { client, provider, quoteId } = await createQuotedNeed(server);

    await decideReport(suspendReportedAuthor, await submitReport(client, 'profile', provider.id));

    expect(await getQuoteStatus(server, quoteId)).toBe('withdrawn');
  });

  it('lets the author finish an awarded need', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    await decideReport(suspendReportedAuthor, await submitReport(client, 'profile', provider.id));

    await provider.post(`/needs/${needId}/mark-done`).expect(200);
  });
});
