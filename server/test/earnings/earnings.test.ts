import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
} from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function getEarnings(provider: TestUser) {
  return (await provider.get('/me/earnings').expect(200)).body;
}

/** Fixes the clock in March 2030, and gives a new provider one payment of 210 EUR at `paidAt`. */
async function getEarningsWithPayment(paidAt: string) {
  server.clock.setTime(new Date('2030-03-15T12:00:00Z'));
  const { provider } = await createPaidNeed(server);
  await server.database.updateTable('payments').set({ settledAt: paidAt }).execute();
  return getEarnings(provider);
}

describe('GET /me/earnings', () => {
  it('has zeros and no win rate for a new provider', async () => {
    expect(await getEarnings(await createVerifiedProvider(server))).toMatchObject({
      paidThisMonthCents: 0,
      awaitingPaymentCents: 0,
      winRatePercent: null,
    });
  });

  it("sums the provider's own payments in full", async () => {
    const { provider } = await createPaidNeed(server, { amountCents: 21_000 });
    await createPaidNeed(server, { provider, amountCents: 1_050 });
    await createPaidNeed(server);

    expect(await getEarnings(provider)).toMatchObject({ paidThisMonthCents: 22_050 });
  });

  it.each([
    ['2030-02-28T22:30:00Z', 21_000],
    ['2030-02-28T21:30:00Z', 0],
  ])('starts the month at midnight in Athens: %s gives %i', async (paidAt, expectedCents) => {
    const { paidThisMonthCents } = await getEarningsWithPayment(paidAt);

    expect(paidThisMonthCents).toBe(expectedCents);
  });

  it('lists twelve months that end with the current one', async () => {
    const { months } = await getEarningsWithPayment('2029-03-31T21:30:00Z');

    expect(months).toHaveLength(12);
    expect([months[0], months[11]]).toEqual([
      { month: '2029-04-01', amountCents: 21_000, needCount: 1 },
      { month: '2030-03-01', amountCents: 0, needCount: 0 },
    ]);
  });

  it('counts only finished, unpaid work as awaiting payment', async () => {
    const { provider } = await createDoneNeed(server, { amountCents: 100 });
    await createCompletedNeed(server, { provider, amountCents: 200 });
    await createAwardedNeed(server, { provider, amountCents: 400 });
    await createPaidNeed(server, { provider, amountCents: 800 });

    expect(await getEarnings(provider)).toMatchObject({ awaitingPaymentCents: 300 });
  });

  it('computes the win rate over decided quotes', async () => {
    const { provider } = await createAwardedNeed(server);
    const lostNeed = await createQuotedNeed(server, { provider });
    await lostNeed.client.post(`/needs/${lostNeed.needId}/cancel`);
    await createQuotedNeed(server, { provider });

    expect(await getEarnings(provider)).toMatchObject({ winRatePercent: 50 });
  });
});

describe('GET /me/earnings/paid-needs', () => {
  it('pages from the latest payment', async () => {
    const { provider, needId: olderId } = await createPaidNeed(server);
    const { needId: newerId } = await createPaidNeed(server, { provider });
    const path = '/me/earnings/paid-needs?limit=1';

    const firstPage = (await provider.get(path)).body;
    const secondPage = (await provider.get(`${path}&cursor=${firstPage.nextCursor}`)).body;

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ id: newerId, amountCents: 21_000 }] },
      { items: [{ id: olderId }], nextCursor: null },
    ]);
  });

  it('leaves out unpaid needs', async () => {
    const { provider } = await createCompletedNeed(server);

    expect((await provider.get('/me/earnings/paid-needs')).body.items).toEqual([]);
  });
});

describe('GET /me/savings', () => {
  it('sums budget minus price over paid needs only', async () => {
    const { client } = await createPaidNeed(server, { amountCents: 21_000 });
    await createPaidNeed(server, { client, amountCents: 29_950 });
    await createAwardedNeed(server, { client, amountCents: 100 });

    await client.get('/me/savings').expect(200, { savedCents: 9_050, paidNeedCount: 2 });
  });

  it('is zero for a new client', async () => {
    const client = await createUser(server);

    await client.get('/me/savings').expect(200, { savedCents: 0, paidNeedCount: 0 });
  });
});
