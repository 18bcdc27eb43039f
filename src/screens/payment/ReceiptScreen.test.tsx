import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { createPayment } from '../../../test/paymentFactories';
import { renderScreen } from '../../../test/renderScreen';
import type { Receipt } from '../../hooks/usePayments';
import { ReceiptScreen } from './ReceiptScreen';

async function renderReceipt(fields: Partial<Receipt> = {}): Promise<void> {
  const api = createFakeApi();
  api.on('get', '/needs/{id}/receipt', {
    payment: createPayment(),
    viewerRole: 'client',
    title: 'Replace a water heater',
    category: 'technical',
    budgetCents: 30_000,
    clientName: 'Eleni Markaki',
    providerName: 'Nikos Pappas',
    ...fields,
  });
  await renderScreen(ReceiptScreen, { name: 'Receipt', params: { needId: 'need-1' }, api });
}

describe('ReceiptScreen', () => {
  it.each<[string, Partial<Receipt>, string]>([
    ['the transaction reference', {}, 'charge-1'],
    ['the saving to the client', {}, '€90 less than your budget'],
    [
      'the full amount to the provider',
      { viewerRole: 'provider' },
      'You keep all €210. No commission.',
    ],
    ['a refund', { payment: createPayment({ status: 'refunded' }) }, 'Refunded'],
    ['an erased party as a deleted user', { providerName: null }, 'Deleted user'],
    ['the category of a need without a title', { title: '' }, 'Technical services'],
  ])('shows %s', async (_description, fields, expectedText) => {
    await renderReceipt(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
