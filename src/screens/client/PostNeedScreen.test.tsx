import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addGalleryPhoto } from '../../../test/addGalleryPhoto';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createNeedDetail } from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { RootStackParamList } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { PostNeedScreen } from './PostNeedScreen';

const heraklion = { lat: 35.3387, lng: 25.1442, regionName: 'Heraklion', areaName: 'Crete' };
const description = 'The 80 litre heater leaks and needs replacing.';
const budgetLabel = 'What is the most you want to pay?';

async function renderPostNeed(
  params: RootStackParamList['PostNeed'] = { category: 'technical' },
  priceGuide: Partial<Schemas['PriceGuide']> = {},
): Promise<RenderResult & { api: FakeApi }> {
  const api = createFakeApi();
  api.on('post', '/geo/resolve', { ...heraklion, alternatives: [] });
  api.on('get', '/price-guide', {
    range: null,
    providerCount: 3,
    hasMoreProviders: false,
    ...priceGuide,
  });
  api.on('get', '/needs/{id}', createNeedDetail({ status: 'expired' }));
  api.on('post', '/needs', createNeedDetail({ id: 'need-2' }));
  return { ...(await renderScreen(PostNeedScreen, { name: 'PostNeed', params, api })), api };
}

async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function completeFirstStep(title = 'Replace a water heater'): Promise<void> {
  await fillField('Title', title);
  await fillField('Description', description);
  await pressButton('Continue');
}

async function reachBudgetStep(): Promise<void> {
  await completeFirstStep();
  await fillField('Address or town', 'Dedalou 12, Heraklion');
  await pressButton('Find address');
  await screen.findByText('Heraklion, Crete');
  await pressButton('Continue');
}

async function postWithBudget(budget: string): Promise<void> {
  await reachBudgetStep();
  await fillField(budgetLabel, budget);
  await pressButton('Post request');
}

