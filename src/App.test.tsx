import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { createUser } from '../test/factories';
import { createFakeApi, type FakeApi } from '../test/fakeApi';
import { createChatServer } from '../test/renderLiveScreen';
import { prepareDevice, testApiUrl, type RenderOptions } from '../test/renderScreen';
import { App } from './App';

jest.mock('expo-splash-screen');
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(() => null) }));

const emptyList = { items: [], nextCursor: null, unreadCount: 0 };

// Without a connection the tabs' screens send no requests, which keeps these tests about navigation.
async function launchApp(options: RenderOptions = {}): Promise<FakeApi> {
  const { api, adapters } = await prepareDevice({ isOnline: false, ...options });
  render(<App apiUrl={testApiUrl} adapters={adapters} />);
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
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

it('requests each list once at launch', async () => {
  const api = createClientApi();
  const server = createChatServer();
  await launchApp({ api, isOnline: true, adapters: { createSocket: server.createSocket } });
  await waitFor(() => expect(server.sockets.size).toBe(1));
  await waitFor(() => expect(api.getRequests('get', '/me')).toHaveLength(2));
  expect(api.getRequests('get', '/me/threads')).toHaveLength(1);
});

describe('links', () => {
  const helpUrl = 'timio://help';

  function createSignInApi(): FakeApi {
    const api = createClientApi();
    api.on('get', '/me', createUser());
    api.on('post', '/auth/google', { token: 'token', user: createUser() });
    return api;
  }

  function openUrl(url: string): void {
    const { calls } = jest.mocked(Linking.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener({ url })));
  }

  async function signIn(): Promise<void> {
    fireEvent.press(await screen.findByRole('button', { name: /Google/ }));
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Google/ })).not.toBeOnTheScreen(),
    );
  }

  afterEach(() => jest.mocked(getLinkingURL).mockReturnValue(null));

  it('opens the link that launched the app', async () => {
    jest.mocked(getLinkingURL).mockReturnValue(helpUrl);
    await launchApp();
    expect(await screen.findByRole('heading', { name: /Help/ })).toBeOnTheScreen();
  });

  it('opens a link that arrived while signed out after the sign-in', async () => {
    await launchApp({ user: null, api: createSignInApi(), isOnline: true });
    await screen.findByRole('button', { name: /Google/ });
    openUrl(helpUrl);
    await signIn();
    expect(await screen.findByRole('heading', { name: /Help/ })).toBeOnTheScreen();
  });

  it("does not open one session's launch link in the next", async () => {
    jest.mocked(getLinkingURL).mockReturnValue(helpUrl);
    const api = createSignInApi();
    api.fail('get', '/me', { status: 401, code: 'unauthenticated' });
    await launchApp({ api, isOnline: true });
    await screen.findByRole('button', { name: /Google/ });
    api.on('get', '/me', createUser());

    await signIn();

    expect(await screen.findByRole('tab', { name: 'My Needs' })).toBeOnTheScreen();
  });

  it("opens the first tab for a link to the other role's tab", async () => {
    jest.mocked(getLinkingURL).mockReturnValue('timio://browse');
    await launchApp();
    expect(await screen.findByRole('tab', { name: 'My Needs' })).toBeSelected();
  });
});
