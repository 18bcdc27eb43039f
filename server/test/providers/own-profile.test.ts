import { describe, expect, it } from 'vitest';
import { HERAKLION } from '../../dev/accounts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();
const profileInput = {
  categories: ['technical', 'home'],
  bio: 'Ηλεκτρολόγος με άδεια.',
  baseLat: HERAKLION.lat,
  baseLng: HERAKLION.lng,
  radiusKm: 40,
};

async function saveProfile(fields: object = {}) {
  const user = await createUser(server);
  return (await user.put('/me/provider-profile', { ...profileInput, ...fields })).body;
}

describe('PUT /me/provider-profile', () => {
  it('makes the user a provider', async () => {
    const user = await createUser(server);

    await user.put('/me/provider-profile', profileInput).expect(200);

    expect((await user.get('/me')).body.isProvider).toBe(true);
  });

  it('names the region after the nearest town', async () => {
    expect(await saveProfile()).toMatchObject({ ...profileInput, regionName: 'Ηράκλειο' });
  });

  it('does not let the user set their verification', async () => {
    expect(await saveProfile({ verification: 'verified' })).toMatchObject({ verification: 'none' });
  });

  it('keeps the verification and rating on an edit', async () => {
    const provider = await createVerifiedProvider(server, { ratingSum: 9, ratingCount: 2 });

    const { body } = await provider.put('/me/provider-profile', profileInput);

    expect(body).toMatchObject({ radiusKm: 40, verification: 'verified', ratingAvg: 4.5 });
  });

  it('rejects a base outside Greece', async () => {
    const bodrum = { baseLat: 37.0344, baseLng: 27.4305 };

    expect(await saveProfile(bodrum)).toMatchObject({ status: 422, code: 'outside_greece' });
  });

  it.each([
    ['radiusKm', 4],
    ['radiusKm', 301],
    ['categories', []],
    ['categories', ['home', 'home']],
    ['bio', 'α'.repeat(1001)],
  ])('rejects an invalid %s (%#)', async (field, value) => {
    expect(await saveProfile({ [field]: value })).toMatchObject({ errors: [{ field }] });
  });
});

describe('GET /me/provider-profile', () => {
  it("names the region in the user's language", async () => {
    const provider = await createVerifiedProvider(server, {}, { locale: 'en' });

    expect((await provider.get('/me/provider-profile')).body.regionName).toBe('Heraklion');
  });

  it('answers 404 to a user who is not a provider', async () => {
    const user = await createUser(server);

    await user.get('/me/provider-profile').expect(404);
  });
});
