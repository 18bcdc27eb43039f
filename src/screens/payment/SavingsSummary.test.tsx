import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { renderWithProviders } from '../../../test/renderScreen';
import { SavingsSummary } from './SavingsSummary';

async function renderSavings(savedCents: number, paidNeedCount: number): Promise<void> {
  const api = createFakeApi();
  api.on('get', '/me/savings', { savedCents, paidNeedCount });
  await renderWithProviders(<SavingsSummary />, { api });
}

describe('SavingsSummary', () => {
  it('shows the total saved', async () => {
    await renderSavings(125_000, 3);

    expect(await screen.findByText('€1,250')).toBeOnTheScreen();
  });

  it('explains the figure before the first payment', async () => {
    await renderSavings(0, 0);

    expect(await screen.findByText(/After your first paid job/)).toBeOnTheScreen();
  });
});
