import type { Updateable } from 'kysely';
import { describe, expect, it } from 'vitest';
import type { Needs } from '../../src/database/generated/schema.js';
import type { NeedDetail } from '../../src/modules/needs/schemas.js';
import {
  createAwardedNeed,
  createOpenNeed,
  createPaidNeed,
  createQuotedNeed,
  needInput,
  postNeed,
} from '../support/need-factories.js';
import { createCompetingQuote } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function getNeed(user: TestUser, needId: string): Promise<NeedDetail> {
  return (await user.get(`/needs/${needId}`).expect(200)).body;
}

async function updateNeed(needId: string, changes: Updateable<Needs>) {
  await server.database.updateTable('needs').set(changes).where('id', '=', needId).execute();
}

describe('GET /needs/{id} for the client', () => {
  it('lists boosted quotes first, then by price, and labels the cheapest', async () => {
    const { client, needId } = await createQuotedNeed(server, { amountCents: 28_000 });
    await createCompetingQuote(server, needId, 21_000);
    const { quoteId: boostedQuoteId } = await createCompetingQuote(server, needId, 24_500);
    await server.database
      .updateTable('quotes')
      .set({ boosted: true })
      .where('id', '=', boostedQuoteId)
      .execute();

    expect((await getNeed(client, needId)).quotes).toMatchObject([
      { amountCents: 24_500, boosted: true, isCheapest: false },
      { amountCents: 21_000, boosted: false, isCheapest: true },
      { amountCents: 28_000, boosted: false, isCheapest: false },
    ]);
  });

  it('omits withdrawn quotes', async () => {
    const { client, provider, needId, quoteId } = await createQuotedNeed(server);

    await provider.post(`/quotes/${quoteId}/withdraw`);

    expect((await getNeed(client, needId)).quotes).toEqual([]);
  });

  it("withholds a provider's phone before the award", async () => {
    const { client, needId } = await createQuotedNeed(server);

    expect(JSON.stringify(await getNeed(client, needId))).not.toContain('+306987654321');
  });

  it("gives the provider's phone from the award on", async () => {
    const { client, needId } = await createAwardedNeed(server);

    expect((await getNeed(client, needId)).awardedProvider?.phone).toBe('+306987654321');
  });

  it("opens after the provider's account is erased", async () => {
    const { client, provider, needId } = await createPaidNeed(server);
    await provider.post('/me/deletion-request');
    await server.runDueJobs();

    const { awardedProvider } = await getNeed(client, needId);

    expect(awardedProvider).toMatchObject({ displayName: null, phone: null });
  });

  it('gives the reason why support hid the need', async () => {
    const { client, needId } = await createOpenNeed(server);

    await updateNeed(needId, { hiddenReason: 'Advertising' });

    expect((await getNeed(client, needId)).hiddenReason).toBe('Advertising');
  });

  it('answers 400 for an id that is not a UUID', async () => {
    const client = await createUser(server);

    await client.get('/needs/42').expect(400);
  });
});

describe('GET /needs/{id} for a provider', () => {
  it('gives only the rounded point before the award', async () => {
    const { provider, needId } = await createQuotedNeed(server);

    expect(await getNeed(provider, needId)).toMatchObject({
      lat: 35.34,
      lng: 25.14,
      addressText: null,
    });
  });

  it("gives the awarded provider the exact address and the client's contact", async () => {
    const { provider, needId } = await createAwardedNeed(server);
    const { lat, lng, addressText } = needInput;

    expect(await getNeed(provider, needId)).toMatchObject({
      lat,
      lng,
      addressText,
      client: { displayName: 'Ελένη Μαρκάκη', phone: '+306912345678' },
    });
  });

  it("gives the client's record", async () => {
    const { client, provider, needId: paidNeedId } = await createPaidNeed(server);
    await provider.post(`/needs/${paidNeedId}/reviews`, { stars: 4, text: '' }).expect(201);
    await client.post(`/needs/${await postNeed(client)}/cancel`).expect(200);

    const need = await getNeed(provider, await postNeed(client));

    expect(need.client).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      paidCount: 1,
      awardedPercent: 50,
    });
  });

  it('gives no award share for a client without a closed need', async () => {
    const { provider, needId } = await createQuotedNeed(server);

    expect((await getNeed(provider, needId)).client.awardedPercent).toBeNull();
  });

  it.each([
    ['verified', ['quote']],
    ['pending', []],
  ] as const)('offers a provider who is %s %j', async (verification, expectedActions) => {
    const { needId } = await createOpenNeed(server);
    const provider = await createVerifiedProvider(server, { verification });

    expect((await getNeed(provider, needId)).allowedActions).toEqual(expectedActions);
  });

  it('answers 404 to a user who is not a provider', async () => {
    const { needId } = await createOpenNeed(server);
    const stranger = await createUser(server);

    await stranger.get(`/needs/${needId}`).expect(404);
  });

  it('answers 404 for a closed need that the provider did not quote', async () => {
    const { needId } = await createAwardedNeed(server);
    const provider = await createVerifiedProvider(server);

    await provider.get(`/needs/${needId}`).expect(404);
  });

  it('answers 404 for an open need after a block', async () => {
    const { client, provider, needId } = await createQuotedNeed(server);

    await client.put(`/me/blocks/${provider.id}`);

    await provider.get(`/needs/${needId}`).expect(404);
  });

  it('still shows an awarded need after a block', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    await client.put(`/me/blocks/${provider.id}`);

    await provider.get(`/needs/${needId}`).expect(200);
  });

  it('answers 404 for a hidden open need', async () => {
    const { provider, needId } = await createQuotedNeed(server);

    await updateNeed(needId, { hiddenReason: 'Advertising' });

    await provider.get(`/needs/${needId}`).expect(404);
  });

  it('blanks the text of a hidden awarded need', async () => {
    const { provider, needId } = await createAwardedNeed(server);

    await updateNeed(needId, { hiddenReason: 'Advertising' });

    expect(await getNeed(provider, needId)).toMatchObject({
      title: '',
      description: '',
      hiddenReason: null,
    });
  });
});
