import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import {
  createAwardedNeedDetail,
  createNeedDetail,
  createReceivedQuote,
} from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { ProviderReview, PublicProvider } from '../../hooks/useReviews';
import { ProviderProfileScreen } from './ProviderProfileScreen';

const provider: PublicProvider = {
  id: 'provider-1',
  displayName: 'Nikos Pappas',
  bio: 'Plumbing and heating since 2009.',
  categories: ['technical'],
  regionName: 'Heraklion',
  radiusKm: 30,
  verification: 'verified',
  ratingAvg: 4.75,
  ratingCount: 4,
  completedCount: 6,
  ratingHistogram: [
    { stars: 5, count: 3 },
    { stars: 4, count: 1 },
  ],
};

const review: ProviderReview = {
  id: 'review-1',
  stars: 5,
  text: 'On time and tidy.',
  createdAt: '2026-03-10T10:00:00.000Z',
  authorName: 'Maria S.',
  isOwn: false,
  category: 'technical',
};

function createApi(reviews = [review]): FakeApi {
  const api = createFakeApi();
  api.on('get', '/providers/{id}', provider);
  api.on('get', '/providers/{id}/reviews', { items: reviews, nextCursor: null });
  return api;
}

function renderProfile(api = createApi(), needId?: string): Promise<RenderResult> {
  const params = { providerId: provider.id, needId };
  return renderScreen(ProviderProfileScreen, { name: 'ProviderProfile', params, api });
}

describe('ProviderProfileScreen', () => {
  it.each(['Verified professional', 'Heraklion · 30 km', '4.8', '6 jobs', 'Paid job · Technical'])(
    'shows %s',
    async (expectedText) => {
      await renderProfile();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('labels each row of the histogram', async () => {
    await renderProfile();

    expect(await screen.findByRole('img', { name: '5 stars: 3 reviews' })).toBeOnTheScreen();
  });

  it('shows an anonymised review as from a deleted user', async () => {
    await renderProfile(createApi([{ ...review, authorName: null }]));

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  it('says when there are no reviews', async () => {
    await renderProfile(createApi([]));

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });

  it('says that a hidden profile is no longer available', async () => {
    const api = createApi();
    api.fail('get', '/providers/{id}', { status: 404, code: 'not_found' });
    await renderProfile(api);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('accepts the quote of the need that it was opened from', async () => {
    const api = createApi();
    api.on(
      'get',
      '/needs/{id}',
      createNeedDetail({ quotes: [createReceivedQuote()], allowedActions: ['accept'] }),
    );
    api.on('post', '/needs/{id}/accept', createAwardedNeedDetail());
    const { getCurrentRoute } = await renderProfile(api, 'need-1');

    await pressButton('Accept quote');
    await pressButton(/€210/);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('NeedDetail'));
    expect(api.getRequests('post', '/needs/{id}/accept')).toHaveLength(1);
  });

  it('offers no Accept for an awarded need', async () => {
    const api = createApi();
    api.on('get', '/needs/{id}', createAwardedNeedDetail());
    await renderProfile(api, 'need-1');

    await screen.findByText('Maria S.');

    expect(screen.queryByRole('button', { name: 'Accept quote' })).toBeNull();
  });

  it('reports a review', async () => {
    const { getCurrentRoute } = await renderProfile();

    await pressButton('Report this review');

    expect(getCurrentRoute()?.params).toEqual({ targetType: 'review', targetId: 'review-1' });
  });

  it('reports the profile from the menu', async () => {
    const { getCurrentRoute } = await renderProfile();

    await pressButton('More options');
    await pressButton('Report');

    await waitFor(() => expect(getCurrentRoute()?.params).toMatchObject({ targetType: 'profile' }));
  });

  it('asks before blocking from the menu', async () => {
    await renderProfile();

    await pressButton('More options');
    await pressButton('Block');

    expect(await screen.findByText(/They are not notified/)).toBeOnTheScreen();
  });

  it('has no menu on the own profile', async () => {
    await renderScreen(ProviderProfileScreen, {
      name: 'ProviderProfile',
      params: { providerId: provider.id },
      api: createApi(),
      user: createUser({ id: provider.id }),
    });

    await screen.findByText('Maria S.');

    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });
});
