import { screen, userEvent } from '@testing-library/react-native';

import { setOnline } from '../../../test/connectivity';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createFakeBilling, testProof } from '../../../test/fakeBilling';
import { createNeedDetail } from '../../../test/needFactories';
import { createPurchase } from '../../../test/paymentFactories';
import { renderScreen } from '../../../test/renderScreen';
import { unavailableBillingGateway, type BillingGateway } from '../../adapters/billing';
import type { NeedDetail } from '../../hooks/useNeeds';
import { BoostScreen } from './BoostScreen';

const ownQuote: NeedDetail['ownQuote'] = {
  id: 'quote-1',
  needId: 'need-1',
  providerId: 'provider-1',
  amountCents: 21_000,
  message: '',
  startDate: '2026-03-12',
  status: 'active',
  boosted: false,
  createdAt: '2026-03-10T10:00:00.000Z',
  updatedAt: '2026-03-10T10:00:00.000Z',
};

function createApi(fields: Partial<NeedDetail> = {}): FakeApi {
  const api = createFakeApi();
  api.on(
    'get',
    '/needs/{id}',
    createNeedDetail({ viewerRole: 'provider', ownQuote, allowedActions: ['boost'], ...fields }),
  );
  api.on('get', '/me/boost-offer', { priceCents: 299, creditCount: 0 });
  api.on('post', '/quotes/{id}/boost', createPurchase({ status: 'pending', appliedAt: null }));
  api.on('post', '/quotes/{id}/boost/confirm', createPurchase());
  api.on('post', '/quotes/{id}/boost/cancel', undefined);
  return api;
}

async function renderBoost(api: FakeApi, billing: BillingGateway): Promise<void> {
  const params = { needId: 'need-1', quoteId: 'quote-1' };
  await renderScreen(BoostScreen, { name: 'Boost', params, api, adapters: { billing } });
}

async function renderAndBuy(api: FakeApi, billing = createFakeBilling()): Promise<BillingGateway> {
  await renderBoost(api, billing);
  await userEvent.press(await screen.findByRole('button', { name: 'Boost for €2.99' }));
  return billing;
}

describe('BoostScreen', () => {
  it("boosts the quote with the store's proof", async () => {
    const api = createApi();
    await renderAndBuy(api);

    expect(await screen.findByText('Your quote is boosted')).toBeOnTheScreen();
    expect(api.getRequests('post', '/quotes/{id}/boost/confirm')[0]?.body).toEqual({
      proof: testProof,
    });
  });

  it('finishes the transaction once the server has recorded it', async () => {
    const billing = await renderAndBuy(createApi());

    await screen.findByText('Your quote is boosted');

    expect(billing.finishTransaction).toHaveBeenCalledWith(testProof);
  });

  it('cancels the pending purchase when the store fails', async () => {
    const api = createApi();
    await renderAndBuy(api, createFakeBilling({ purchase: async () => ({ status: 'failed' }) }));

    expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
    expect(api.getRequests('post', '/quotes/{id}/boost/cancel')).toHaveLength(1);
  });

  it('reports a failure when the server rejects the proof', async () => {
    const api = createApi();
    api.fail('post', '/quotes/{id}/boost/confirm', { status: 422, code: 'purchase_invalid' });
    await renderAndBuy(api);

    expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  it('leaves the transaction unfinished when the confirmation gets no response', async () => {
    const api = createApi();
    api.drop('post', '/quotes/{id}/boost/confirm');
    const billing = await renderAndBuy(api);

    expect(await screen.findByText('Purchase not confirmed yet')).toBeOnTheScreen();
    expect(billing.finishTransaction).not.toHaveBeenCalled();
  });

  it('does not offer an unconfirmed boost for sale again when Retry is blocked', async () => {
    const api = createApi();
    api.fail('post', '/quotes/{id}/boost/confirm', { status: 500, code: 'internal_error' });
    await renderAndBuy(api);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    setOnline(false);

    await userEvent.press(retryButton);

    await screen.findByText(/Nothing was sent/);
    expect(screen.getByText('Purchase not confirmed yet')).toBeOnTheScreen();
  });

  it('confirms an unfinished transaction without a second purchase', async () => {
    const listUnfinishedTransactions = jest.fn(async () => [
      { quoteId: 'quote-1', proof: testProof },
    ]);
    const billing = await renderAndBuy(
      createApi(),
      createFakeBilling({ listUnfinishedTransactions }),
    );

    await screen.findByText('Your quote is boosted');

    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('says that a purchase for a closed quote is kept', async () => {
    const api = createApi();
    api.on('post', '/quotes/{id}/boost/confirm', createPurchase({ appliedAt: null }));
    await renderAndBuy(api);

    expect(await screen.findByText('Your boost is saved')).toBeOnTheScreen();
  });

  it('spends a credit without opening the store', async () => {
    const api = createApi();
    api.on('get', '/me/boost-offer', { priceCents: 299, creditCount: 1 });
    api.on('post', '/quotes/{id}/boost', createPurchase());
    const billing = createFakeBilling();
    await renderBoost(api, billing);

    await userEvent.press(await screen.findByRole('button', { name: 'Use my paid boost' }));

    expect(await screen.findByText('Your quote is boosted')).toBeOnTheScreen();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('is not available in a build without billing', async () => {
    await renderBoost(createApi(), unavailableBillingGateway);

    expect(await screen.findByText('Boosts aren’t available')).toBeOnTheScreen();
  });

  it('refuses a quote that is no longer active', async () => {
    await renderBoost(createApi({ allowedActions: [] }), createFakeBilling());

    expect(await screen.findByText('This quote can’t be boosted')).toBeOnTheScreen();
  });
});
