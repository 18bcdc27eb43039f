import { screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '../../test/connectivity';
import { createFakeApi } from '../../test/fakeApi';
import { createFakeBilling, testProof } from '../../test/fakeBilling';
import { createPurchase } from '../../test/paymentFactories';
import { renderHookWithProviders, type RenderOptions } from '../../test/renderScreen';
import type { BillingGateway } from '../adapters/billing';
import { useResumePurchases } from './useBoost';

async function launchWithUnfinishedPurchase(options: RenderOptions = {}): Promise<BillingGateway> {
  const api = createFakeApi();
  api.on('post', '/quotes/{id}/boost/confirm', createPurchase());
  const billing = createFakeBilling({
    listUnfinishedTransactions: jest.fn(async () => [{ quoteId: 'quote-1', proof: testProof }]),
  });
  await renderHookWithProviders(useResumePurchases, { api, adapters: { billing }, ...options });
  return billing;
}

describe('useResumePurchases', () => {
  it('completes an unfinished purchase at launch and says so', async () => {
    await launchWithUnfinishedPurchase();

    expect(await screen.findByText('Your boost purchase went through.')).toBeOnTheScreen();
  });

  it('completes it on reconnect after an offline launch', async () => {
    const billing = await launchWithUnfinishedPurchase({ isOnline: false });

    setOnline(true);

    await waitFor(() => expect(billing.finishTransaction).toHaveBeenCalledWith(testProof));
  });

  it('waits while nobody is signed in', async () => {
    const billing = await launchWithUnfinishedPurchase({ user: null });

    expect(billing.listUnfinishedTransactions).not.toHaveBeenCalled();
  });
});
