import type { Insertable } from 'kysely';
import { describe, expect, it } from 'vitest';
import { HERAKLION } from '../../dev/accounts.js';
import type { Needs } from '../../src/database/generated/schema.js';
import type { PriceGuide } from '../../src/modules/price-guide/schemas.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

function createAmounts(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index + 1) * 1000);
}

async function insertPaidNeeds(amountsCents: number[], columns: Partial<Insertable<Needs>> = {}) {
  const client = await createUser(server);
  const now = server.clock.getTime();
  const rows = amountsCents.map((awardedAmountCents): Insertable<Needs> => ({
    clientId: client.id,
    title: '',
    searchTitle: '',
    description: '',
    category: 'technical',
    roundedLat: 35.34,
    roundedLng: 25.14,
    townNameEl: 'Ηράκλειο',
    townNameEn: 'Heraklion',
    budgetCents: 500_000,
    status: 'paid',
    awardedAmountCents,
    deadline: now,
    createdAt: now,
    updatedAt: now,
    ...columns,
  }));
  await server.database.insertInto('needs').values(rows).execute();
}

async function getPriceGuide(user?: TestUser): Promise<PriceGuide> {
  const client = user ?? (await createUser(server));
  const query = { category: 'technical', ...HERAKLION };
  return (await client.get('/price-guide').query(query).expect(200)).body;
}

describe('the price range', () => {
  it('is the middle half of the accepted prices', async () => {
    await insertPaidNeeds(createAmounts(10));

    expect((await getPriceGuide()).range).toEqual({
      lowCents: 3000,
      highCents: 8000,
      paidCount: 10,
    });
  });

  it('is absent below ten paid needs', async () => {
    await insertPaidNeeds(createAmounts(9));

    expect((await getPriceGuide()).range).toBeNull();
  });

  it.each<[string, Partial<Insertable<Needs>>]>([
    ['another category', { category: 'home' }],
    ['a distant town', { roundedLat: 35.51, roundedLng: 24.02 }],
    ['unpaid needs', { status: 'completed' }],
  ])('ignores %s', async (_description, columns) => {
    await insertPaidNeeds(createAmounts(10), columns);

    expect((await getPriceGuide()).range).toBeNull();
  });

  it('includes a neighbouring town', async () => {
    await insertPaidNeeds(createAmounts(10), { roundedLat: 35.32, roundedLng: 25.31 });

    expect((await getPriceGuide()).range?.paidCount).toBe(10);
  });

  it('uses the newest hundred paid needs', async () => {
    await insertPaidNeeds(Array(100).fill(1000), { createdAt: new Date('2020-01-01') });
    await insertPaidNeeds(Array(100).fill(9000));

    expect((await getPriceGuide()).range).toEqual({
      lowCents: 9000,
      highCents: 9000,
      paidCount: 100,
    });
  });
});

describe('the provider coverage', () => {
  it('counts the verified providers who cover the point in the category', async () => {
    await createVerifiedProvider(server);
    await createVerifiedProvider(server, { verification: 'pending' });
    await createVerifiedProvider(server, { categories: ['home'] });
    await createVerifiedProvider(server, { baseLat: 37.98, baseLng: 23.73 });

    expect(await getPriceGuide()).toMatchObject({ providerCount: 1, hasMoreProviders: false });
  });

  it('does not count the client, who cannot quote on their own need', async () => {
    const provider = await createVerifiedProvider(server);

    expect((await getPriceGuide(provider)).providerCount).toBe(0);
  });

  it('stops counting at fifty', async () => {
    await Promise.all(Array.from({ length: 51 }, () => createVerifiedProvider(server)));

    expect(await getPriceGuide()).toMatchObject({ providerCount: 50, hasMoreProviders: true });
  });
});
