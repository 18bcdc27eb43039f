import type { Selectable } from 'kysely';
import type { NeedEvents } from '../../database/generated/schema.js';
import { getRatingAverage } from '../reviews/rules.js';
import type { ClientRecordRow, ProviderQuoteRow } from './detail-queries.js';
import { getActorRole } from './parties.js';
import { getSavingsPercent } from './savings.js';
import type { NeedClient, NeedEvent, NeedProvider, ReceivedQuote } from './schemas.js';
import type { NeedRow } from './transition-queries.js';

export function presentProvider(quote: ProviderQuoteRow): NeedProvider {
  const { providerId, displayName, verification, ratingCount, completedCount } = quote;
  return {
    id: providerId,
    displayName,
    isVerified: verification === 'verified',
    ratingAvg: getRatingAverage(quote),
    ratingCount,
    completedCount,
  };
}

export function presentReceivedQuotes(need: NeedRow, quotes: ProviderQuoteRow[]): ReceivedQuote[] {
  const visibleQuotes = quotes.filter((quote) => quote.status !== 'withdrawn');
  const lowestAmountCents = Math.min(...visibleQuotes.map((quote) => quote.amountCents));
  return visibleQuotes.map((quote) => ({
    id: quote.id,
    amountCents: quote.amountCents,
    message: quote.message,
    startDate: quote.startDate,
    boosted: quote.boosted,
    isCheapest: quote.amountCents === lowestAmountCents,
    savingsPercent: getSavingsPercent(need.budgetCents, quote.amountCents),
    provider: presentProvider(quote),
  }));
}

export function presentClient(
  need: NeedRow,
  { displayName, phone, awardedCount, closedCount, ...record }: ClientRecordRow,
  isParty: boolean,
): NeedClient {
  return {
    ...record,
    id: need.clientId,
    displayName: isParty ? displayName : null,
    phone: isParty ? phone : null,
    ratingAvg: getRatingAverage(record),
    awardedPercent: closedCount === 0 ? null : Math.round((awardedCount * 100) / closedCount),
  };
}

export function presentEvents(need: NeedRow, events: Selectable<NeedEvents>[]): NeedEvent[] {
  return events.map(({ kind, status, actorId, createdAt }) => ({
    kind,
    status,
    actorRole: getActorRole(need, actorId),
    createdAt,
  }));
}
