import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createDoneNeed,
  createOpenNeed,
  createPaidNeed,
  createQuotedNeed,
  submitQuote,
} from '../support/need-factories.js';
import { createCompetingQuote } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function listQuotes(provider: TestUser) {
  return (await provider.get('/me/quotes').expect(200)).body.items;
}

async function createQuoteInEveryGroup() {
  const provider = await createVerifiedProvider(server);
  const awarded = await createAwardedNeed(server, { provider });
  const done = await createDoneNeed(server, { provider });
  const active = await createQuotedNeed(server, { provider });
  const withdrawn = await createQuotedNeed(server, { provider });
  await provider.post(`/quotes/${withdrawn.quoteId}/withdraw`);
  return { provider, quoteIds: [awarded, done, active, withdrawn].map(({ quoteId }) => quoteId) };
}

describe('GET /me/quotes', () => {
  it('lists what waits for the provider first', async () => {
    const { provider } = await createQuoteInEveryGroup();

    expect(await listQuotes(provider)).toMatchObject([
      { group: 'action_required', status: 'accepted' },
      { group: 'in_progress', status: 'accepted' },
      { group: 'active', status: 'active' },
      { group: 'closed', status: 'withdrawn' },
    ]);
  });

  it('pages across the groups', async () => {
    const { provider, quoteIds } = await createQuoteInEveryGroup();

    const listedIds = [];
    let cursor;
    do {
      const query: object = { limit: 1, cursor };
      const { body } = await provider.get('/me/quotes').query(query).expect(200);
      listedIds.push(body.items[0].id);
      cursor = body.nextCursor;
    } while (cursor);

    expect(listedIds).toEqual(quoteIds);
  });

  it('asks for action on an outbid quote and gives its rank', async () => {
    const { provider, needId } = await createQuotedNeed(server, { amountCents: 24_500 });
    await createCompetingQuote(server, needId, 21_000);
    await createCompetingQuote(server, needId, 28_000);

    expect(await listQuotes(provider)).toMatchObject([
      { group: 'action_required', standing: { quoteCount: 3, lowestAmountCents: 21_000, rank: 2 } },
    ]);
  });

  it('gives equal amounts the same rank', async () => {
    const { needId } = await createQuotedNeed(server, { amountCents: 21_000 });
    const { provider } = await createCompetingQuote(server, needId, 21_000);

    expect(await listQuotes(provider)).toMatchObject([{ standing: { rank: 1 } }]);
  });

  it('gives a lost quote its rank and its difference from the accepted amount', async () => {
    const { client, needId, quoteId } = await createQuotedNeed(server, { amountCents: 21_000 });
    const { provider } = await createCompetingQuote(server, needId, 24_500);
    await client.post(`/needs/${needId}/accept`, { quoteId, expectedAmountCents: 21_000 });

    expect(await listQuotes(provider)).toMatchObject([
      { status: 'lost', standing: { rank: 2, differenceFromAcceptedCents: 3500 } },
    ]);
  });

  it('shows a quote as lost from the deadline on', async () => {
    const { provider } = await createQuotedNeed(server, { need: { deadlineDays: 1 } });
    server.clock.advanceTime({ hours: 26 });

    expect(await listQuotes(provider)).toMatchObject([
      { status: 'lost', group: 'closed', need: { status: 'expired' } },
    ]);
  });

  it('asks for a review of a paid need', async () => {
    const { provider } = await createPaidNeed(server);

    expect(await listQuotes(provider)).toMatchObject([{ group: 'action_required' }]);
  });

  it('closes a paid need once the provider has reviewed it', async () => {
    const { provider, needId } = await createPaidNeed(server);
    await provider.post(`/needs/${needId}/reviews`, { stars: 5, text: '' }).expect(201);

    expect(await listQuotes(provider)).toMatchObject([{ group: 'closed' }]);
  });

  it('leaves out a withdrawn quote that a new one replaced', async () => {
    const { provider, needId, quoteId } = await createQuotedNeed(server);
    await provider.post(`/quotes/${quoteId}/withdraw`);
    await submitQuote(server, provider, needId);

    expect(await listQuotes(provider)).toMatchObject([{ status: 'active' }]);
  });
});

describe('GET /me/quote-messages', () => {
  it('lists each distinct message once, newest first', async () => {
    const provider = await createVerifiedProvider(server);
    for (const message of ['Με υλικά.', 'Με εγγύηση.', '', 'Με υλικά.']) {
      const { needId } = await createOpenNeed(server);
      server.clock.advanceTime({ hours: 1 });
      await submitQuote(server, provider, needId, { message });
    }

    const { body } = await provider.get('/me/quote-messages');

    expect(body.messages).toEqual(['Με υλικά.', 'Με εγγύηση.']);
  });
});
