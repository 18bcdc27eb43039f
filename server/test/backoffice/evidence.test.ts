import { describe, expect, it } from 'vitest';
import { signInAgent } from '../support/agent-factories.js';
import { createMessages } from '../support/chat-factories.js';
import {
  createAwardedNeed,
  createQuotedNeed,
  createReviewedNeed,
  submitQuote,
} from '../support/need-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { createMessagedNeed, submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

async function getAsAgent(path: string) {
  return (await signInAgent(server)).get(path);
}

describe('photos', () => {
  async function createNeedWithPhoto() {
    const client = await createUser(server);
    const photoId = await uploadPhoto(client);
    const need = await createAwardedNeed(server, { client, need: { photos: [photoId] } });
    return { ...need, photoPath: `/photos/${photoId}` };
  }

  it('hides the photo of a need that is in no case', async () => {
    const { photoPath } = await createNeedWithPhoto();

    expect((await getAsAgent(photoPath)).status).toBe(404);
  });

  it('serves the photo of a disputed need', async () => {
    const { client, needId, photoPath } = await createNeedWithPhoto();
    await openDispute(client, needId);

    expect((await getAsAgent(photoPath)).type).toBe('image/jpeg');
  });

  it('serves the photo of a reported need', async () => {
    const { provider, needId, photoPath } = await createNeedWithPhoto();
    await submitReport(provider, 'need', needId);

    expect((await getAsAgent(photoPath)).type).toBe('image/jpeg');
  });

  it("serves a dispute's photo", async () => {
    const { client, needId } = await createAwardedNeed(server);
    const photoId = await uploadPhoto(client);
    await openDispute(client, needId, { photos: [photoId] });

    expect((await getAsAgent(`/photos/${photoId}`)).type).toBe('image/jpeg');
  });
});

describe("a dispute's chat", () => {
  it('leaves out the threads of other providers', async () => {
    const { client, provider, needId, quoteId, amountCents } = await createQuotedNeed(server);
    const otherProvider = await createVerifiedProvider(server);
    await submitQuote(server, otherProvider, needId);
    await createMessages(server, { needId, providerId: otherProvider.id }, client, ['other']);
    await createMessages(server, { needId, providerId: provider.id }, provider, ['awarded']);
    await client.post(`/needs/${needId}/accept`, { quoteId, expectedAmountCents: amountCents });

    const response = await getAsAgent(`/disputes/${await openDispute(client, needId)}/messages`);

    expect(response.body.items).toMatchObject([{ body: 'awarded', senderRole: 'provider' }]);
  });

  it('pages back to earlier messages', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    await createMessages(server, { needId, providerId: provider.id }, client, ['1', '2', '3']);
    const path = `/disputes/${await openDispute(client, needId)}/messages`;
    const { nextCursor } = (await getAsAgent(`${path}?limit=2`)).body;

    const response = await getAsAgent(`${path}?cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([{ body: '1' }]);
  });
});

describe('a report', () => {
  it('shows the reported message', async () => {
    const { client, messageId } = await createMessagedNeed(server);

    const response = await getAsAgent(
      `/reports/${await submitReport(client, 'message', messageId)}`,
    );

    expect(response.body.content.text).toBe('Πλήρωσέ με μετρητά από πριν.');
  });

  it('shows the reported review', async () => {
    const { provider, reviewId } = await createReviewedNeed(server, {
      stars: 1,
      text: 'Απατεώνας.',
    });

    const response = await getAsAgent(
      `/reports/${await submitReport(provider, 'review', reviewId)}`,
    );

    expect(response.body.content).toMatchObject({ stars: 1, text: 'Απατεώνας.' });
  });

  it('shows the reported profile', async () => {
    const { client, provider } = await createQuotedNeed(server);

    const response = await getAsAgent(
      `/reports/${await submitReport(client, 'profile', provider.id)}`,
    );

    expect(response.body.content.title).toBe('Νίκος Παππάς');
  });

  it('reveals no phone number or address', async () => {
    const { provider, needId } = await createQuotedNeed(server);

    const response = await getAsAgent(`/reports/${await submitReport(provider, 'need', needId)}`);

    expect(response.status).toBe(200);
    expect(response.text).not.toMatch(/\+3069|Δαιδάλου/);
  });
});
