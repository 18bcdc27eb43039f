import { describe, expect, it } from 'vitest';
import { abbreviateName } from '../../src/modules/reviews/rules.js';
import { createQuotedNeed, createReviewedNeed, submitQuote } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

describe('GET /providers/{id}', () => {
  it('shows a quoted client the profile, without phone or base point', async () => {
    const { client, provider } = await createQuotedNeed(server);

    expect((await client.get(`/providers/${provider.id}`)).body).toEqual({
      id: provider.id,
      displayName: 'Νίκος Παππάς',
      bio: 'Υδραυλικά και θέρμανση από το 2009.',
      categories: ['technical'],
      regionName: 'Ηράκλειο',
      radiusKm: 30,
      verification: 'verified',
      ratingAvg: null,
      ratingCount: 0,
      completedCount: 0,
      ratingHistogram: expect.any(Array),
    });
  });

  it('counts the reviews by stars', async () => {
    const { client, provider } = await createReviewedNeed(server, { stars: 5 });
    await createReviewedNeed(server, { provider, stars: 5 });
    await createReviewedNeed(server, { provider, stars: 2 });

    expect((await client.get(`/providers/${provider.id}`)).body.ratingHistogram).toEqual([
      { stars: 5, count: 2 },
      { stars: 4, count: 0 },
      { stars: 3, count: 0 },
      { stars: 2, count: 1 },
      { stars: 1, count: 0 },
    ]);
  });
});

describe.each(['/providers/{id}', '/providers/{id}/reviews'])('access to %s', (pathTemplate) => {
  const getPath = (providerId: string) => pathTemplate.replace('{id}', providerId);

  it('is given to the provider', async () => {
    const provider = await createVerifiedProvider(server);

    await provider.get(getPath(provider.id)).expect(200);
  });

  it('is refused to a competitor on the same need', async () => {
    const { provider, needId } = await createQuotedNeed(server);
    const competitor = await createVerifiedProvider(server);
    await submitQuote(server, competitor, needId);

    await competitor.get(getPath(provider.id)).expect(404);
  });

  it('is refused to a client whom the provider has not quoted', async () => {
    const { provider } = await createQuotedNeed(server);
    const { client } = await createQuotedNeed(server);

    await client.get(getPath(provider.id)).expect(404);
  });

  it('is refused after the provider has requested deletion', async () => {
    const { client, provider } = await createQuotedNeed(server);

    await provider.post('/me/deletion-request');

    await client.get(getPath(provider.id)).expect(404);
  });
});

describe('GET /providers/{id}/reviews', () => {
  it("ties a review to its paid need's category and abbreviates its author", async () => {
    const { provider, reviewId } = await createReviewedNeed(server);

    expect((await provider.get(`/providers/${provider.id}/reviews`)).body.items).toEqual([
      {
        id: reviewId,
        stars: 4,
        text: 'Ήρθε στην ώρα του.',
        createdAt: expect.any(String),
        authorName: 'Ελένη Μ.',
        isOwn: false,
        category: 'technical',
      },
    ]);
  });

  it('pages from the newest review', async () => {
    const { client, provider, reviewId: olderId } = await createReviewedNeed(server);
    const { reviewId: newerId } = await createReviewedNeed(server, { provider });
    const path = `/providers/${provider.id}/reviews?limit=1`;

    const firstPage = (await client.get(path)).body;
    const secondPage = (await client.get(`${path}&cursor=${firstPage.nextCursor}`)).body;

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ id: newerId }] },
      { items: [{ id: olderId }], nextCursor: null },
    ]);
  });

  it('keeps the stars and no name of an author who has requested deletion', async () => {
    const { client, provider } = await createReviewedNeed(server);

    await client.post('/me/deletion-request');

    const { items } = (await provider.get(`/providers/${provider.id}/reviews`)).body;
    expect(items).toMatchObject([{ stars: 4, authorName: null }]);
  });
});

describe('abbreviateName', () => {
  it.each([
    ['Μαρία Σταυράκη', 'Μαρία Σ.'],
    ['Άννα Μαρία  Δούκα', 'Άννα Δ.'],
    ['Μαρία', 'Μαρία'],
    ['Μαρία 🔧🔧', 'Μαρία 🔧.'],
  ])('turns %s into %s', (displayName, expectedName) => {
    expect(abbreviateName(displayName)).toBe(expectedName);
  });
});
