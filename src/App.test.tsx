import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../test/factories';
import { createFakeApi, type FakeApi } from '../test/fakeApi';
import { prepareDevice, testApiUrl, type RenderOptions } from '../test/renderScreen';
import { App } from './App';

const emptyList = { items: [], nextCursor: null, unreadCount: 0 };

// Without a connection the tabs' screens send no requests, which keeps these tests about navigation.
async function launchApp(options: RenderOptions = {}): Promise<FakeApi> {
  const { api, adapters } = await prepareDevice({ isOnline: false, ...options });
  await renderAsync(<App apiUrl={testApiUrl} adapters={adapters} />);
  return api;
}

async function findTabNames(): Promise<string[]> {
  return (await screen.findAllByRole('tab')).map((tab) => tab.props.accessibilityLabel);
}

function createClientApi(): FakeApi {
  const api = createFakeApi();
  api.on('get', '/me/needs', () => new Promise(() => undefined));
  api.on('get', '/me/notifications', emptyList);
  api.on('get', '/me/threads', emptyList);
  return api;
}

it('opens Welcome when signed out', async () => {
  await launchApp({ user: null });
  expect(await screen.findByRole('button', { name: /Google/ })).toBeOnTheScreen();
});

it('asks a new user for a phone number before the tabs', async () => {
  await launchApp({ user: createUser({ phone: null }) });
  expect(await screen.findByLabelText(/phone/i)).toBeOnTheScreen();
});

it("opens the client's tabs", async () => {
  await launchApp();
  expect(await findTabNames()).toEqual(['My Needs', 'Post', 'Messages', 'Profile']);
});

it("opens the provider's tabs for a provider", async () => {
  await launchApp({ user: createUser({ isProvider: true }) });
  expect(await findTabNames()).toEqual(['Browse', 'My Quotes', 'Messages', 'Profile']);
});

it('opens the form of a new need above the tabs', async () => {
  await launchApp();
  await userEvent.press(await screen.findByRole('tab', { name: 'Post' }));
  expect(await screen.findByText(/Step 1 of 3/)).toBeOnTheScreen();
});

it('announces unread messages on their tab', async () => {
  const api = createClientApi();
  api.on('get', '/me/threads', { ...emptyList, unreadCount: 2 });
  await launchApp({ api, isOnline: true });
  expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

it("sends the app's language to the server when it differs", async () => {
  const api = createClientApi();
  api.on('patch', '/me', createUser({ locale: 'el' }));
  await launchApp({ api, isOnline: true, language: 'el' });
  await waitFor(() => expect(api.getRequests('patch', '/me')[0]?.body).toEqual({ locale: 'el' }));
});
