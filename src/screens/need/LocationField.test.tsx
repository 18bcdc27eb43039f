import { act, screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/renderScreen';
import type { DeviceLocation, LocationPermission, PositionResult } from '../../adapters/location';
import { useLocationPicker, type PickedLocation } from '../../hooks/useLocationPicker';
import { LocationField } from './LocationField';

const crete = { lat: 35.33, lng: 25.14, regionName: 'Heraklion', areaName: 'Crete' };
const attica = { lat: 38.05, lng: 23.77, regionName: 'Irakleio', areaName: 'Attica' };
const purpose = 'Nearby professionals see the request.';

function LocationForm(): ReactElement {
  const [value, onChange] = useState<PickedLocation | null>(null);
  const picker = useLocationPicker({ value, onChange });
  return <LocationField picker={picker} label="Where?" purpose={purpose} />;
}

async function renderField(
  permission: LocationPermission = 'granted',
  position: PositionResult = { status: 'located', lat: crete.lat, lng: crete.lng },
): Promise<{ api: FakeApi; location: DeviceLocation }> {
  const api = createFakeApi();
  api.on('post', '/geo/reverse', crete);
  api.on('post', '/geo/resolve', { ...crete, alternatives: [attica] });
  const location = {
    getPermission: jest.fn().mockResolvedValue(permission),
    getPosition: jest.fn().mockResolvedValue(position),
  };
  await renderWithProviders(<LocationForm />, { api, adapters: { location } });
  return { api, location };
}

async function findAddress(text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Address or town'), text);
  await pressButton('Find address');
}

describe("LocationField with the device's position", () => {
  it('explains the permission before the system prompts', async () => {
    const { location } = await renderField('undetermined');

    await pressButton('Use my location');

    expect(await screen.findByText(purpose)).toBeOnTheScreen();
    expect(location.getPosition).not.toHaveBeenCalled();
  });

  it('names the town after the explanation is confirmed', async () => {
    await renderField('undetermined');

    await pressButton('Use my location');
    await pressButton('Continue');

    expect(await screen.findByText('Heraklion, Crete')).toBeOnTheScreen();
  });

  it.each([
    ['denied', /was not allowed/],
    ['disabled', /is switched off/],
    ['timeout', /took too long/],
    ['failed', /couldn't find your location/],
  ] as const)('says what to do when the result is %s', async (status, expectedMessage) => {
    await renderField('denied', { status });

    await pressButton('Use my location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('links to the settings when the permission is blocked', async () => {
    await renderField('blocked', { status: 'blocked' });

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
  });

  it('keeps an address that was found while the position was pending', async () => {
    const { api, location } = await renderField();
    api.on('post', '/geo/resolve', { ...attica, alternatives: [] });
    let resolvePosition: (position: PositionResult) => void;
    jest
      .mocked(location.getPosition)
      .mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await pressButton('Use my location');
    await findAddress('Ηράκλειο Αττικής');
    await screen.findByText('Irakleio, Attica');

    await act(async () => resolvePosition({ status: 'located', ...crete }));

    await expect(screen.findByText('Heraklion, Crete')).rejects.toThrow();
  });

  it('refuses a position outside Greece', async () => {
    const { api } = await renderField();
    api.fail('post', '/geo/reverse', { status: 422, code: 'outside_greece' });

    await pressButton('Use my location');

    expect(await screen.findByText(/Greece/)).toBeOnTheScreen();
  });
});

describe('LocationField with a typed address', () => {
  it('switches to an alternative town and offers the first match back', async () => {
    await renderField();
    await findAddress('Ηράκλειο');

    await pressButton('Irakleio, Attica');

    expect(screen.getByRole('button', { name: 'Heraklion, Crete' })).toBeOnTheScreen();
  });

  it('suggests a nearby town when the address is not found', async () => {
    const { api } = await renderField();
    api.fail('post', '/geo/resolve', { status: 404, code: 'address_not_found' });

    await findAddress('asdfgh');

    expect(await screen.findByText(/Address not found, try a nearby town/)).toBeOnTheScreen();
  });

  it('keeps the typed text when the location is changed', async () => {
    await renderField();
    await findAddress('Ηράκλειο');

    await pressButton('Change location');

    expect(screen.getByDisplayValue('Ηράκλειο')).toBeOnTheScreen();
  });
});
