import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  needInput,
} from '../support/need-factories.js';
import { createCompetingQuote } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();
const ARCHANES = { lat: 35.2367, lng: 25.1597 };
const CHANIA = { lat: 35.5138, lng: 24.018 };
// 35 km from Heraklion: inside the bounding box of a 30 km radius, outside the circle.
const BOX_CORNER = { lat: 35.11, lng: 24.87 };

let provider: TestUser;

beforeEach(async () => {
  provider = await createVerifiedProvider(server, { categories: ['technical', 'home'] });
});

async function createNeed(need: object = {}) {
  server.clock.advanceTime({ minutes: 1 });
  return (await createOpenNeed(server, { need })).needId;
}

async function getBrowsePage(query: object = {}) {
  return (await provider.get('/needs').query(query).expect(200)).body;
}

async function listBrowsedIds(query: object = {}): Promise<string[]> {
  const { items, nextCursor } = await getBrowsePage(query);
  const ids = items.map(({ id }: { id: string }) => id);
  return nextCursor ? [...ids, ...(await listBrowsedIds({ ...query, cursor: nextCursor }))] : ids;
}

describe.each(['newest', 'nearest'])('GET /needs by %s', (sort) => {
  it("lists only the provider's categories", async () => {
    const needId = await createNeed({ category: 'home' });
    await createNeed({ category: 'education' });

    expect(await listBrowsedIds({ sort })).toEqual([needId]);
  });

  it('lists only needs within the radius', async () => {
    const needId = await createNeed(ARCHANES);
    await createNeed(BOX_CORNER);
    await createNeed(CHANIA);

    expect(await listBrowsedIds({ sort })).toEqual([needId]);
  });

  it('pages through needs that share a point', async () => {
    const needIds = [];
    for (let index = 0; index < 5; index++) needIds.push(await createNeed());

    expect((await listBrowsedIds({ sort, limit: 2 })).sort()).toEqual(needIds.sort());
  });

  it('pages through needs that were posted at the same time', async () => {
    const needIds = [];
    for (let index = 0; index < 5; index++) needIds.push(await createNeed());
    await server.database.updateTable('needs').set({ createdAt: server.clock.getTime() }).execute();

    expect((await listBrowsedIds({ sort, limit: 2 })).sort()).toEqual(needIds.sort());
  });

  it('gives the quote count, the lowest amount and the own rank', async () => {
    const { needId } = await createQuotedNeed(server, { provider, amountCents: 24_500 });
    await createCompetingQuote(server, needId, 21_000);

    expect((await getBrowsePage({ sort })).items).toMatchObject([
      { standing: { quoteCount: 2, lowestAmountCents: 21_000, rank: 2 } },
    ]);
  });

  it('rejects a malformed cursor', async () => {
    await provider.get('/needs').query({ sort, cursor: 'abc' }).expect(400);
  });
});

