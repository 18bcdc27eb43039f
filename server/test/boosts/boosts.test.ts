import { describe, expect, it } from 'vitest';
import { createAwardedNeed, createQuotedNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();
const VALID_PROOF = 'fake-store:boost:transaction-1';

interface Scenario {
  provider: TestUser;
  quoteId: string;
}

function startBoost({ provider, quoteId }: Scenario) {
  return provider.post(`/quotes/${quoteId}/boost`);
}

function confirmBoost({ provider, quoteId }: Scenario, proof = VALID_PROOF) {
  return provider.post(`/quotes/${quoteId}/boost/confirm`, { proof });
}

async function createPendingBoost(provider?: TestUser) {
  const scenario = await createQuotedNeed(server, { provider });
  await startBoost(scenario).expect(201);
  return scenario;
}

async function listBoostedQuoteIds() {
  const quotes = await server.database
    .selectFrom('quotes')
    .select('id')
    .where('boosted', '=', true)
    .execute();
  return quotes.map((quote) => quote.id);
}

async function listPurchaseStatuses() {
  const purchases = await server.database.selectFrom('purchases').select('status').execute();
  return purchases.map((purchase) => purchase.status);
}

async function getCreditCount(provider: TestUser) {
  return (await provider.get('/me/boost-offer')).body.creditCount;
}

describe('starting a boost', () => {
  it('creates a pending purchase of 2.99 EUR', async () => {
    const response = await startBoost(await createQuotedNeed(server));

    expect(response.body).toMatchObject({ product: 'boost', amountCents: 299, status: 'pending' });
  });

  it('does not boost the quote', async () => {
    await createPendingBoost();

    expect(await listBoostedQuoteIds()).toEqual([]);
  });

  it('reuses the pending purchase', async () => {
    await startBoost(await createPendingBoost());

    expect(await listPurchaseStatuses()).toEqual(['pending']);
  });

  it('refuses a quote that is not active', async () => {
    const response = await startBoost(await createAwardedNeed(server));

    expect(response.body.code).toBe('quote_not_active');
  });

  it("refuses a quote past its need's deadline, before the expiry job has run", async () => {
    const scenario = await createQuotedNeed(server);
    server.clock.advanceTime({ days: 4 });

    expect((await startBoost(scenario)).body.code).toBe('quote_not_active');
  });

  it('refuses a boosted quote', async () => {
    const scenario = await createPendingBoost();
    await confirmBoost(scenario);

    expect((await startBoost(scenario)).body.code).toBe('already_boosted');
  });

  it("answers 404 for another user's quote", async () => {
    const { client, quoteId } = await createQuotedNeed(server);

    await startBoost({ provider: client, quoteId }).expect(404);
  });
});

describe('confirming a boost', () => {
  it('boosts the quote for a verified proof', async () => {
    const scenario = await createPendingBoost();

    await confirmBoost(scenario).expect(200);

    expect(await listBoostedQuoteIds()).toEqual([scenario.quoteId]);
  });

  it('keeps the boost when the quote is edited', async () => {
    const scenario = await createPendingBoost();
    await confirmBoost(scenario);

    await scenario.provider
      .patch(`/quotes/${scenario.quoteId}`, { amountCents: 20_000 })
      .expect(200);

    expect(await listBoostedQuoteIds()).toEqual([scenario.quoteId]);
  });

  it.each([
    ['a forged proof', 'forged:boost:transaction-1'],
    ['the proof of another product', 'fake-store:other:transaction-1'],
  ])('leaves boosted false for %s', async (_description, proof) => {
    await confirmBoost(await createPendingBoost(), proof).expect(422);

    expect(await listBoostedQuoteIds()).toEqual([]);
  });

  it('leaves boosted false for a proof replayed on another quote', async () => {
    const firstScenario = await createPendingBoost();
    await confirmBoost(firstScenario);

    await confirmBoost(await createPendingBoost(firstScenario.provider)).expect(422);

    expect(await listBoostedQuoteIds()).toEqual([firstScenario.quoteId]);
  });

  it('boosts one quote when two providers send one proof simultaneously', async () => {
    const scenarios = [await createPendingBoost(), await createPendingBoost()];

    await Promise.all(scenarios.map((scenario) => confirmBoost(scenario)));

    expect(await listBoostedQuoteIds()).toHaveLength(1);
  });

  it('counts a proof once when it is sent again after a lost response', async () => {
    const scenario = await createPendingBoost();
    await confirmBoost(scenario);

    await confirmBoost(scenario).expect(200);

    expect(await listPurchaseStatuses()).toEqual(['succeeded']);
  });
});

describe('cancelling a boost', () => {
  it('marks the purchase failed', async () => {
    const { provider, quoteId } = await createPendingBoost();

    await provider.post(`/quotes/${quoteId}/boost/cancel`).expect(204);

    expect(await listPurchaseStatuses()).toEqual(['failed']);
  });

  it('still honours a payment that the store completes later', async () => {
    const scenario = await createPendingBoost();
    await scenario.provider.post(`/quotes/${scenario.quoteId}/boost/cancel`);

    await confirmBoost(scenario);

    expect(await listBoostedQuoteIds()).toEqual([scenario.quoteId]);
  });
});

describe('a purchase that completes after its quote stopped being active', () => {
  async function createProviderWithCredit() {
    const scenario = await createPendingBoost();
    await scenario.client.post(`/needs/${scenario.needId}/cancel`).expect(200);
    await confirmBoost(scenario).expect(200);
    return scenario.provider;
  }

  it('is kept as a credit', async () => {
    const provider = await createProviderWithCredit();

    expect(await getCreditCount(provider)).toBe(1);
  });

  it("pays for the provider's next boost", async () => {
    const { quoteId } = await createPendingBoost(await createProviderWithCredit());

    expect(await listBoostedQuoteIds()).toEqual([quoteId]);
  });

  it('pays for only one of two simultaneous boosts', async () => {
    const provider = await createProviderWithCredit();
    const scenarios = [
      await createQuotedNeed(server, { provider }),
      await createQuotedNeed(server, { provider }),
    ];

    await Promise.all(scenarios.map(startBoost));

    expect(await listBoostedQuoteIds()).toHaveLength(1);
  });
});
