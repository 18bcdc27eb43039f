import { describe, expect, it } from 'vitest';
import { deleteExpiredData } from '../../src/modules/system/service.js';
import { requestDeletion } from '../support/account-factories.js';
import { signInAgent } from '../support/agent-factories.js';
import {
  createCompletedNeed,
  createOpenNeed,
  createQuotedNeed,
  createReviewedNeed,
  needInput,
  postNeed,
} from '../support/need-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

async function getReportedContent(reportId: string) {
  const agent = await signInAgent(server);
  return (await agent.get(`/reports/${reportId}`).expect(200)).body.content;
}

describe("a report's copy of the content", () => {
  it("keeps a need's text after an edit", async () => {
    const { client, needId } = await createOpenNeed(server);
    const reportId = await submitReport(await createVerifiedProvider(server), 'need', needId);

    await client.put(`/needs/${needId}`, { ...needInput, title: 'Άλλος τίτλος' }).expect(200);

    expect(await getReportedContent(reportId)).toMatchObject({ title: needInput.title });
  });

  it("keeps a need's photo after its removal and the clean-up job", async () => {
    const client = await createUser(server);
    const photoId = await uploadPhoto(client);
    const needId = await postNeed(client, { photos: [photoId] });
    await submitReport(await createVerifiedProvider(server), 'need', needId);

    await client.put(`/needs/${needId}`, { ...needInput, photos: [] }).expect(200);
    server.clock.advanceTime({ days: 8 });
    await deleteExpiredData(server.dependencies);

    const agent = await signInAgent(server);
    expect((await agent.get(`/photos/${photoId}`)).type).toBe('image/jpeg');
  });

  it('keeps a review after an edit', async () => {
    const { client, provider, reviewId } = await createReviewedNeed(server, {
      stars: 1,
      text: 'Απατεώνας.',
    });
    const reportId = await submitReport(provider, 'review', reviewId);

    await client.put(`/reviews/${reviewId}`, { stars: 3, text: 'Μέτρια.' }).expect(200);

    expect(await getReportedContent(reportId)).toMatchObject({ stars: 1, text: 'Απατεώνας.' });
  });

  it('keeps a bio after support has hidden it', async () => {
    const provider = await createVerifiedProvider(server, { bio: 'Μόνο μετρητά.' });
    const { client } = await createQuotedNeed(server, { provider });
    const reportId = await submitReport(client, 'profile', provider.id);

    await (await signInAgent(server)).decide(`/reports/${reportId}`, 'hide_content').expect(204);

    expect(await getReportedContent(reportId)).toMatchObject({ text: 'Μόνο μετρητά.' });
  });

  it('is erased with the author of a review that was already anonymous', async () => {
    const { client, provider, reviewId } = await createReviewedNeed(server);
    const { needId } = await createCompletedNeed(server, { client });
    await requestDeletion(client).expect(200);
    const reportId = await submitReport(provider, 'review', reviewId);

    await client.post(`/needs/${needId}/payments`).expect(201);
    await server.runDueJobs();

    expect(await getReportedContent(reportId)).toMatchObject({ text: '' });
  });
});
