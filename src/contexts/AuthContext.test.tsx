import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createUser } from '../../test/factories';
import { createFakeApi, type FakeApi } from '../../test/fakeApi';
import { setOnline } from '../../test/connectivity';
import { pressButton } from '../../test/pressButton';
import { prepareDevice, testApiUrl, testToken, type RenderOptions } from '../../test/renderScreen';
import type { Adapters } from '../adapters/adapters';
import { Button } from '../components/Button';
import { useSignIn } from '../hooks/useSignIn';
import { getAccountStorageKey } from '../services/accountStorage';
import { loadSession } from '../services/sessionStorage';
import { AppProviders } from './AppProviders';
import { useAuth } from './AuthContext';

const eleni = createUser();
const nikos = createUser({ id: 'nikos', displayName: 'Nikos Pappas' });
const fetchList = jest.fn<Promise<string>, []>();

function SignedInView(): ReactElement {
  const { session, signOut } = useAuth();
  const { data = 'No list' } = useQuery({ queryKey: ['list'], queryFn: fetchList });
  return (
    <>
      <Text>{session?.user.displayName}</Text>
      <Text>{data}</Text>
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

function SessionView(): ReactElement {
  const signIn = useSignIn();
  return useAuth().session ? (
    <SignedInView />
  ) : (
    <Button label="Sign in" onPress={() => signIn.mutate()} />
  );
}

/** Starts from whatever the device has stored, as App does. */
async function launchApp(adapters: Adapters): Promise<void> {
  const session = await loadSession(adapters.tokenStorage);
  render(
    <AppProviders apiUrl={testApiUrl} adapters={adapters} initialSession={session}>
      <SessionView />
    </AppProviders>,
  );
  await screen.findByRole('button');
}

async function launchNewDevice(options: RenderOptions = {}): ReturnType<typeof prepareDevice> {
  const device = await prepareDevice(options);
  await launchApp(device.adapters);
  return device;
}

async function waitUntilListIsStored(): Promise<void> {
  const cacheKey = getAccountStorageKey(eleni.id, 'queries');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(cacheKey)).toContain('List of Eleni'),
  );
}

beforeEach(() => fetchList.mockResolvedValue('List of Eleni'));

it('stays signed in and shows cached lists when launched offline', async () => {
  const { adapters } = await launchNewDevice();
  await waitUntilListIsStored();
  screen.unmount();

  setOnline(false);
  await launchApp(adapters);

  expect(screen.getByText('List of Eleni')).toBeOnTheScreen();
});

it("shows nothing of one user's cache to the next", async () => {
  const { api } = await launchNewDevice();
  api.on('post', '/auth/sign-out', undefined);
  api.on('post', '/auth/google', { token: 'token-of-nikos', user: nikos });
  await waitUntilListIsStored();
  fetchList.mockReturnValue(new Promise(() => undefined));

  await pressButton('Sign out');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));

  await screen.findByText('Nikos Pappas');
  expect(screen.getByText('No list')).toBeOnTheScreen();
});

it('leaves nothing of the account in storage after sign-out', async () => {
  const { api, adapters } = await launchNewDevice();
  api.on('post', '/auth/sign-out', undefined);
  await waitUntilListIsStored();

  await pressButton('Sign out');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});

it('signs out while offline', async () => {
  await launchNewDevice({ isOnline: false });
  await pressButton('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a sign-out that has not reached the server', () => {
  async function signOutOffline(): ReturnType<typeof prepareDevice> {
    const device = await launchNewDevice({ isOnline: false });
    device.api.on('post', '/auth/sign-out', undefined);
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    return device;
  }

  function getSignOutCredentials(api: FakeApi): unknown[] {
    return api.getRequests('post', '/auth/sign-out').map(({ headers }) => headers.Authorization);
  }

  function waitUntilNoneIsPending({ tokenStorage }: Adapters): Promise<void> {
    return waitFor(async () => expect(await tokenStorage.getSignedOutTokens()).toEqual([]));
  }

  /** Signs Nikos in while Eleni's sign-out keeps failing. */
  async function signInNextUser(api: FakeApi): Promise<void> {
    api.drop('post', '/auth/sign-out');
    api.on('post', '/auth/google', { token: 'token-of-nikos', user: nikos });
    api.on('get', '/me', nikos);
    setOnline(true);
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByText('Nikos Pappas');
  }

  it('is sent when the connection returns', async () => {
    const { api } = await signOutOffline();

    setOnline(true);

    await waitFor(() => expect(getSignOutCredentials(api)).toEqual([`Bearer ${testToken}`]));
  });

  it('is sent after a restart', async () => {
    const { api, adapters } = await signOutOffline();
    await screen.unmountAsync();

    setOnline(true);
    await launchApp(adapters);

    await waitFor(() => expect(getSignOutCredentials(api)).toEqual([`Bearer ${testToken}`]));
  });

  it('is sent again after a server error', async () => {
    const { api } = await launchNewDevice();
    api.fail('post', '/auth/sign-out', { status: 500, code: 'internal_error' });

    await pressButton('Sign out');

    await waitFor(() => expect(getSignOutCredentials(api).length).toBeGreaterThan(1));
  });

  it('leaves no token in storage once it succeeds', async () => {
    const { adapters } = await signOutOffline();
    expect(await adapters.tokenStorage.getSignedOutTokens()).toEqual([testToken]);

    setOnline(true);

    await waitUntilNoneIsPending(adapters);
  });

  it('does not restore the session at the next launch', async () => {
    const { adapters } = await prepareDevice({ isOnline: false });
    await adapters.tokenStorage.setSignedOutTokens([testToken]);

    await launchApp(adapters);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it("never carries the next user's token", async () => {
    const { api, adapters } = await signOutOffline();
    await signInNextUser(api);

    api.on('post', '/auth/sign-out', undefined);

    await waitUntilNoneIsPending(adapters);
    expect(new Set(getSignOutCredentials(api))).toEqual(new Set([`Bearer ${testToken}`]));
  });

  it("keeps the next user's session when it gets a 401", async () => {
    const { api, adapters } = await signOutOffline();
    await signInNextUser(api);

    api.fail('post', '/auth/sign-out', { status: 401, code: 'unauthenticated' });

    await waitUntilNoneIsPending(adapters);
    expect(screen.getByText('Nikos Pappas')).toBeOnTheScreen();
  });
});

it('signs out after a 401', async () => {
  const api = createFakeApi();
  api.fail('get', '/me', { status: 401, code: 'unauthenticated' });
  await launchNewDevice({ api });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('says why a 401 ended the session', async () => {
  const api = createFakeApi();
  api.fail('get', '/me', { status: 401, code: 'unauthenticated' });
  await launchNewDevice({ api });
  expect(await screen.findByRole('alert')).toHaveTextContent(/sign in again/i);
});

it('shows no message for a 401 during a sign-out', async () => {
  const { api } = await launchNewDevice();
  api.fail('post', '/auth/sign-out', { status: 401, code: 'unauthenticated' });
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByRole('alert')).toBeNull();
});

it('ignores a token that outlived a reinstall', async () => {
  const { adapters } = await prepareDevice({});
  await AsyncStorage.clear();
  await launchApp(adapters);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('sends nothing when Google sign-in is cancelled', async () => {
  const { api } = await launchNewDevice({
    user: null,
    adapters: { googleSignIn: { requestIdToken: async () => null } },
  });
  await pressButton('Sign in');
  expect(api.getRequests('post', '/auth/google')).toHaveLength(0);
});
