import { describe, expect, it } from 'vitest';
import { createAwardedNeed, createQuotedNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

describe('PATCH /quotes/{id}', () => {
  it('changes only the given fields', async () => {
    const { provider, quoteId } = await createQuotedNeed(server);

    const { body } = await provider.patch(`/quotes/${quoteId}`, { message: 'Από Δευτέρα.' });

    expect(body).toMatchObject({ message: 'Από Δευτέρα.', amountCents: 21_000 });
  });

  it('keeps a boost', async () => {
    const { provider, quoteId } = await createQuotedNeed(server);
    await server.database.updateTable('quotes').set({ boosted: true }).execute();

    const { body } = await provider.patch(`/quotes/${quoteId}`, { amountCents: 19_000 });

    expect(body).toMatchObject({ amountCents: 19_000, boosted: true });
  });

  it.each([
    [{ amountCents: 30_001 }, 'quote_above_budget'],
    [{ startDate: '2020-01-01' }, 'date_in_past'],
  ])('rejects %o with %s', async (changes, expectedCode) => {
    const { provider, quoteId } = await createQuotedNeed(server);

    expect((await provider.patch(`/quotes/${quoteId}`, changes)).body.code).toBe(expectedCode);
  });

  it('rejects an edit after the award', async () => {
    const { provider, quoteId } = await createAwardedNeed(server);

    await provider.patch(`/quotes/${quoteId}`, { amountCents: 29_000 }).expect(409);
  });

  it('rejects an edit to a withdrawn quote', async () => {
    const { provider, quoteId } = await createQuotedNeed(server);
    await provider.post(`/quotes/${quoteId}/withdraw`);

    const { body } = await provider.patch(`/quotes/${quoteId}`, { amountCents: 100 });

    expect(body.code).toBe('quote_not_active');
  });

  it("answers 404 for another provider's quote", async () => {
    const { quoteId } = await createQuotedNeed(server);
    const otherProvider = await createVerifiedProvider(server);

    await otherProvider.patch(`/quotes/${quoteId}`, { amountCents: 100 }).expect(404);
  });
});

describe('POST /quotes/{id}/withdraw', () => {
  it("removes the quote from the client's list", async () => {
    const { client, provider, needId, quoteId } = await createQuotedNeed(server);

    await provider.post(`/quotes/${quoteId}/withdraw`).expect(200);

    expect((await client.get(`/needs/${needId}`)).body.quotes).toEqual([]);
  });

  it('rejects the withdrawal of an accepted quote', async () => {
    const { provider, quoteId } = await createAwardedNeed(server);

    await provider.post(`/quotes/${quoteId}/withdraw`).expect(409);
  });

  it('answers 404 to the client', async () => {
    const { client, quoteId } = await createQuotedNeed(server);

    await client.post(`/quotes/${quoteId}/withdraw`).expect(404);
  });

  it('lets one of a simultaneous withdrawal and acceptance succeed', async () => {
    const { client, provider, needId, quoteId, amountCents } = await createQuotedNeed(server);

    const responses = await Promise.all([
      provider.post(`/quotes/${quoteId}/withdraw`),
      client.post(`/needs/${needId}/accept`, { quoteId, expectedAmountCents: amountCents }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
