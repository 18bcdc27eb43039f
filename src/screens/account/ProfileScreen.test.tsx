import { screen, userEvent } from '@testing-library/react-native';

import { createUser } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { Schemas, User } from '../../services/apiTypes';
import { ProfileScreen } from './ProfileScreen';

const providerProfile: Schemas['OwnProviderProfile'] = {
  userId: createUser().id,
  categories: ['technical'],
  bio: '',
  baseLat: 35.34,
  baseLng: 25.14,
  regionName: 'Heraklion',
  radiusKm: 30,
  verification: 'rejected',
  ratingAvg: null,
  ratingCount: 0,
  completedCount: 0,
};

async function renderProfile(userFields: Partial<User> = {}): Promise<RenderResult> {
  const api = createFakeApi();
  api.on('get', '/me/provider-profile', providerProfile);
  api.on('get', '/me/savings', { savedCents: 9000, paidNeedCount: 1 });
  api.on('get', '/me/earnings', {
    paidThisMonthCents: 21000,
    awaitingPaymentCents: 0,
    winRatePercent: null,
    months: [],
  });
  return renderScreen(ProfileScreen, { api, user: createUser(userFields) });
}

describe('ProfileScreen', () => {
  it("shows a client's savings", async () => {
    await renderProfile();
    expect(await screen.findByText('€90')).toBeOnTheScreen();
  });

  it('leads a client to the provider form', async () => {
    const { getCurrentRoute } = await renderProfile();
    await pressButton('Become a professional');
    expect(getCurrentRoute()?.name).toBe('ProviderProfileForm');
  });

  it("shows a provider's verification status", async () => {
    await renderProfile({ isProvider: true });
    expect(await screen.findByText(/^Rejected/)).toBeOnTheScreen();
  });

  it('returns to Home when the role is switched', async () => {
    const { getCurrentRoute } = await renderProfile({ isProvider: true });
    await userEvent.press(screen.getByRole('radio', { name: 'Client' }));
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('stays on the screen when the current role is pressed', async () => {
    const { getCurrentRoute } = await renderProfile({ isProvider: true });
    const expectedRoute = getCurrentRoute();
    await userEvent.press(screen.getByRole('radio', { name: 'Professional' }));
    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  it('gives the reason for a suspension', async () => {
    await renderProfile({ suspensionReason: 'Fake requests' });
    expect(await screen.findByText('Reason: Fake requests')).toBeOnTheScreen();
  });

  it('links to a pending deletion', async () => {
    const { getCurrentRoute } = await renderProfile({
      deletionRequestedAt: '2027-01-10T10:00:00.000Z',
    });
    await pressButton('See what’s left');
    expect(getCurrentRoute()?.name).toBe('DeleteAccount');
  });
});
