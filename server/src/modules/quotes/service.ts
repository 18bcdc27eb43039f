import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { hasBlockBetween } from '../blocks/block-queries.js';
import { openThread } from '../chat/thread-queries.js';
import { requireOpenNeed } from '../needs/locks.js';
import { lockNeed, type NeedRow } from '../needs/transition-queries.js';
import { notifyUsers } from '../notifications/notify.js';
import { lockVerificationStatus } from '../providers/queries.js';
import { lockActiveUser } from '../users/service.js';
import { lockOwnQuote } from './locks.js';
import { alertOutbidProviders } from './outbid-alerts.js';
import * as queries from './queries.js';
import { requireValidStartDate, requireVerified, requireWithinBudget } from './rules.js';
import type { Quote, QuoteInput } from './schemas.js';

const RECENT_MESSAGE_COUNT = 5;
const RECENT_QUOTE_COUNT = 50;

async function lockNeedForNewQuote(
  { database, now }: UnitOfWork,
  needId: string,
  providerId: string,
): Promise<NeedRow> {
  const need = requireFound(await lockNeed(database, needId), `need ${needId}`);
  if (need.clientId === providerId) {
    throw new ProblemError('own_need', `need ${needId} belongs to the caller`);
  }
  const isHidden = need.hiddenReason !== null;
  if (isHidden || (await hasBlockBetween(database, providerId, need.clientId))) {
    throw new ProblemError('not_found', `need ${needId} was not found`);
  }
  requireOpenNeed(need, now);
  return need;
}

async function lockActiveQuote(
  { database, now }: UnitOfWork,
  quoteId: string,
  providerId: string,
): Promise<{ need: NeedRow; quote: Quote }> {
  const { need, quote } = await lockOwnQuote(database, quoteId, providerId);
  requireOpenNeed(need, now);
  if (quote.status !== 'active') {
    throw new ProblemError('quote_not_active', `quote ${quoteId} is ${quote.status}`);
  }
  return { need, quote };
}

export async function submitQuote(
  unitOfWork: UnitOfWork,
  providerId: string,
  needId: string,
  input: QuoteInput,
): Promise<Quote> {
  const { database, now } = unitOfWork;
  await lockActiveUser(unitOfWork, providerId);
  // The profile is locked before the need, in the same order as a revocation locks them.
  requireVerified(await lockVerificationStatus(database, providerId));
  const need = await lockNeedForNewQuote(unitOfWork, needId, providerId);
  const previousQuotes = await queries.listActiveQuotes(database, needId);
  if (previousQuotes.some((quote) => quote.providerId === providerId)) {
    throw new ProblemError('quote_exists', `the caller has an active quote on need ${needId}`);
  }
  requireWithinBudget(input.amountCents, need);
  requireValidStartDate(input.startDate, now);

  const quote = await queries.insertQuote(database, {
    ...input,
    needId,
    providerId,
    createdAt: now,
    updatedAt: now,
  });
  await openThread(database, { needId, providerId, clientId: need.clientId, now });
  await notifyUsers(unitOfWork, [need.clientId], { kind: 'new_quote', needId });
  await alertOutbidProviders(unitOfWork, previousQuotes, quote);
  unitOfWork.publishEvent({ type: 'need.changed', needId });
  return quote;
}

export async function editQuote(
  unitOfWork: UnitOfWork,
  providerId: string,
  quoteId: string,
  changes: Partial<QuoteInput>,
): Promise<Quote> {
  const { database, now } = unitOfWork;
  const { need } = await lockActiveQuote(unitOfWork, quoteId, providerId);
  if (changes.amountCents !== undefined) requireWithinBudget(changes.amountCents, need);
  if (changes.startDate !== undefined) requireValidStartDate(changes.startDate, now);

  const previousQuotes = await queries.listActiveQuotes(database, need.id);
  const quote = await queries.updateQuote(database, quoteId, { ...changes, updatedAt: now });
  await alertOutbidProviders(unitOfWork, previousQuotes, quote);
  unitOfWork.publishEvent({ type: 'need.changed', needId: need.id });
  return quote;
}

export async function withdrawQuote(
  unitOfWork: UnitOfWork,
  providerId: string,
  quoteId: string,
): Promise<Quote> {
  const { database, now } = unitOfWork;
  const { need } = await lockActiveQuote(unitOfWork, quoteId, providerId);
  unitOfWork.publishEvent({ type: 'need.changed', needId: need.id });
  return queries.updateQuote(database, quoteId, { status: 'withdrawn', updatedAt: now });
}

/** The distinct messages of the provider's latest quotes, newest first. */
export async function listRecentMessages(
  database: Database,
  providerId: string,
): Promise<string[]> {
  const messages = await queries.listLatestMessages(database, providerId, RECENT_QUOTE_COUNT);
  return [...new Set(messages)].filter((message) => message !== '').slice(0, RECENT_MESSAGE_COUNT);
}
