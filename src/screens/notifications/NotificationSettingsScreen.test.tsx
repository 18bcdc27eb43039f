import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/fakeAdapters';
import { createFakeApi } from '../../../test/fakeApi';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { Push } from '../../adapters/push';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const path = '/me/notification-preferences';

async function renderSettings(push: Partial<Push> = {}): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', path, { mutedGroups: ['visits'] });
  const adapters = { push: { ...createFakeAdapters().push, ...push } };
  const result = await renderScreen(NotificationSettingsScreen, { api, adapters });
  await screen.findByLabelText('Quotes');
  return result;
}

/** The native switch names its state `value` on iOS and `on` on Android. */
function isSwitchOn(label: string): boolean {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

it('shows a muted group as off', async () => {
  await renderSettings();

  expect(isSwitchOn('Visits')).toBe(false);
});

it('leaves out new jobs for a user who is not a provider', async () => {
  await renderSettings();

  expect(screen.queryByText('New jobs')).toBeNull();
});

it('mutes a group', async () => {
  const { api } = await renderSettings();
  api.on('patch', path, { mutedGroups: ['visits', 'quotes'] });

  fireEvent(screen.getByLabelText('Quotes'), 'valueChange', false);

  await waitFor(() =>
    expect(api.getRequests('patch', path)[0]?.body).toEqual({ group: 'quotes', isMuted: true }),
  );
});

it('switches back when the change is not saved', async () => {
  const { api } = await renderSettings();
  api.fail('patch', path, { status: 500, code: 'internal_error' });

  fireEvent(screen.getByLabelText('Quotes'), 'valueChange', false);

  await screen.findByRole('alert');
  await waitFor(() => expect(isSwitchOn('Quotes')).toBe(true));
});

it('drops the explanation once the permission is granted', async () => {
  await renderSettings({
    getPermission: async () => 'undetermined',
    requestPermission: async () => 'granted',
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(screen.queryByText('Hear about it first')).not.toBeOnTheScreen());
});

it("points to the phone's settings after a denial", async () => {
  await renderSettings({ getPermission: async () => 'denied' });

  expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
});
