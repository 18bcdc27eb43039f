import { addDays } from 'date-fns';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { athensTime } from '../../utils/athens-time.js';
import { notifyUsers } from '../notifications/notify.js';
import { schedulePaymentReminders } from '../payments/settlement.js';
import { AUTO_COMPLETION_DAYS, scheduleAutoCompletion } from './auto-completion.js';
import { closeOpenNeed } from './closing.js';
import type { Acceptance } from './input-schemas.js';
import { lockNeedForParty, lockOpenNeedForClient } from './locks.js';
import { getOtherPartyIds } from './parties.js';
import { acceptActiveQuote, loseActiveQuotes, updateNeed } from './transition-queries.js';
import { transitionNeed } from './transitions.js';

export async function acceptQuote(
  unitOfWork: UnitOfWork,
  clientId: string,
  needId: string,
  { quoteId, expectedAmountCents }: Acceptance,
): Promise<void> {
  const { database, now } = unitOfWork;
  const { need, actor } = await lockOpenNeedForClient(unitOfWork, needId, clientId);
  const expectedQuote = { needId, id: quoteId, amountCents: expectedAmountCents };
  const quote = await acceptActiveQuote(database, expectedQuote, now);
  if (!quote) {
    throw new ProblemError(
      'quote_changed',
      `quote ${quoteId} is not active with amountCents ${expectedAmountCents}`,
    );
  }

  await updateNeed(database, needId, {
    awardedQuoteId: quoteId,
    awardedProviderId: quote.providerId,
    awardedAmountCents: expectedAmountCents,
  });
  await transitionNeed(unitOfWork, need, 'accept', actor);
  const losingProviderIds = await loseActiveQuotes(database, needId, now);
  await notifyUsers(unitOfWork, [quote.providerId], { kind: 'quote_won', needId });
  await notifyUsers(unitOfWork, losingProviderIds, { kind: 'quote_lost', needId });
}

export async function cancelNeed(
  unitOfWork: UnitOfWork,
  clientId: string,
  needId: string,
): Promise<void> {
  const { need, actor } = await lockOpenNeedForClient(unitOfWork, needId, clientId);
  await closeOpenNeed(unitOfWork, need, 'cancel', actor);
}

export async function markDone(
  unitOfWork: UnitOfWork,
  providerId: string,
  needId: string,
): Promise<void> {
  const { need, actor } = await lockNeedForParty(unitOfWork, needId, providerId);
  await transitionNeed(unitOfWork, need, 'mark_done', actor);
  const autoCompleteAt = addDays(unitOfWork.now, AUTO_COMPLETION_DAYS, { in: athensTime });
  const doneNeed = await updateNeed(unitOfWork.database, needId, { autoCompleteAt });
  await scheduleAutoCompletion(unitOfWork, doneNeed);
  await notifyUsers(unitOfWork, [need.clientId], { kind: 'work_done', needId });
}

export async function markReceived(
  unitOfWork: UnitOfWork,
  clientId: string,
  needId: string,
): Promise<void> {
  const { need, actor } = await lockNeedForParty(unitOfWork, needId, clientId);
  const completedNeed = await transitionNeed(unitOfWork, need, 'mark_received', actor);
  await schedulePaymentReminders(unitOfWork, completedNeed);
  await notifyUsers(unitOfWork, getOtherPartyIds(need, clientId), {
    kind: 'work_received',
    needId,
  });
}
