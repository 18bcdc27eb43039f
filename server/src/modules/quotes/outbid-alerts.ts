import { subHours } from 'date-fns';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { notifyUsers } from '../notifications/notify.js';
import { claimOutbidAlerts, type QuoteRow } from './queries.js';

const ALERT_INTERVAL_HOURS = 1;

/** Alerts the providers who had the lowest of `previousQuotes` until `savedQuote` undercut them. */
export async function alertOutbidProviders(
  unitOfWork: UnitOfWork,
  previousQuotes: Pick<QuoteRow, 'providerId' | 'amountCents'>[],
  savedQuote: QuoteRow,
): Promise<void> {
  const { database, now } = unitOfWork;
  const { needId } = savedQuote;
  const previousLowestCents = Math.min(...previousQuotes.map((quote) => quote.amountCents));
  if (savedQuote.amountCents >= previousLowestCents) return;

  const providerIds = previousQuotes
    .filter((quote) => quote.amountCents === previousLowestCents)
    .map((quote) => quote.providerId)
    .filter((providerId) => providerId !== savedQuote.providerId);
  if (providerIds.length === 0) return;

  const cutoffTime = subHours(now, ALERT_INTERVAL_HOURS);
  const recipientIds = await claimOutbidAlerts(database, { needId, providerIds, now, cutoffTime });
  await notifyUsers(unitOfWork, recipientIds, { kind: 'outbid', needId });
}
