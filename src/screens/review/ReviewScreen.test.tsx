import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createAwardedNeedDetail } from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import { ReviewScreen } from './ReviewScreen';

const ownReview = { id: 'review-1', stars: 4, text: 'On time.', createdAt: '2026-03-10T10:00:00Z' };

function createApi(fields: Partial<NeedDetail> = {}): FakeApi {
  const api = createFakeApi();
  api.on(
    'get',
    '/needs/{id}',
    createAwardedNeedDetail({ status: 'paid', allowedActions: ['review'], ...fields }),
  );
  api.on('post', '/needs/{id}/reviews', ownReview);
  api.on('put', '/reviews/{id}', ownReview);
  return api;
}

function renderReview(api = createApi()): Promise<RenderResult> {
  return renderScreen(ReviewScreen, { name: 'Review', params: { needId: 'need-1' }, api });
}

async function selectStars(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('ReviewScreen', () => {
  it('publishes the stars and the text', async () => {
    const { api } = await renderReview();

    await selectStars('4 stars');
    await userEvent.paste(screen.getByLabelText('Your comment (optional)'), 'On time.');
    await pressButton('Publish review');

    await screen.findByText('Your review is published');
    expect(api.getRequests('post', '/needs/{id}/reviews')[0]?.body).toEqual({
      stars: 4,
      text: 'On time.',
    });
  });

  it('leaves after publishing', async () => {
    const { getCurrentRoute } = await renderReview();

    await selectStars('4 stars');
    await pressButton('Publish review');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  });

  it('gives haptic feedback for a star', async () => {
    const { adapters } = await renderReview();

    await selectStars('1 star');

    expect(adapters.haptics.notifySelection).toHaveBeenCalled();
  });

  it('asks for stars before publishing', async () => {
    await renderReview();

    await pressButton('Publish review');

    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('keeps the input when the request fails', async () => {
    const api = createApi();
    api.drop('post', '/needs/{id}/reviews');
    await renderReview(api);

    await selectStars('4 stars');
    await pressButton('Publish review');

    expect(await screen.findByText(/We got no answer/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  it('stays open when the user goes back with unsaved input', async () => {
    const { goBack, getCurrentRoute } = await renderReview();
    await selectStars('4 stars');

    goBack();

    expect(getCurrentRoute()?.name).toBe('Review');
  });

  it('names the client to a provider', async () => {
    await renderReview(createApi({ viewerRole: 'provider' }));

    expect(await screen.findByText('Eleni Markaki')).toBeOnTheScreen();
  });

  it('edits an existing review', async () => {
    const { api } = await renderReview(createApi({ ownReview, allowedActions: ['edit_review'] }));

    await selectStars('5 stars');
    await pressButton('Save changes');

    await screen.findByText('Your review is updated');
    expect(api.getRequests('put', '/reviews/{id}')).toMatchObject([
      { path: { id: 'review-1' }, body: { stars: 5, text: 'On time.' } },
    ]);
  });

  it('shows a review past its edit deadline as final', async () => {
    await renderReview(createApi({ ownReview, allowedActions: [] }));

    expect(await screen.findByText('This review is final')).toBeOnTheScreen();
  });

  it('leads back to the need when no review is possible', async () => {
    const { getCurrentRoute } = await renderReview(createApi({ allowedActions: [] }));

    await pressButton('Back to the request');

    expect(getCurrentRoute()).toMatchObject({ name: 'NeedDetail', params: { needId: 'need-1' } });
  });

  it('offers no form before the need is paid', async () => {
    await renderReview(createApi({ status: 'completed', allowedActions: ['pay'] }));

    expect(await screen.findByText('You can’t review this job now')).toBeOnTheScreen();
  });
});
