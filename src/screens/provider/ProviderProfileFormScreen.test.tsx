import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createOwnProviderProfile } from '../../../test/providerFactories';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import { ProviderProfileFormScreen } from './ProviderProfileFormScreen';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.on('get', '/me/provider-profile', createOwnProviderProfile());
  api.on('put', '/me/provider-profile', createOwnProviderProfile());
  api.on('post', '/geo/resolve', {
    lat: 38.25,
    lng: 21.73,
    regionName: 'Patras',
    areaName: 'Achaea',
    alternatives: [],
  });
});

function renderForm(isProvider: boolean): Promise<RenderResult> {
  const user = createUser({ isProvider });
  return renderScreen(ProviderProfileFormScreen, { name: 'ProviderProfileForm', api, user });
}

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('asks for a category and a base', async () => {
  await renderForm(false);

  await pressControl('button', 'Continue');

  expect(await screen.findByText('Choose at least one category.')).toBeOnTheScreen();
  expect(screen.getByText('Set your base.')).toBeOnTheScreen();
});

test('leads a new provider on to Verification', async () => {
  const { getCurrentRoute } = await renderForm(false);
  await pressControl('checkbox', 'Technical');
  await userEvent.paste(screen.getByLabelText('Address or town'), 'Patra');
  await pressControl('button', 'Find address');
  await screen.findByText('Patras, Achaea');

  await pressControl('button', 'Continue');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Verification'));
});

test('saves changed categories and radius with the existing base', async () => {
  await renderForm(true);
  await pressControl('checkbox', 'Home');
  await pressControl('radio', '100 km');

  await pressControl('button', 'Save');

  await screen.findByText('Profile saved');
  expect(api.getRequests('put', '/me/provider-profile')[0]?.body).toMatchObject({
    categories: ['technical'],
    radiusKm: 100,
    baseLat: 35.3387,
    baseLng: 25.1442,
  });
});

test('looks up a typed address on Continue', async () => {
  await renderForm(false);
  await userEvent.paste(screen.getByLabelText('Address or town'), 'Patra');

  await pressControl('button', 'Continue');

  expect(await screen.findByText('Patras, Achaea')).toBeOnTheScreen();
});

test('names the base above the button when only the base is missing', async () => {
  await renderForm(false);
  await pressControl('checkbox', 'Technical');

  await pressControl('button', 'Continue');

  expect(await screen.findByText('Check your base.')).toBeOnTheScreen();
});
