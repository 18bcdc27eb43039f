import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { setOnline } from '../../../test/connectivity';
import { createUser } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import {
  createBrowseNeed,
  createBrowsePage,
  createOwnProviderProfile,
  secondOfThree,
} from '../../../test/providerFactories';
import { renderScreen, type RenderOptions, type RenderResult } from '../../../test/renderScreen';
import * as textModule from '../../components/Text';
import { BrowseScreen } from './BrowseScreen';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.on('get', '/me/provider-profile', createOwnProviderProfile());
  api.on('get', '/needs', createBrowsePage([createBrowseNeed()]));
  api.on('get', '/me/notifications', { items: [], nextCursor: null, unreadCount: 0 });
});

afterEach(() => jest.restoreAllMocks());

function renderBrowse(options: RenderOptions = {}): Promise<RenderResult> {
  return renderScreen(BrowseScreen, { api, user: createUser({ isProvider: true }), ...options });
}

function waitForQuery(expectedQuery: object): Promise<void> {
  return waitFor(() =>
    expect(api.getRequests('get', '/needs').at(-1)?.query).toMatchObject(expectedQuery),
  );
}

test('opens a need from its card', async () => {
  const { getCurrentRoute } = await renderBrowse();

  await pressButton(/Replace a water heater/);

  expect(getCurrentRoute()).toMatchObject({ name: 'NeedDetail', params: { needId: 'need-1' } });
});

test.each([
  ['en', 'You are 2nd of 3 · from €210'],
  ['el', '2η θέση στις 3 · από 210 €'],
] as const)('shows the own rank in %s', async (language, expectedText) => {
  api.on('get', '/needs', createBrowsePage([createBrowseNeed({ standing: secondOfThree })]));

  await renderBrowse({ language, user: createUser({ isProvider: true, locale: language }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('filters by category', async () => {
  await renderBrowse();

  await userEvent.press(await screen.findByRole('radio', { name: 'Home' }));

  await waitForQuery({ category: 'home' });
});

test('sorts by nearest', async () => {
  await renderBrowse();

  await pressButton('Newest');
  await userEvent.press(screen.getByRole('radio', { name: 'Nearest' }));

  await waitForQuery({ sort: 'nearest' });
});

test('searches for the trimmed text', async () => {
  await renderBrowse();

  await userEvent.paste(screen.getByLabelText('Search jobs'), ' heater ');

  await waitForQuery({ search: 'heater' });
});

test('explains the location before the system prompts for it', async () => {
  const { adapters } = await renderBrowse();

  await screen.findByRole('button', { name: 'Use my location' });

  expect(adapters.location.getPosition).not.toHaveBeenCalled();
});

test("searches around the device's rounded position once it is allowed", async () => {
  await renderBrowse();

  await pressButton('Use my location');

  await waitForQuery({ lat: 35.34, lng: 25.14 });
});

test('falls back to the saved base when the location is denied', async () => {
  await renderBrowse({
    adapters: {
      location: {
        getPermission: async () => 'undetermined',
        getPosition: async () => ({ status: 'denied' }),
      },
    },
  });

  await pressButton('Use my location');

  expect(await screen.findByText(/so you see jobs around your base/)).toBeOnTheScreen();
  expect(api.getRequests('get', '/needs').at(-1)?.query).not.toHaveProperty('lat');
});

test('leads an unverified provider to Verification', async () => {
  api.on('get', '/me/provider-profile', createOwnProviderProfile({ verification: 'none' }));
  const { getCurrentRoute } = await renderBrowse();

  await pressButton(/Get verified to quote/);

  expect(getCurrentRoute()?.name).toBe('Verification');
});

test('offers to widen the area when it has no needs', async () => {
  api.on('get', '/needs', createBrowsePage([]));
  const { getCurrentRoute } = await renderBrowse();

  await pressButton('Edit area and categories');

  expect(getCurrentRoute()?.name).toBe('ProviderProfileForm');
});

test('steps through the needs that share a map pin', async () => {
  const tap = createBrowseNeed({ id: 'need-2', title: 'Fix a tap', budgetCents: 6000 });
  api.on('get', '/needs', createBrowsePage([createBrowseNeed(), tap]));
  await renderBrowse();

  await pressButton('Show map');
  await pressButton('2 jobs, budget up to €300');
  await pressButton('Next job');

  expect(screen.getByRole('button', { name: /Fix a tap/ })).toBeOnTheScreen();
});

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid("Android's back button on the map", () => {
  const cardName = /^Replace a water heater(?!, budget)/;

  async function selectPin(): Promise<RenderResult> {
    const result = await renderBrowse();
    await pressButton('Show map');
    await pressButton('Replace a water heater, budget €300');
    await screen.findByRole('button', { name: cardName });
    return result;
  }

  function pressBackButton(): void {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  test('closes the card and stays on the map', async () => {
    await selectPin();

    pressBackButton();

    expect(screen.queryByRole('button', { name: cardName })).toBeNull();
    expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
  });

  test('leaves the screen once the card is closed', async () => {
    const { getCurrentRoute } = await selectPin();

    pressBackButton();
    pressBackButton();

    expect(getCurrentRoute()?.name).toBe('Home');
  });

  test('returns from the opened need to its card', async () => {
    await selectPin();
    await pressButton(cardName);

    pressBackButton();

    expect(screen.getByRole('button', { name: cardName })).toBeOnTheScreen();
  });
});

test('keeps the last results when the position changes while offline', async () => {
  await renderBrowse();
  await screen.findByText('Replace a water heater');
  setOnline(false);

  await pressButton('Use my location');

  await waitFor(() => expect(screen.queryByText('Use my location')).toBeNull());
  expect(screen.getByText('Replace a water heater')).toBeOnTheScreen();
});

test("does not show another filter's results while offline", async () => {
  await renderBrowse();
  await screen.findByText('Replace a water heater');
  setOnline(false);

  await userEvent.press(screen.getByRole('radio', { name: 'Home' }));

  expect(screen.queryByText('Replace a water heater')).toBeNull();
});

test('does not claim that there are no matches while a filter loads', async () => {
  api.on('get', '/needs', createBrowsePage([]));
  await renderBrowse();
  await screen.findByText('No open jobs here right now');
  api.on('get', '/needs', () => new Promise<never>(() => undefined));

  await userEvent.press(screen.getByRole('radio', { name: 'Home' }));

  expect(screen.queryByText('No matching jobs')).toBeNull();
});

test('mounts only the first of 1,000 needs', async () => {
  const needs = Array.from({ length: 1000 }, (_, index) =>
    createBrowseNeed({ id: `need-${index}`, title: `Need ${index}` }),
  );
  api.on('get', '/needs', createBrowsePage(needs));

  await renderBrowse();

  await screen.findByText('Need 0');
  expect(screen.getAllByText(/^Need \d+$/).length).toBeLessThan(30);
});

test('renders no card again for a keystroke in the search field', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  await renderBrowse();
  await screen.findByText('Replace a water heater');
  renderText.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search jobs'), 'h');

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toContain('Jobs near you');
  expect(renderedTexts).not.toContain('Replace a water heater');
});
