import type { Schemas } from '../src/services/apiTypes';

export function createPayment(fields: Partial<Schemas['Payment']> = {}): Schemas['Payment'] {
  return {
    id: 'payment-1',
    needId: 'need-1',
    amountCents: 21_000,
    currency: 'EUR',
    status: 'succeeded',
    providerRef: 'charge-1',
    createdAt: '2026-03-10T10:00:00.000Z',
    settledAt: '2026-03-10T10:00:01.000Z',
    ...fields,
  };
}

export function createPurchase(fields: Partial<Schemas['Purchase']> = {}): Schemas['Purchase'] {
  return {
    id: 'purchase-1',
    quoteId: 'quote-1',
    product: 'boost',
    amountCents: 299,
    status: 'succeeded',
    appliedAt: '2026-03-10T10:00:00.000Z',
    ...fields,
  };
}

export function createEarnings(fields: Partial<Schemas['Earnings']> = {}): Schemas['Earnings'] {
  return {
    paidThisMonthCents: 21_000,
    awaitingPaymentCents: 9_000,
    winRatePercent: 40,
    months: [
      { month: '2026-02-01', amountCents: 50_000, needCount: 2 },
      { month: '2026-03-01', amountCents: 21_000, needCount: 1 },
    ],
    ...fields,
  };
}