describe('PostNeedScreen', () => {
  it('posts the fields of all three steps', async () => {
    const { api } = await renderPostNeed();

    await postWithBudget('1.500,50');

    await screen.findByText('Your request is posted');
    expect(api.getRequests('post', '/needs')[0]?.body).toEqual({
      category: 'technical',
      title: 'Replace a water heater',
      description,
      photos: [],
      lat: heraklion.lat,
      lng: heraklion.lng,
      addressText: 'Dedalou 12, Heraklion',
      budgetCents: 150_050,
      deadlineDays: 3,
    });
  });

  it('opens the posted need', async () => {
    const { getCurrentRoute } = await renderPostNeed();

    await postWithBudget('300');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'NeedDetail', params: { needId: 'need-2' } }),
    );
  });

  it('asks for a category before the second step', async () => {
    await renderPostNeed({});

    await completeFirstStep();

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });

  it('accepts a title of five emoji, as the server does', async () => {
    await renderPostNeed();

    await completeFirstStep('🔧🔧🔧🔧🔧');

    expect(await screen.findByText('Where is the job?')).toBeOnTheScreen();
  });

  it('refuses a title of four emoji, as the server does', async () => {
    await renderPostNeed();

    await completeFirstStep('🔧🔧🔧🔧');

    expect(await screen.findByText(/at least 5/)).toBeOnTheScreen();
  });

  it('asks for a location before the third step', async () => {
    await renderPostNeed();
    await completeFirstStep();
    await screen.findByText('Where is the job?');

    await pressButton('Continue');

    expect(await screen.findByText('Use your location or find an address.')).toBeOnTheScreen();
  });

  it('resolves a typed address on Continue, for the client to confirm', async () => {
    await renderPostNeed();
    await completeFirstStep();
    await fillField('Address or town', 'hrakleio');

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Change location' })).toBeOnTheScreen();
  });

  it('returns to the previous step on Back, with its text kept', async () => {
    await renderPostNeed();
    await completeFirstStep();
    await screen.findByText('Where is the job?');

    await pressButton('Back');

    expect(await screen.findByDisplayValue(description)).toBeOnTheScreen();
  });

  it("returns to the previous step on the system's back action", async () => {
    const { goBack } = await renderPostNeed();
    await reachBudgetStep();
    await screen.findByLabelText(budgetLabel);

    goBack();

    expect(await screen.findByText('Where is the job?')).toBeOnTheScreen();
  });

  it('stays open when the user goes back from a filled first step', async () => {
    const { goBack, getCurrentRoute } = await renderPostNeed();
    await fillField('Title', 'Replace a water heater');

    goBack();

    expect(getCurrentRoute()?.name).toBe('PostNeed');
  });

  it('announces the next step to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderPostNeed();

    await completeFirstStep();

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Step 2 of 3 · Location'));
  });

  it('stays on the first step while a photo has failed', async () => {
    const { api } = await renderPostNeed();
    api.fail('post', '/photos', { status: 500, code: 'internal_error' });
    await addGalleryPhoto('Photos');
    await screen.findByText('Retry or remove the photo that failed.');

    await completeFirstStep();

    expect(screen.getByText(/Step 1 of 3/)).toBeOnTheScreen();
  });

  it('returns to the photos when an upload failed during a later step', async () => {
    const { api } = await renderPostNeed();
    let rejectUpload: (error: Error) => void;
    api.on('post', '/photos', () => new Promise((_resolve, reject) => (rejectUpload = reject)));
    await addGalleryPhoto('Photos');
    await reachBudgetStep();
    await fillField(budgetLabel, '300');
    await act(async () => rejectUpload(new Error('upload failed')));

    await pressButton('Post request');

    expect(await screen.findByRole('button', { name: 'Upload photo 1 again' })).toBeOnTheScreen();
  });

  it('shows the typical price nearby', async () => {
    await renderPostNeed(undefined, {
      range: { lowCents: 16_000, highCents: 26_000, paidCount: 34 },
    });

    await reachBudgetStep();

    expect(await screen.findByText(/€160 – €260/)).toBeOnTheScreen();
  });

  it('says when no provider covers the address', async () => {
    await renderPostNeed(undefined, { providerCount: 0 });

    await reachBudgetStep();

    expect(await screen.findByText(/No verified professional/)).toBeOnTheScreen();
  });

  it('resends with the same Idempotency-Key after a server failure', async () => {
    const { api } = await renderPostNeed();
    api.fail('post', '/needs', { status: 503, code: 'service_unavailable' });
    await postWithBudget('300');
    await screen.findByRole('alert');

    await pressButton('Post request');

    await waitFor(() => expect(api.getRequests('post', '/needs')).toHaveLength(2));
    const [firstRequest, secondRequest] = api.getRequests('post', '/needs');
    expect(secondRequest?.headers).toEqual(firstRequest?.headers);
  });

  it('returns to the photos when the server refuses one', async () => {
    const { api } = await renderPostNeed();
    api.fail('post', '/needs', { status: 422, code: 'photo_not_found' });

    await postWithBudget('300');

    expect(await screen.findByText('Photos')).toBeOnTheScreen();
  });

  it('restores the draft after a restart', async () => {
    await renderPostNeed();
    await fillField('Title', 'Replace a water heater');
    screen.unmount();

    await renderPostNeed();

    expect(await screen.findByDisplayValue('Replace a water heater')).toBeOnTheScreen();
  });

  it('does not offer to keep a repost as a draft', async () => {
    await renderPostNeed({ repostNeedId: 'need-1' });
    await fillField('Title', 'Repair a water heater');

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Discard' });
    expect(screen.queryByRole('button', { name: 'Keep as draft' })).toBeNull();
  });

  it('prefills a repost from the closed need', async () => {
    await renderPostNeed({ repostNeedId: 'need-1' });

    expect(await screen.findByDisplayValue('Replace a water heater')).toBeOnTheScreen();
  });
});
