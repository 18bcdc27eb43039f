import { differenceInHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createOpenNeed, needInput, postNeed } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

async function sendNeed(fields: object = {}) {
  const client = await createUser(server);
  return client.post('/needs', { ...needInput, ...fields });
}

describe('POST /needs', () => {
  it('creates an open need with its first event', async () => {
    const { status, body } = await sendNeed();

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'open',
      budgetCents: 30_000,
      events: [{ kind: 'post', actorRole: 'client' }],
    });
  });

  it('sets the deadline deadlineDays ahead', async () => {
    server.clock.setTime(new Date('2030-01-10T10:00:00Z'));

    const { body } = await sendNeed({ deadlineDays: 5 });

    expect(differenceInHours(body.deadline, body.createdAt)).toBe(5 * 24);
  });

  it.each([
    ['el', 'Ηράκλειο'],
    ['en', 'Heraklion'],
  ] as const)('names the town in the locale %s', async (locale, expectedName) => {
    const client = await createUser(server, { locale });

    const { body } = await client.post('/needs', needInput);

    expect(body.regionName).toBe(expectedName);
  });

  it('rejects a point outside Greece', async () => {
    const { body } = await sendNeed({ lat: 37.0344, lng: 27.4305 });

    expect(body.code).toBe('outside_greece');
  });

  it.each([
    ['title', 'Βάψε', 'too_small'],
    ['title', 'α'.repeat(81), 'too_big'],
    ['title', '🔧🔧🔧🔧', 'too_small'],
    ['title', 'Βάψιμο\0', 'invalid'],
    ['description', `${'α'.repeat(19)}   `, 'too_small'],
    ['budgetCents', 999, 'too_small'],
    ['budgetCents', 10_000_001, 'too_big'],
    ['budgetCents', 1000.5, 'invalid'],
    ['deadlineDays', 0, 'too_small'],
    ['deadlineDays', 15, 'too_big'],
    ['category', 'gardening', 'invalid'],
  ])('rejects %s %j as %s', async (field, value, code) => {
    const { body } = await sendNeed({ [field]: value });

    expect(body.errors).toEqual([{ field, code }]);
  });

  it.each(['🔧🔧🔧🔧🔧', `<script> 100% _ ' {{name}}`])('stores the title %s', async (title) => {
    const { body } = await sendNeed({ title });

    expect(body.title).toBe(title);
  });

  it('keeps the order of the photos', async () => {
    const client = await createUser(server);
    const photos = [await uploadPhoto(client), await uploadPhoto(client)].sort().reverse();

    const { body } = await client.post('/needs', { ...needInput, photos });

    expect(body.photos).toEqual(photos);
  });

  it("rejects another user's photo", async () => {
    const photoId = await uploadPhoto(await createUser(server));

    const { body } = await sendNeed({ photos: [photoId] });

    expect(body.code).toBe('photo_not_found');
  });

  it('creates one need for simultaneous requests with one Idempotency-Key', async () => {
    const client = await createUser(server);
    const sendRequest = () => client.post('/needs', needInput).set('Idempotency-Key', 'form-1');

    await Promise.all([sendRequest().expect(201), sendRequest().expect(201)]);

    expect((await client.get('/me/needs')).body.items).toHaveLength(1);
  });

  it('repeats the first response to a resent request', async () => {
    const client = await createUser(server);
    const sendRequest = () => client.post('/needs', needInput).set('Idempotency-Key', 'form-1');
    const firstResponse = await sendRequest();

    expect((await sendRequest()).body).toEqual(firstResponse.body);
  });

  it('notifies the providers who cover the need', async () => {
    const provider = await createVerifiedProvider(server);
    await createOpenNeed(server);

    await server.runDueJobs();

    expect(await listNotificationKinds(server, provider)).toEqual(['new_need']);
  });

  it('refuses a suspended client', async () => {
    const client = await createUser(server, { suspensionReason: 'Spam' });

    await expect(postNeed(client)).rejects.toThrow('403');
  });

  it('accepts a body without photos', async () => {
    expect((await sendNeed({ photos: undefined })).body.photos).toEqual([]);
  });

  it('uses the town as the address of a body without addressText', async () => {
    expect((await sendNeed({ addressText: undefined })).body.addressText).toBe('Ηράκλειο');
  });
});
