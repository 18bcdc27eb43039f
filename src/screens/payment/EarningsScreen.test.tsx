import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createEarnings } from '../../../test/paymentFactories';
import { renderScreen, renderWithProviders } from '../../../test/renderScreen';
import type { PaidNeed } from '../../hooks/useEarnings';
import { EarningsScreen } from './EarningsScreen';
import { EarningsSummary } from './EarningsSummary';

const paidNeed: PaidNeed = {
  id: 'need-1',
  title: 'Replace a water heater',
  category: 'technical',
  amountCents: 21_000,
  paidAt: '2026-03-10T10:00:00.000Z',
};

function createApi(items = [paidNeed]): FakeApi {
  const api = createFakeApi();
  api.on('get', '/me/earnings', createEarnings());
  api.on('get', '/me/earnings/paid-needs', { items, nextCursor: null });
  return api;
}

describe('EarningsScreen', () => {
  it('shows the amount awaiting payment and the win rate', async () => {
    await renderScreen(EarningsScreen, { api: createApi() });

    expect(await screen.findByText('€90')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('labels each bar with its month and amount', async () => {
    await renderScreen(EarningsScreen, { api: createApi() });

    expect(await screen.findByRole('img', { name: 'February 2026: €500' })).toBeOnTheScreen();
  });

  it("shows each month's amount beside its bar", async () => {
    await renderScreen(EarningsScreen, { api: createApi() });

    expect(await screen.findByRole('img', { name: /^February/ })).toHaveTextContent(/€500/);
    expect(screen.getByRole('img', { name: /^March/ })).toHaveTextContent(/€210/);
  });

  it('lists the months from the newest back to the first with a payment', async () => {
    const api = createApi();
    const months = [
      { month: '2026-01-01', amountCents: 0, needCount: 0 },
      { month: '2026-02-01', amountCents: 50_000, needCount: 2 },
      { month: '2026-03-01', amountCents: 0, needCount: 0 },
    ];
    api.on('get', '/me/earnings', createEarnings({ months }));
    await renderScreen(EarningsScreen, { api });

    expect(await screen.findAllByRole('img', { name: /2026/ })).toEqual([
      screen.getByRole('img', { name: 'March 2026: €0' }),
      screen.getByRole('img', { name: 'February 2026: €500' }),
    ]);
  });

  it('opens the receipt of a paid need', async () => {
    const { getCurrentRoute } = await renderScreen(EarningsScreen, { api: createApi() });

    await userEvent.press(await screen.findByRole('button', { name: /Replace a water heater/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Receipt', params: { needId: 'need-1' } });
  });

  it('points a provider without payments to open needs', async () => {
    await renderScreen(EarningsScreen, { api: createApi([]) });

    expect(await screen.findByRole('button', { name: 'Find jobs' })).toBeOnTheScreen();
  });
});

describe('EarningsSummary', () => {
  it('opens Earnings', async () => {
    const { getCurrentRoute } = await renderWithProviders(<EarningsSummary />, {
      api: createApi(),
    });

    await userEvent.press(
      await screen.findByRole('button', { name: 'Earnings: €210 paid this month' }),
    );

    expect(getCurrentRoute()?.name).toBe('Earnings');
  });
});
