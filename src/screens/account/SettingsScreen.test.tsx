import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

describe('SettingsScreen', () => {
  it('changes the language', async () => {
    const api = createFakeApi();
    api.on('patch', '/me', createUser({ locale: 'el' }));
    await renderScreen(SettingsScreen, { name: 'Settings', api });

    await userEvent.press(screen.getByRole('radio', { name: 'Ελληνικά' }));

    expect(await screen.findByRole('heading', { name: 'Ρυθμίσεις' })).toBeOnTheScreen();
  });

  it('stores the chosen appearance', async () => {
    await renderScreen(SettingsScreen, { name: 'Settings' });
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(await AsyncStorage.getItem('timio.appearance')).toBe('dark');
  });

  it('restores the stored appearance', async () => {
    await AsyncStorage.setItem('timio.appearance', 'dark');
    await renderScreen(SettingsScreen, { name: 'Settings' });
    expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
  });

  it('hands the exported data to the share sheet', async () => {
    const dataExport = { exportedAt: '2027-01-10T10:00:00.000Z', account: {}, records: {} };
    const api = createFakeApi();
    api.on('get', '/me/export', dataExport);
    const { adapters } = await renderScreen(SettingsScreen, { name: 'Settings', api });

    await pressButton(/Export my data/);

    await waitFor(() =>
      expect(adapters.shareJsonFile).toHaveBeenCalledWith('timio-data.json', dataExport),
    );
  });

  it('blocks the export while offline', async () => {
    await renderScreen(SettingsScreen, { name: 'Settings', isOnline: false });
    await pressButton(/Export my data/);
    expect(await screen.findByRole('alert')).toHaveTextContent(/You are offline/);
  });

  it('returns a provider to Home after switching role', async () => {
    const { getCurrentRoute } = await renderScreen(SettingsScreen, {
      name: 'Settings',
      user: createUser({ isProvider: true }),
    });
    await pressButton('Switch to client');
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('does not offer a suspended user the provider form', async () => {
    const user = createUser({ suspensionReason: 'Fake requests' });
    await renderScreen(SettingsScreen, { name: 'Settings', user });
    expect(screen.queryByRole('button', { name: 'Become a professional' })).toBeNull();
  });

  it('shows progress while the server is slow to sign out', async () => {
    const api = createFakeApi();
    api.on('post', '/auth/sign-out', () => new Promise<never>(() => undefined));
    await renderScreen(SettingsScreen, { name: 'Settings', api });
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Yes, sign out' })).toBeBusy();
  });

  it('signs out after a confirmation', async () => {
    const api = createFakeApi();
    api.on('post', '/auth/sign-out', undefined);
    const { adapters } = await renderScreen(SettingsScreen, { name: 'Settings', api });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBeNull());
  });
});
