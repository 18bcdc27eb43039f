import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { listNeedDisputes, type DisputeRow } from '../disputes/queries.js';
import { getDistanceKm } from '../geo/distance.js';
import { findCurrentPayment } from '../payments/queries.js';
import { findProviderProfile } from '../providers/queries.js';
import { getStanding } from '../quotes/standing-queries.js';
import { isRestricted } from '../users/rules.js';
import type { User } from '../users/schemas.js';
import { findVisit } from '../visits/queries.js';
import { getAllowedActions } from './allowed-actions.js';
import {
  presentClient,
  presentEvents,
  presentProvider,
  presentReceivedQuotes,
} from './detail-presentation.js';
import * as queries from './detail-queries.js';
import { getPartyRole } from './parties.js';
import type { NeedDetail } from './schemas.js';
import { getEffectiveStatus } from './state-machine.js';
import { createNeedSummary } from './summary.js';

type ReadContext = Pick<UnitOfWork, 'database' | 'now'>;

type ProviderFields = Pick<
  NeedDetail,
  'viewerVerification' | 'distanceKm' | 'ownQuote' | 'standing'
>;

type AwardFields = Pick<NeedDetail, 'payment' | 'ownReview' | 'receivedReview' | 'visit'> & {
  disputes: DisputeRow[];
};

const emptyProviderFields: ProviderFields = {
  viewerVerification: null,
  distanceKm: null,
  ownQuote: null,
  standing: null,
};

const emptyAwardFields: AwardFields = {
  payment: null,
  ownReview: null,
  receivedReview: null,
  visit: null,
  disputes: [],
};

/** A provider sees an open need unless it is hidden or blocked, and a closed one that they quoted. */
async function loadProviderFields(
  { database, now }: ReadContext,
  need: queries.NeedDetailRow,
  providerId: string,
): Promise<ProviderFields> {
  const [profile, ownQuote, standing] = await Promise.all([
    findProviderProfile(database, providerId),
    queries.findLatestOwnQuote(database, need.id, providerId),
    getStanding(database, need.id, providerId),
  ]);
  const isVisible =
    getEffectiveStatus(need, now) === 'open'
      ? need.hiddenReason === null && !need.isBlocked
      : ownQuote !== undefined;
  if (!profile || !isVisible) throw new ProblemError('not_found', `need ${need.id} was not found`);

  return {
    viewerVerification: profile.verification,
    distanceKm: getDistanceKm(
      { lat: profile.baseLat, lng: profile.baseLng },
      { lat: need.roundedLat, lng: need.roundedLng },
    ),
    ownQuote: ownQuote ?? null,
    standing,
  };
}

async function loadAwardFields(
  database: Database,
  needId: string,
  partyId: string,
): Promise<AwardFields> {
  const [payment, reviews, visit, disputes] = await Promise.all([
    findCurrentPayment(database, needId),
    queries.listNeedReviews(database, needId),
    findVisit(database, needId),
    listNeedDisputes(database, needId),
  ]);
  return {
    payment: payment ?? null,
    ownReview: reviews.find((review) => review.targetId !== partyId) ?? null,
    receivedReview:
      reviews.find((review) => review.targetId === partyId && review.hiddenReason === null) ?? null,
    visit: visit ?? null,
    disputes,
  };
}

export async function getNeedDetail(
  context: ReadContext,
  viewer: User,
  needId: string,
): Promise<NeedDetail> {
  const { database, now } = context;
  const row = await queries.findNeedDetail(database, needId, viewer.id);
  const need = requireFound(row, `need ${needId}`);
  const isClient = need.clientId === viewer.id;
  const isParty = getPartyRole(need, viewer.id) !== undefined;
  const isAwardedParty = isParty && need.awardedQuoteId !== null;

  const [providerFields, { disputes, ...awardFields }, clientRecord, quotes, events] =
    await Promise.all([
      isClient ? emptyProviderFields : loadProviderFields(context, need, viewer.id),
      isAwardedParty ? loadAwardFields(database, needId, viewer.id) : emptyAwardFields,
      queries.getClientRecord(database, need.clientId),
      isParty ? queries.listProviderQuotes(database, needId) : [],
      isParty ? queries.listNeedEvents(database, needId) : [],
    ]);

  const activeQuoteCount = quotes.filter((quote) => quote.status === 'active').length;
  const summary = createNeedSummary(need, { locale: viewer.locale, activeQuoteCount, now });
  const acceptedQuote = quotes.find((quote) => quote.status === 'accepted');
  const isContentVisible = isClient || need.hiddenReason === null;
  const arePhotosVisible =
    isParty ||
    (summary.status === 'open' &&
      providerFields.viewerVerification === 'verified' &&
      !isRestricted(viewer));

  return {
    ...summary,
    ...providerFields,
    ...awardFields,
    viewerRole: isClient ? 'client' : 'provider',
    title: isContentVisible ? need.title : '',
    description: isContentVisible ? need.description : '',
    photos: isContentVisible && arePhotosVisible ? need.photos : [],
    photoCount: isContentVisible ? need.photos.length : 0,
    hiddenReason: isClient ? need.hiddenReason : null,
    lat: (isParty ? need.lat : null) ?? need.roundedLat,
    lng: (isParty ? need.lng : null) ?? need.roundedLng,
    addressText: isParty ? need.addressText : null,
    autoCompleteAt: isParty ? summary.autoCompleteAt : null,
    suggestsHigherBudget: isClient && summary.suggestsHigherBudget,
    awardedQuoteId: acceptedQuote?.id ?? null,
    awardedProvider: acceptedQuote
      ? { ...presentProvider(acceptedQuote), phone: acceptedQuote.phone }
      : null,
    client: presentClient(need, clientRecord, isParty),
    quotes: isClient ? presentReceivedQuotes(need, quotes) : [],
    events: presentEvents(need, events),
    dispute: disputes[0] ?? null,
    allowedActions: getAllowedActions({
      ...providerFields,
      ...awardFields,
      need,
      viewer,
      hasReceivedQuote: quotes.length > 0,
      hasActiveQuote: activeQuoteCount > 0,
      disputes,
      now,
    }),
  };
}
