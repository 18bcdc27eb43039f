import { describe, expect, it } from 'vitest';
import { createQuotedNeed, submitQuote } from '../support/need-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function createNeedWithPhoto() {
  const client = await createUser(server);
  const photoId = await uploadPhoto(client);
  const scenario = await createQuotedNeed(server, { client, need: { photos: [photoId] } });
  const { needId, quoteId, amountCents } = scenario;
  return {
    ...scenario,
    acceptQuote: () =>
      client.post(`/needs/${needId}/accept`, { quoteId, expectedAmountCents: amountCents }),
    getAccess: async (user: TestUser) => ({
      isListed: (await user.get(`/needs/${needId}`)).body.photos.includes(photoId),
      status: (await user.get(`/photos/${photoId}`)).status,
    }),
  };
}

const visible = { isListed: true, status: 200 };
const hidden = { isListed: false, status: 404 };

describe("a need's photo", () => {
  it('is visible to a verified provider while the need is open', async () => {
    const { getAccess } = await createNeedWithPhoto();

    expect(await getAccess(await createVerifiedProvider(server))).toEqual(visible);
  });

  it('is hidden from a provider who is not verified', async () => {
    const { getAccess } = await createNeedWithPhoto();
    const provider = await createVerifiedProvider(server, { verification: 'pending' });

    expect(await getAccess(provider)).toEqual(hidden);
  });

  it('stays visible to the awarded provider', async () => {
    const { provider, acceptQuote, getAccess } = await createNeedWithPhoto();

    await acceptQuote();

    expect(await getAccess(provider)).toEqual(visible);
  });

  it('is hidden from a provider who lost', async () => {
    const { needId, acceptQuote, getAccess } = await createNeedWithPhoto();
    const losingProvider = await createVerifiedProvider(server);
    await submitQuote(server, losingProvider, needId);

    await acceptQuote();

    expect(await getAccess(losingProvider)).toEqual(hidden);
  });

  it('is hidden from providers after the deadline', async () => {
    const { provider, getAccess } = await createNeedWithPhoto();

    server.clock.advanceTime({ days: 4 });

    expect(await getAccess(provider)).toEqual(hidden);
  });

  it('is hidden from a suspended provider', async () => {
    const { getAccess } = await createNeedWithPhoto();
    const provider = await createVerifiedProvider(server, {}, { suspensionReason: 'Απάτη.' });

    expect(await getAccess(provider)).toEqual({ isListed: false, status: 404 });
  });
});
