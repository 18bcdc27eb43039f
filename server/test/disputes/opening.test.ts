import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_REPLIES_PER_PARTY } from '../../src/modules/disputes/rules.js';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createOpenNeed,
  createPaidNeed,
  getNeedStatus,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { disputeInput, openDispute } from '../support/trust-factories.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();
const reply = { text: 'Η διαρροή είναι στον παλιό σωλήνα.' };

describe('POST /needs/{id}/disputes', () => {
  it.each([
    ['an awarded', createAwardedNeed],
    ['a done', createDoneNeed],
    ['a completed', createCompletedNeed],
  ])('makes %s need disputed', async (_name, createNeed) => {
    const { client, needId } = await createNeed(server);

    await openDispute(client, needId);

    expect(await getNeedStatus(server, needId)).toBe('disputed');
  });

  it.each([
    ['an open', createOpenNeed],
    ['a paid', createPaidNeed],
  ])('refuses %s need', async (_name, createNeed) => {
    const { client, needId } = await createNeed(server);

    const { body } = await client.post(`/needs/${needId}/disputes`, disputeInput);

    expect(body.code).toBe('dispute_not_allowed');
  });

  it('answers with the dispute and its photos in order', async () => {
    const { provider, needId } = await createAwardedNeed(server);
    const photos = [await uploadPhoto(provider), await uploadPhoto(provider)];

    const { body } = await provider.post(`/needs/${needId}/disputes`, { ...disputeInput, photos });

    expect(body).toMatchObject({
      ...disputeInput,
      photos,
      needId,
      openedBy: provider.id,
      status: 'open',
      resolutionNote: null,
      events: [{ kind: 'opened', actorRole: 'provider' }],
      allowedActions: ['reply', 'withdraw'],
    });
  });

  it('notifies only the other party', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    await openDispute(client, needId);

    expect(await listNotificationKinds(server, provider)).toContain('dispute_opened');
    expect(await listNotificationKinds(server, client)).not.toContain('dispute_opened');
  });

  it('removes the pay action', async () => {
    const { client, needId } = await createCompletedNeed(server);

    await openDispute(client, needId);

    expect((await client.get(`/needs/${needId}`)).body.allowedActions).not.toContain('pay');
  });

  it('stops auto-completion', async () => {
    const { client, needId } = await createDoneNeed(server);
    await openDispute(client, needId);

    server.clock.advanceTime({ days: 8 });
    await server.runDueJobs();

    expect(await getNeedStatus(server, needId)).toBe('disputed');
  });

  it('opens one dispute when both parties ask at once', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    const responses = await Promise.all(
      [client, provider].map((party) => party.post(`/needs/${needId}/disputes`, disputeInput)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('answers a repeated request with the same dispute', async () => {
    const { client, needId } = await createAwardedNeed(server);
    const key = randomUUID();
    const sendRequest = () =>
      client.post(`/needs/${needId}/disputes`, disputeInput).set('Idempotency-Key', key);

    const firstResponse = await sendRequest().expect(201);

    expect((await sendRequest()).body.id).toBe(firstResponse.body.id);
  });

  it('lets a suspended party open one', async () => {
    const { client, needId } = await createAwardedNeed(server);
    await server.database.updateTable('users').set({ suspensionReason: 'Απάτη' }).execute();

    await client.post(`/needs/${needId}/disputes`, disputeInput).expect(201);
  });

  it("refuses another user's photo", async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const photos = [await uploadPhoto(provider)];

    const { body } = await client.post(`/needs/${needId}/disputes`, { ...disputeInput, photos });

    expect(body.code).toBe('photo_not_found');
  });

  it('answers 404 to a user who is not a party', async () => {
    const { needId } = await createAwardedNeed(server);
    const otherUser = await createUser(server);

    await otherUser.post(`/needs/${needId}/disputes`, disputeInput).expect(404);
  });

  it('accepts a description of two words', async () => {
    const { client, needId } = await createAwardedNeed(server);

    const response = await client.post(`/needs/${needId}/disputes`, {
      reason: 'not_done',
      description: 'Δεν ήρθε',
    });

    expect(response.status).toBe(201);
  });
});

describe('GET /disputes/{id}', () => {
  it('lets the other party reply but not withdraw', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);

    const { body } = await provider.get(`/disputes/${disputeId}`);

    expect(body).toMatchObject({ viewerRole: 'provider', allowedActions: ['reply'] });
  });

  it('answers 404 to a user who is not a party', async () => {
    const { client, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);

    await (await createUser(server)).get(`/disputes/${disputeId}`).expect(404);
  });

  it('shows its photos to the parties only', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const photoId = await uploadPhoto(client);
    await openDispute(client, needId, { photos: [photoId] });

    await provider.get(`/photos/${photoId}`).expect(200);
    await (await createUser(server)).get(`/photos/${photoId}`).expect(404);
  });
});

describe('POST /disputes/{id}/replies', () => {
  it('adds the text and photos to the timeline', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);
    const photos = [await uploadPhoto(provider)];

    await provider.post(`/disputes/${disputeId}/replies`, { ...reply, photos }).expect(201);

    expect((await client.get(`/disputes/${disputeId}`)).body.events).toMatchObject([
      { kind: 'opened' },
      { kind: 'replied', actorRole: 'provider', ...reply, photos },
    ]);
  });

  it('notifies the other party', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);

    await provider.post(`/disputes/${disputeId}/replies`, reply).expect(201);

    expect(await listNotificationKinds(server, client)).toContain('dispute_updated');
  });

  it('refuses a reply once the dispute has ended', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);
    await client.post(`/disputes/${disputeId}/withdraw`).expect(200);

    const { body } = await provider.post(`/disputes/${disputeId}/replies`, reply);

    expect(body.code).toBe('dispute_closed');
  });

  it("refuses a reply past the party's limit", async () => {
    const { client, needId } = await createAwardedNeed(server);
    const path = `/disputes/${await openDispute(client, needId)}/replies`;
    for (let index = 0; index < MAX_REPLIES_PER_PARTY; index++) {
      await client.post(path, reply).expect(201);
    }

    await client.post(path, reply).expect(403);
  });

  it('answers 404 to a user who is not a party', async () => {
    const { client, needId } = await createAwardedNeed(server);
    const disputeId = await openDispute(client, needId);

    await (await createUser(server)).post(`/disputes/${disputeId}/replies`, reply).expect(404);
  });
});
