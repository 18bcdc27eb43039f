import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findTablesContaining, requestDeletion } from '../support/account-factories.js';
import { createMessages } from '../support/chat-factories.js';
import { createPaidNeed, createQuoteInput, needInput } from '../support/need-factories.js';
import { countPhotoFiles, uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import {
  createUser,
  createVerifiedProvider,
  signIn,
  type TestUser,
} from '../support/user-factories.js';

const server = useTestServer();

// Each value occurs nowhere else, so that finding it in a table means that it was not erased.
const personalData = {
  client: {
    authSubject: 'subject-of-the-client',
    displayName: 'Ζηνοβία Ξανθοπούλου',
    phone: '+306944556677',
    text: 'clientmarker',
    lat: 35.331234,
    lng: 25.134321,
  },
  provider: {
    authSubject: 'subject-of-the-provider',
    displayName: 'Θρασύβουλος Ψαράκης',
    phone: '+306933221100',
    text: 'providermarker',
    lat: 35.325678,
    lng: 25.148765,
  },
};
const roles = ['client', 'provider'] as const;
type Role = (typeof roles)[number];

function createText(role: Role) {
  return `Κείμενο με τη λέξη ${personalData[role].text}`;
}

function postWithIdempotencyKey(user: TestUser, path: string, body?: object) {
  return user.post(path, body).set('Idempotency-Key', randomUUID()).expect(201);
}

function getUserColumns(role: Role) {
  const { authSubject, displayName, phone } = personalData[role];
  return { authSubject, displayName, phone };
}

async function createParties() {
  const { text: bio, lat: baseLat, lng: baseLng } = personalData.provider;
  const client = await createUser(server, getUserColumns('client'));
  const provider = await createVerifiedProvider(
    server,
    { bio, baseLat, baseLng, verification: 'none' },
    getUserColumns('provider'),
  );
  const idPhoto = await uploadPhoto(provider);
  await postWithIdempotencyKey(provider, '/me/verification', { idPhoto, certificatePhotos: [] });
  await server.database.updateTable('providerProfiles').set({ verification: 'verified' }).execute();
  return {
    client,
    provider,
    photoIds: { client: [await uploadPhoto(client)], provider: [idPhoto] },
  };
}

/** A paid need on which both parties wrote every kind of text and uploaded every kind of photo. */
async function createFullHistory() {
  const parties = await createParties();
  const { client, provider, photoIds } = parties;
  const { lat, lng } = personalData.client;
  const text = createText('client');
  const { body: need } = await postWithIdempotencyKey(client, '/needs', {
    ...needInput,
    title: text,
    description: text,
    addressText: text,
    lat,
    lng,
    photos: photoIds.client,
  });
  const needPath = `/needs/${need.id}`;
  const quoteInput = createQuoteInput(server, { message: createText('provider') });
  const { body: quote } = await postWithIdempotencyKey(provider, `${needPath}/quotes`, quoteInput);
  await client
    .post(`${needPath}/accept`, { quoteId: quote.id, expectedAmountCents: quote.amountCents })
    .expect(200);

  const reportTargets = {
    client: { targetType: 'profile', targetId: provider.id },
    provider: { targetType: 'need', targetId: need.id },
  };
  for (const role of roles) {
    const disputePhotoId = await uploadPhoto(parties[role]);
    photoIds[role].push(disputePhotoId);
    const disputeId = await openDispute(parties[role], need.id, {
      description: createText(role),
      photos: [disputePhotoId],
    });
    const otherRole = role === 'client' ? 'provider' : 'client';
    await postWithIdempotencyKey(parties[otherRole], `/disputes/${disputeId}/replies`, {
      text: createText(otherRole),
    });
    await parties[role].post(`/disputes/${disputeId}/withdraw`).expect(200);
    await postWithIdempotencyKey(parties[role], '/reports', {
      ...reportTargets[role],
      reason: 'other',
      description: createText(role),
    });
    const thread = { needId: need.id, providerId: provider.id };
    await createMessages(server, thread, parties[role], [createText(role)]);
  }

  await provider.post(`${needPath}/mark-done`).expect(200);
  await client.post(`${needPath}/mark-received`).expect(200);
  await postWithIdempotencyKey(client, `${needPath}/payments`);
  for (const role of roles) {
    await postWithIdempotencyKey(parties[role], `${needPath}/reviews`, {
      stars: 4,
      text: createText(role),
    });
  }
  return { ...parties, needPath };
}

describe.each(roles)('erasure of a %s', (role) => {
  const otherRole = role === 'client' ? 'provider' : 'client';

  async function eraseAfterFullHistory() {
    const history = await createFullHistory();
    await requestDeletion(history[role]).expect(200);
    return history;
  }

  it('leaves none of their personal data in any table', async () => {
    await eraseAfterFullHistory();
    for (const value of Object.values(personalData[role])) {
      expect(await findTablesContaining(server, String(value)), String(value)).toEqual([]);
    }
  });

  it("keeps the other party's data", async () => {
    await eraseAfterFullHistory();
    for (const value of Object.values(personalData[otherRole])) {
      expect(await findTablesContaining(server, String(value)), String(value)).not.toEqual([]);
    }
  });

  it('deletes their files and no others', async () => {
    const { photoIds } = await eraseAfterFullHistory();
    expect(await countPhotoFiles(server, photoIds[role])).toBe(0);
    expect(await countPhotoFiles(server, photoIds[otherRole])).toBe(4);
  });

  it('keeps the need open to the other party, with its payment and stars', async () => {
    const history = await eraseAfterFullHistory();
    const response = await history[otherRole].get(history.needPath).expect(200);
    expect(response.body).toMatchObject({
      payment: { status: 'succeeded' },
      receivedReview: { stars: 4, text: '' },
    });
  });

  it('keeps the thread open to the other party', async () => {
    const history = await eraseAfterFullHistory();
    const response = await history[otherRole]
      .get(`${history.needPath}/threads/${history.provider.id}/messages`)
      .expect(200);
    expect(response.text).toContain(createText(otherRole));
  });
});

describe('after an erasure', () => {
  it("keeps an erased client's stars on the provider's profile", async () => {
    const { client, provider, needId } = await createPaidNeed(server);
    await client.post(`/needs/${needId}/reviews`, { stars: 4, text: 'Καλή δουλειά.' }).expect(201);
    await requestDeletion(client).expect(200);

    const response = await provider.get(`/providers/${provider.id}/reviews`).expect(200);

    expect(response.body.items).toMatchObject([{ stars: 4, text: '', authorName: null }]);
  });

  it('gives the same Google account a new user', async () => {
    const user = await createUser(server);
    await requestDeletion(user).expect(200);
    const response = await signIn(server, user.authSubject);
    expect(response.body.user).toMatchObject({ displayName: null, deletionRequestedAt: null });
  });

  it('refuses the Google account of a suspended user', async () => {
    const user = await createUser(server, { suspensionReason: 'Απάτη' });
    await requestDeletion(user).expect(200);
    const response = await signIn(server, user.authSubject);
    expect(response.body.code).toBe('account_suspended');
  });

  it('erases what a request in flight wrote afterwards', async () => {
    const { client, needId } = await createPaidNeed(server);
    await requestDeletion(client).expect(200);
    await server.runDueJobs();
    await server.database
      .updateTable('needs')
      .set({ title: 'latemarker' })
      .where('id', '=', needId)
      .execute();

    server.clock.advanceTime({ minutes: 10 });
    await server.runDueJobs();

    expect(await findTablesContaining(server, 'latemarker')).toEqual([]);
  });
});
