import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type { Schemas } from '../src/services/apiTypes';

type NeedDetail = Schemas['NeedDetail'];

const needProvider: Schemas['NeedProvider'] = {
  id: 'provider-1',
  displayName: 'Nikos Pappas',
  isVerified: true,
  ratingAvg: 4.9,
  ratingCount: 38,
  completedCount: 44,
};

const needSummary = {
  id: 'need-1',
  title: 'Replace a water heater',
  category: 'technical',
  status: 'open',
  regionName: 'Heraklion',
  budgetCents: 30_000,
  deadline: addDays(new Date(), 3).toISOString(),
  createdAt: new Date().toISOString(),
  awardedAmountCents: null,
  savingsPercent: null,
  autoCompleteAt: null,
  suggestsHigherBudget: false,
} as const;

export function createReceivedQuote(
  fields: Partial<Schemas['ReceivedQuote']> = {},
): Schemas['ReceivedQuote'] {
  return {
    id: 'quote-1',
    amountCents: 21_000,
    message: 'Fitting and removal of the old one included.',
    startDate: format(addDays(new Date(), 3), 'yyyy-MM-dd'),
    boosted: false,
    isCheapest: true,
    savingsPercent: 30,
    provider: needProvider,
    ...fields,
  };
}

export function createMyNeed(fields: Partial<Schemas['MyNeed']> = {}): Schemas['MyNeed'] {
  return {
    ...needSummary,
    group: 'open',
    groupSize: 1,
    quoteAmountsCents: [],
    providerName: null,
    ...fields,
  };
}

/** An open need without quotes, as its client sees it. */
export function createNeedDetail(fields: Partial<NeedDetail> = {}): NeedDetail {
  return {
    ...needSummary,
    viewerRole: 'client',
    viewerVerification: null,
    description: 'The 80 litre water heater leaks and needs replacing.',
    photos: [],
    photoCount: 0,
    lat: 35.3387,
    lng: 25.1442,
    addressText: 'Dedalou 12, Heraklion',
    distanceKm: null,
    hiddenReason: null,
    awardedQuoteId: null,
    events: [
      { kind: 'post', status: 'open', actorRole: 'client', createdAt: needSummary.createdAt },
    ],
    client: {
      id: 'client-1',
      displayName: 'Eleni Markaki',
      phone: '+306912345678',
      ratingAvg: null,
      ratingCount: 0,
      paidCount: 0,
      awardedPercent: null,
    },
    awardedProvider: null,
    quotes: [],
    ownQuote: null,
    standing: null,
    payment: null,
    ownReview: null,
    receivedReview: null,
    dispute: null,
    visit: null,
    allowedActions: ['cancel', 'edit', 'raise_budget'],
    ...fields,
  };
}

export function createAwardedNeedDetail(fields: Partial<NeedDetail> = {}): NeedDetail {
  return createNeedDetail({
    status: 'awarded',
    awardedQuoteId: 'quote-1',
    awardedAmountCents: 21_000,
    savingsPercent: 30,
    awardedProvider: { ...needProvider, phone: '+306987654321' },
    quotes: [createReceivedQuote()],
    allowedActions: ['open_dispute', 'propose_visit'],
    ...fields,
  });
}
