import { describe, expect, it } from 'vitest';
import { HERAKLION } from '../../dev/accounts.js';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

async function postAsUser(
  path: string,
  body: object,
  locale: 'el' | 'en' = 'el',
): Promise<unknown> {
  const user = await createUser(server, { locale });
  return (await user.post(path, body)).body;
}

describe('POST /geo/resolve', () => {
  it("returns the town's point and names", async () => {
    expect(await postAsUser('/geo/resolve', { query: 'Κορίνθου 40, Πάτρα' })).toEqual({
      lat: expect.closeTo(38.24, 1),
      lng: expect.closeTo(21.73, 1),
      regionName: 'Πάτρα',
      areaName: 'Αχαΐα',
      alternatives: [],
    });
  });

  it("names the town and its alternatives in the user's language", async () => {
    expect(await postAsUser('/geo/resolve', { query: 'Νέα Ιωνία' }, 'en')).toMatchObject({
      regionName: 'Nea Ionia',
      areaName: 'Attica',
      alternatives: [{ regionName: 'Nea Ionia', areaName: 'Magnesia' }],
    });
  });

  it('answers 404 for an address outside Greece', async () => {
    expect(await postAsUser('/geo/resolve', { query: 'London' })).toMatchObject({
      status: 404,
      code: 'address_not_found',
    });
  });

  it.each([
    ['is blank', '  '],
    ['is too long', 'α'.repeat(201)],
    ['has a NUL character', 'Πάτρα\0'],
  ])('rejects a query that %s', async (_description, query) => {
    expect(await postAsUser('/geo/resolve', { query })).toMatchObject({ status: 400 });
  });

  it('requires sign-in', async () => {
    await createApiClient(server.port).post('/geo/resolve', { query: 'Πάτρα' }).expect(401);
  });
});

describe('POST /geo/reverse', () => {
  it('keeps the point and adds the names of its town', async () => {
    expect(await postAsUser('/geo/reverse', HERAKLION)).toEqual({
      ...HERAKLION,
      regionName: 'Ηράκλειο',
      areaName: 'Κρήτη',
    });
  });

  it('refuses a point outside Greece', async () => {
    expect(await postAsUser('/geo/reverse', { lat: 38.42, lng: 27.14 })).toMatchObject({
      status: 422,
      code: 'outside_greece',
    });
  });

  it('requires sign-in', async () => {
    await createApiClient(server.port).post('/geo/reverse', HERAKLION).expect(401);
  });
});
