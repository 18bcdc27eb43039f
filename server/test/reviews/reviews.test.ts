import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { hideReview } from '../../src/modules/reviews/service.js';
import {
  createCompletedNeed,
  createPaidNeed,
  createReviewedNeed,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function getProviderRating(provider: TestUser) {
  const { ratingAvg, ratingCount } = (await provider.get(`/providers/${provider.id}`)).body;
  return { ratingAvg, ratingCount };
}

describe('POST /needs/{id}/reviews', () => {
  it("raises the provider's count and updates the average", async () => {
    const { provider } = await createReviewedNeed(server, { stars: 5 });

    await createReviewedNeed(server, { provider, stars: 4 });

    expect(await getProviderRating(provider)).toEqual({ ratingAvg: 4.5, ratingCount: 2 });
  });

  it("counts a provider's review in the client's record", async () => {
    const { provider, needId } = await createPaidNeed(server);

    await provider.post(`/needs/${needId}/reviews`, { stars: 3 }).expect(201);

    const { client } = (await provider.get(`/needs/${needId}`)).body;
    expect(client).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
  });

  it('keeps a review received as a client out of the provider rating', async () => {
    const client = await createVerifiedProvider(server);
    const { provider, needId } = await createPaidNeed(server, { client });

    await provider.post(`/needs/${needId}/reviews`, { stars: 1 }).expect(201);

    expect(await getProviderRating(client)).toEqual({ ratingAvg: null, ratingCount: 0 });
  });

  it('notifies the reviewed party', async () => {
    const { provider } = await createReviewedNeed(server);

    expect(await listNotificationKinds(server, provider)).toContain('review_received');
  });

  it('lets the provider review after the client has', async () => {
    const { provider, needId } = await createReviewedNeed(server);

    await provider.post(`/needs/${needId}/reviews`, { stars: 5 }).expect(201);
  });

  it('refuses a second review by the same party', async () => {
    const { client, needId } = await createReviewedNeed(server);

    const response = await client.post(`/needs/${needId}/reviews`, { stars: 1 });

    expect(response.body.code).toBe('review_exists');
  });

  it('refuses a review before the need is paid', async () => {
    const { client, needId } = await createCompletedNeed(server);

    const response = await client.post(`/needs/${needId}/reviews`, { stars: 5 });

    expect(response.body.code).toBe('review_not_allowed');
  });

  it('answers 404 to an unrelated user', async () => {
    const { needId } = await createPaidNeed(server);
    const unrelatedUser = await createUser(server);

    await unrelatedUser.post(`/needs/${needId}/reviews`, { stars: 5 }).expect(404);
  });

  it.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['4.5 stars', { stars: 4.5 }],
    ['1,001 characters', { stars: 5, text: 'α'.repeat(1001) }],
    ['a NUL character', { stars: 5, text: 'α\0' }],
  ])('rejects %s', async (_description, input) => {
    const { client, needId } = await createPaidNeed(server);

    await client.post(`/needs/${needId}/reviews`, input).expect(400);
  });

  it.each([
    ['1,000 emoji', '🔧'.repeat(1000)],
    ['markup', "<script>%_'{{name}}"],
  ])('stores %s as text', async (_description, text) => {
    const { client, needId } = await createPaidNeed(server);

    const response = await client.post(`/needs/${needId}/reviews`, { stars: 5, text });

    expect(response.body.text).toBe(text);
  });
});

describe('PUT /reviews/{id}', () => {
  it('changes the average and not the count', async () => {
    const { client, provider, reviewId } = await createReviewedNeed(server, { stars: 5 });

    await client.put(`/reviews/${reviewId}`, { stars: 2 }).expect(200);

    expect(await getProviderRating(provider)).toEqual({ ratingAvg: 2, ratingCount: 1 });
  });

  it('keeps the average correct under simultaneous edits', async () => {
    const { client, provider, needId, reviewId } = await createReviewedNeed(server);

    await Promise.all([1, 2, 3, 5].map((stars) => client.put(`/reviews/${reviewId}`, { stars })));

    const { ownReview } = (await client.get(`/needs/${needId}`)).body;
    expect(await getProviderRating(provider)).toMatchObject({ ratingAvg: ownReview.stars });
  });

  it('accepts an edit on the 14th day', async () => {
    const { client, reviewId } = await createReviewedNeed(server);
    server.clock.advanceTime({ days: 13, hours: 22 });

    await client.put(`/reviews/${reviewId}`, { stars: 2 }).expect(200);
  });

  it('refuses an edit after 14 days', async () => {
    const { client, reviewId } = await createReviewedNeed(server);
    server.clock.advanceTime({ days: 14, hours: 2 });

    expect((await client.put(`/reviews/${reviewId}`, { stars: 2 })).body.code).toBe(
      'review_locked',
    );
  });

  it('answers 404 to the reviewed party', async () => {
    const { provider, reviewId } = await createReviewedNeed(server);

    await provider.put(`/reviews/${reviewId}`, { stars: 5 }).expect(404);
  });
});

describe('a hidden review', () => {
  function hideAsSpam(reviewId: string) {
    return runInTransaction(server.dependencies, (unitOfWork) =>
      hideReview(unitOfWork, reviewId, 'spam'),
    );
  }

  it('leaves the rating once, even when it is hidden twice', async () => {
    const { provider, reviewId } = await createReviewedNeed(server, { stars: 1 });
    await createReviewedNeed(server, { provider, stars: 5 });

    await hideAsSpam(reviewId);
    await hideAsSpam(reviewId);

    expect(await getProviderRating(provider)).toEqual({ ratingAvg: 5, ratingCount: 1 });
  });

  it("leaves the provider's profile", async () => {
    const { client, provider, reviewId } = await createReviewedNeed(server);

    await hideAsSpam(reviewId);

    expect((await client.get(`/providers/${provider.id}/reviews`)).body.items).toEqual([]);
  });

  it('cannot be edited', async () => {
    const { client, reviewId } = await createReviewedNeed(server);

    await hideAsSpam(reviewId);

    await client.put(`/reviews/${reviewId}`, { stars: 5 }).expect(409);
  });
});
