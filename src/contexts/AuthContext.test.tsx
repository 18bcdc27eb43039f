import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createUser } from '../../test/factories';
import { createFakeApi } from '../../test/fakeApi';
import { setOnline } from '../../test/connectivity';
import { pressButton } from '../../test/pressButton';
import { prepareDevice, testApiUrl, type RenderOptions } from '../../test/renderScreen';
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
