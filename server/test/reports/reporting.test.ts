import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOpenNeed, createQuotedNeed, createReviewedNeed } from '../support/need-factories.js';
import { createMessagedNeed, sendReport, submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

function listReports() {
  return server.database.selectFrom('reports').selectAll().execute();
}

describe('POST /reports', () => {
  it('reports the client of an open need', async () => {
    const { client, needId } = await createOpenNeed(server);

    await submitReport(await createVerifiedProvider(server), 'need', needId);

    expect(await listReports()).toMatchObject([{ authorId: client.id, status: 'open' }]);
  });

  it('reports the provider of a profile', async () => {
    const { client, provider } = await createQuotedNeed(server);

    await submitReport(client, 'profile', provider.id);

    expect(await listReports()).toMatchObject([{ authorId: provider.id }]);
  });

  it('reports the author of a review that the reporter received', async () => {
    const { client, provider, reviewId } = await createReviewedNeed(server);

    await submitReport(provider, 'review', reviewId);

    expect(await listReports()).toMatchObject([{ authorId: client.id }]);
  });

  it('accepts a review on a profile that the reporter can see', async () => {
    const { provider, reviewId } = await createReviewedNeed(server);
    const { client: otherClient } = await createQuotedNeed(server, { provider });

    await sendReport(otherClient, 'review', reviewId).expect(201);
  });

  it('reports the sender of a message', async () => {
    const { client, provider, messageId } = await createMessagedNeed(server);

    await submitReport(client, 'message', messageId);

    expect(await listReports()).toMatchObject([{ authorId: provider.id }]);
  });

  it('replaces the open report when the same content is reported again', async () => {
    const { client, provider } = await createQuotedNeed(server);
    await submitReport(client, 'profile', provider.id);

    await sendReport(client, 'profile', provider.id, { reason: 'fraud' }).expect(201);

    expect(await listReports()).toMatchObject([{ reason: 'fraud' }]);
  });

  it("refuses the reporter's own content", async () => {
    const { client, needId } = await createOpenNeed(server);

    await sendReport(client, 'need', needId).expect(403);
  });

  it.each([
    ['need', async () => (await createOpenNeed(server)).needId],
    ['profile', async () => (await createVerifiedProvider(server)).id],
    ['review', async () => (await createReviewedNeed(server)).reviewId],
    ['message', async () => (await createMessagedNeed(server)).messageId],
  ])('answers 404 for a %s that the reporter cannot see', async (targetType, createTarget) => {
    await sendReport(await createUser(server), targetType, await createTarget()).expect(404);
  });

  it('answers 404 for content that does not exist', async () => {
    await sendReport(await createUser(server), 'review', randomUUID()).expect(404);
  });
});
