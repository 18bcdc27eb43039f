import { screen, userEvent } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createMyNeed } from '../../../test/needFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import type { MyNeed } from '../../hooks/useNeeds';
import { MyNeedsScreen } from './MyNeedsScreen';

function createHomeApi(): FakeApi {
  const api = createFakeApi();
  api.on('get', '/me/notifications', { items: [], nextCursor: null, unreadCount: 0 });
  return api;
}

function renderMyNeeds(items: MyNeed[]): ReturnType<typeof renderScreen> {
  const api = createHomeApi();
  api.on('get', '/me/needs', { items, nextCursor: null });
  return renderScreen(MyNeedsScreen, { name: 'Home', api });
}

describe('MyNeedsScreen', () => {
  it('offers to post when there are no needs', async () => {
    const { getCurrentRoute } = await renderMyNeeds([]);

    await pressButton('Post a request');

    expect(getCurrentRoute()).toMatchObject({ name: 'PostNeed' });
  });

  it('prefills the form with the pressed category', async () => {
    const { getCurrentRoute } = await renderMyNeeds([]);

    await pressButton('Technical');

    expect(getCurrentRoute()).toMatchObject({
      name: 'PostNeed',
      params: { category: 'technical' },
    });
  });

  it('gives each group one heading', async () => {
    await renderMyNeeds([
      createMyNeed({ id: 'need-1', group: 'waiting', status: 'completed' }),
      createMyNeed({ id: 'need-2' }),
      createMyNeed({ id: 'need-3' }),
    ]);

    expect(await screen.findByRole('heading', { name: 'Waiting for you' })).toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: 'Open' })).toHaveLength(1);
  });

  it('shows the lowest quote of an open need', async () => {
    await renderMyNeeds([createMyNeed({ quoteAmountsCents: [21_000, 28_000] })]);

    expect(await screen.findByText('From €210')).toBeOnTheScreen();
  });

  it('says how long is left to confirm finished work', async () => {
    const autoCompleteAt = addHours(new Date(), 6 * 24 + 1).toISOString();
    await renderMyNeeds([
      createMyNeed({ group: 'waiting', status: 'done_by_provider', autoCompleteAt }),
    ]);

    expect(await screen.findByText(/Confirm within 6 days/)).toBeOnTheScreen();
  });

  it('claims no saving for a disputed need', async () => {
    await renderMyNeeds([createMyNeed({ status: 'disputed', savingsPercent: 30 })]);
    await screen.findByText('Replace a water heater');

    expect(screen.queryByText('30% saved')).toBeNull();
  });

  it('opens the pressed need', async () => {
    const { getCurrentRoute } = await renderMyNeeds([createMyNeed()]);

    await pressButton(/Replace a water heater/);

    expect(getCurrentRoute()).toMatchObject({ name: 'NeedDetail', params: { needId: 'need-1' } });
  });

  it('loads the list on Retry after a failure', async () => {
    const api = createHomeApi();
    api.fail('get', '/me/needs', { status: 500, code: 'internal_error' });
    await renderScreen(MyNeedsScreen, { name: 'Home', api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('get', '/me/needs', { items: [createMyNeed()], nextCursor: null });

    await userEvent.press(retryButton);

    expect(await screen.findByText('Replace a water heater')).toBeOnTheScreen();
  });
});