describe('GET /needs', () => {
  it('lists the newest first by default', async () => {
    const olderId = await createNeed();
    const newerId = await createNeed(ARCHANES);

    expect(await listBrowsedIds()).toEqual([newerId, olderId]);
  });

  it('lists the nearest first on request', async () => {
    const nearerId = await createNeed();
    const fartherId = await createNeed(ARCHANES);

    expect(await listBrowsedIds({ sort: 'nearest', limit: 1 })).toEqual([nearerId, fartherId]);
  });

  it('filters by category', async () => {
    const needId = await createNeed({ category: 'home' });
    await createNeed({ category: 'technical' });

    expect(await listBrowsedIds({ category: 'home' })).toEqual([needId]);
  });

  it('lists nothing for a category that the provider does not serve', async () => {
    await createNeed({ category: 'education' });

    expect(await listBrowsedIds({ category: 'education' })).toEqual([]);
  });

  it("searches around the device's point", async () => {
    await createNeed();
    const id = await createNeed(CHANIA);

    expect(await getBrowsePage(CHANIA)).toMatchObject({
      items: [{ id }],
      area: { source: 'device', regionName: 'Χανιά' },
    });
  });

  it('falls back to the saved base when the device is outside Greece', async () => {
    const { area } = await getBrowsePage({ lat: 51.5, lng: -0.12 });

    expect(area).toMatchObject({ source: 'base', regionName: 'Ηράκλειο', radiusKm: 30 });
  });

  it('gives the same times as the need itself', async () => {
    const id = await createNeed();
    const { deadline, createdAt } = (await provider.get(`/needs/${id}`).expect(200)).body;

    expect((await getBrowsePage()).items).toMatchObject([{ deadline, createdAt }]);
  });

  it.each([
    ['el', 'Ηράκλειο'],
    ['en', 'Heraklion'],
  ])("names the need's town in %s", async (locale, regionName) => {
    await createNeed();
    await provider.patch('/me', { locale }).expect(200);

    expect((await getBrowsePage()).items).toMatchObject([{ regionName }]);
  });

  it('gives a title with quotes, a backslash and an emoji unchanged', async () => {
    const title = 'Σωλήνας 1/2" \\ <b>{{name}}</b> 🔧';
    await createNeed({ title });

    expect((await getBrowsePage()).items).toMatchObject([{ title }]);
  });

  it('gives concurrent providers their own areas', async () => {
    const otherProvider = await createVerifiedProvider(server, { radiusKm: 100 });

    const pages = await Promise.all([provider, otherProvider].map((user) => user.get('/needs')));

    expect(pages.map(({ body }) => body.area.radiusKm)).toEqual([30, 100]);
  });

  it('gives the rounded point, not the exact one', async () => {
    await createNeed();

    const [need] = (await getBrowsePage()).items;

    expect(need.lat).not.toBe(needInput.lat);
    expect(need.lat).toBeCloseTo(needInput.lat, 1);
  });

  it("leaves out the provider's own needs", async () => {
    await createOpenNeed(server, { client: provider });

    expect(await listBrowsedIds()).toEqual([]);
  });

  it('leaves out the needs of a client who blocked the provider', async () => {
    const { client } = await createOpenNeed(server);
    await client.put(`/me/blocks/${provider.id}`);

    expect(await listBrowsedIds()).toEqual([]);
  });

  it('leaves out a hidden need', async () => {
    await createNeed();
    await server.database.updateTable('needs').set({ hiddenReason: 'Spam' }).execute();

    expect(await listBrowsedIds()).toEqual([]);
  });

  it('leaves out an awarded need', async () => {
    await createAwardedNeed(server);

    expect(await listBrowsedIds()).toEqual([]);
  });

  it('leaves out a need past its deadline before the expiry job has run', async () => {
    await createNeed({ deadlineDays: 1 });
    server.clock.advanceTime({ hours: 26 });

    expect(await listBrowsedIds()).toEqual([]);
  });

  it('requires a provider profile', async () => {
    const user = await createUser(server);

    expect((await user.get('/needs')).body.code).toBe('provider_profile_required');
  });
});

describe('GET /needs?search', () => {
  it.each([
    ['ΘΕΡΜΟΣΙΦΩΝΑΣ', 'Χαλασμένος θερμοσίφωνας'],
    ['θερμοσιφωνασ', 'Χαλασμένος θερμοσίφωνας'],
    ['thermosifonas', 'Χαλασμένος θερμοσίφωνας'],
    ['επισκευ', 'Επισκευή ψυγείου'],
    ['ψυγείου επισκευή', 'Επισκευή ψυγείου'],
    ['CAFE', 'Wiring for a café'],
    ['%', 'Υγρασία 90% στο υπόγειο'],
    ['_', 'Ρύθμιση wifi_router'],
    ['\\', 'Δίσκος C:\\ γεμάτος'],
    ["' <script> {{name}}", "{{name}} ' <script>"],
  ])('finds by %s only "%s"', async (search, title) => {
    const needId = await createNeed({ title });
    await createNeed({ title: 'Βάψιμο σαλονιού' });

    expect(await listBrowsedIds({ search })).toEqual([needId]);
  });

  it('rejects a NUL character', async () => {
    await provider.get('/needs?search=%00').expect(400);
  });
});
