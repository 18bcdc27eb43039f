import { addDays, format } from 'date-fns';

import type { ResponseBody, Schemas } from '../src/services/apiTypes';
import { createAwardedNeedDetail, createNeedDetail } from './needFactories';

type NeedDetail = Schemas['NeedDetail'];

export function createOwnProviderProfile(
  fields: Partial<Schemas['OwnProviderProfile']> = {},
): Schemas['OwnProviderProfile'] {
  return {
    userId: 'provider-1',
    categories: ['technical', 'home'],
    bio: 'Plumbing and heating since 2009.',
    baseLat: 35.3387,
    baseLng: 25.1442,
    regionName: 'Heraklion',
    radiusKm: 30,
    verification: 'verified',
    ratingAvg: null,
    ratingCount: 0,
    completedCount: 0,
    ...fields,
  };
}

export function createStanding(fields: Partial<Schemas['Standing']> = {}): Schemas['Standing'] {
  return {
    quoteCount: 0,
    lowestAmountCents: null,
    rank: null,
    differenceFromAcceptedCents: null,
    ...fields,
  };
}

export const secondOfThree = createStanding({ quoteCount: 3, lowestAmountCents: 21_000, rank: 2 });

export function createQuote(fields: Partial<Schemas['Quote']> = {}): Schemas['Quote'] {
  const now = new Date();
  return {
    id: 'quote-1',
    needId: 'need-1',
    providerId: 'provider-1',
    amountCents: 24_500,
    message: 'Fitting included.',
    startDate: format(addDays(now, 3), 'yyyy-MM-dd'),
    status: 'active',
    boosted: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
  };
}

export function createOwnQuote(fields: Partial<Schemas['OwnQuote']> = {}): Schemas['OwnQuote'] {
  return {
    ...createQuote(),
    group: 'active',
    standing: secondOfThree,
    need: createNeedDetail(),
    ...fields,
  };
}

export function createBrowseNeed(
  fields: Partial<Schemas['BrowseNeed']> = {},
): Schemas['BrowseNeed'] {
  return { ...createNeedDetail(), distanceKm: 2, standing: createStanding(), ...fields };
}

export function createBrowsePage(items: Schemas['BrowseNeed'][]): ResponseBody<'get', '/needs'> {
  return {
    items,
    nextCursor: null,
    area: {
      lat: 35.3387,
      lng: 25.1442,
      radiusKm: 30,
      regionName: 'Heraklion',
      source: 'base',
      isDeviceOutsideGreece: false,
    },
  };
}

/** An open need, as a verified provider without a quote sees it. */
export function createProviderNeed(fields: Partial<NeedDetail> = {}): NeedDetail {
  return createNeedDetail({
    viewerRole: 'provider',
    viewerVerification: 'verified',
    addressText: null,
    distanceKm: 2,
    events: [],
    standing: createStanding(),
    allowedActions: ['quote'],
    ...fields,
  });
}

export function createQuotedProviderNeed(fields: Partial<NeedDetail> = {}): NeedDetail {
  return createProviderNeed({
    ownQuote: createQuote(),
    standing: secondOfThree,
    allowedActions: ['edit_quote', 'withdraw_quote', 'boost'],
    ...fields,
  });
}

export function createWonProviderNeed(fields: Partial<NeedDetail> = {}): NeedDetail {
  return createAwardedNeedDetail({
    viewerRole: 'provider',
    viewerVerification: 'verified',
    quotes: [],
    ownQuote: createQuote({ status: 'accepted', amountCents: 21_000 }),
    allowedActions: ['mark_done', 'open_dispute'],
    ...fields,
  });
}
