import { screen } from '@testing-library/react-native';

import { setOnline } from '../../../test/connectivity';
import { createConfig } from '../../../test/factories';
import { createFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createAwardedNeedDetail } from '../../../test/needFactories';
import { createPayment } from '../../../test/paymentFactories';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import type { NeedDetail } from '../../hooks/useNeeds';
import type { Payment } from '../../hooks/usePayments';
import { PaymentScreen } from './PaymentScreen';

function createApi(fields: Partial<NeedDetail> = {}): FakeApi {
  const api = createFakeApi();
  api.on(
    'get',
    '/needs/{id}',
    createAwardedNeedDetail({ status: 'completed', allowedActions: ['pay'], ...fields }),
  );
  return api;
}

function answerPayment(api: FakeApi, status: Payment['status']): FakeApi {
  const payment = createPayment({ status });
  const need = createAwardedNeedDetail(
    status === 'succeeded'
      ? { payment, status: 'paid', allowedActions: ['review'] }
      : { payment, status: 'completed', allowedActions: ['pay'] },
  );
  api.on('post', '/needs/{id}/payments', () => {
    api.on('get', '/needs/{id}', need);
    return payment;
  });
  return api;
}

function renderPayment(api: FakeApi): Promise<RenderResult> {
  return renderScreen(PaymentScreen, { name: 'Payment', params: { needId: 'need-1' }, api });
}

async function renderAndPay(api: FakeApi): Promise<RenderResult> {
  const result = await renderPayment(api);
  await pressButton('Pay €210.00');
  await pressButton('Confirm payment');
  return result;
}

describe('PaymentScreen', () => {
  it('shows the payee, the amount and the method', async () => {
    await renderPayment(createApi());

    expect(await screen.findByText('Nikos Pappas')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay €210.00' })).toBeOnTheScreen();
    expect(screen.getByText('Card')).toBeOnTheScreen();
  });

  it('sends nothing before the confirmation', async () => {
    const { api } = await renderPayment(createApi());

    await pressButton('Pay €210.00');

    expect(api.getRequests('post', '/needs/{id}/payments')).toEqual([]);
  });

  it('reports success with haptic feedback', async () => {
    const { adapters } = await renderAndPay(answerPayment(createApi(), 'succeeded'));

    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
    expect(adapters.haptics.notifySuccess).toHaveBeenCalled();
  });

  it('leads from success to the review', async () => {
    const { getCurrentRoute } = await renderAndPay(answerPayment(createApi(), 'succeeded'));

    await pressButton('Leave a review');

    expect(getCurrentRoute()).toMatchObject({ name: 'Review', params: { needId: 'need-1' } });
  });

  it('says that a decline charged nothing', async () => {
    await renderAndPay(answerPayment(createApi(), 'failed'));

    expect(await screen.findByText(/Nothing was charged/)).toBeOnTheScreen();
  });

  it('pays on Retry after a decline', async () => {
    await renderPayment(
      answerPayment(createApi({ payment: createPayment({ status: 'failed' }) }), 'succeeded'),
    );

    await pressButton('Retry');
    await pressButton('Confirm payment');

    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  });

  it('says that the charge may have gone through after a gateway timeout', async () => {
    await renderAndPay(answerPayment(createApi(), 'pending'));

    expect(await screen.findByText(/may have gone through/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('withdraws "Nothing was charged" when a retry gets no response', async () => {
    const api = createApi({ payment: createPayment({ status: 'failed' }) });
    api.drop('post', '/needs/{id}/payments');
    await renderPayment(api);

    await pressButton('Retry');
    await pressButton('Confirm payment');

    expect(await screen.findByText('Payment not confirmed yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing was charged/)).toBeNull();
  });

  it('blocks paying while offline', async () => {
    const { api } = await renderPayment(createApi());
    await pressButton('Pay €210.00');

    setOnline(false);
    await pressButton('Confirm payment');

    expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
    expect(api.getRequests('post', '/needs/{id}/payments')).toEqual([]);
  });

  it("shows the server's refusal in the confirmation sheet", async () => {
    const api = createApi();
    api.fail('post', '/needs/{id}/payments', { status: 403, code: 'forbidden' });

    await renderAndPay(api);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  it('offers no Pay when the server has no gateway', async () => {
    const api = createApi();
    api.on('get', '/config', createConfig({ capabilities: { payments: false, boost: false } }));
    await renderPayment(api);

    expect(await screen.findByText('Payments aren’t available yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  });

  it.each([
    ['awarded', 'Nothing to pay now'],
    ['disputed', 'Payment is on hold'],
    ['cancelled', 'This job was cancelled'],
  ] as const)('explains why a need that is %s cannot be paid', async (status, expectedTitle) => {
    await renderPayment(createApi({ status, allowedActions: [] }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  });
});
