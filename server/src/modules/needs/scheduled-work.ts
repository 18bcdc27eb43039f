import type { UnitOfWork } from '../../database/unit-of-work.js';
import { notifyUsers } from '../notifications/notify.js';
import { hasNotificationSince } from '../notifications/queries.js';
import { schedulePaymentReminders } from '../payments/settlement.js';
import { listActiveQuotes } from '../quotes/queries.js';
import { shouldSuggestHigherBudget } from './budget-suggestion.js';
import { closeOpenNeed } from './closing.js';
import { getPartyIds } from './parties.js';
import { lockNeed } from './transition-queries.js';
import { systemActor, transitionNeed } from './transitions.js';

export async function expireNeedIfDue(unitOfWork: UnitOfWork, needId: string): Promise<void> {
  const need = await lockNeed(unitOfWork.database, needId);
  if (need?.status !== 'open' || need.deadline > unitOfWork.now) return;
  await closeOpenNeed(unitOfWork, need, 'expire', systemActor);
}

export async function autoCompleteNeedIfDue(unitOfWork: UnitOfWork, needId: string): Promise<void> {
  const need = await lockNeed(unitOfWork.database, needId);
  if (need?.status !== 'done_by_provider') return;
  if (need.autoCompleteAt === null || need.autoCompleteAt > unitOfWork.now) return;
  const completedNeed = await transitionNeed(unitOfWork, need, 'auto_complete', systemActor);
  await schedulePaymentReminders(unitOfWork, completedNeed);

  await notifyUsers(unitOfWork, getPartyIds(need), { kind: 'auto_completed', needId });
}

export async function suggestHigherBudget(unitOfWork: UnitOfWork, needId: string): Promise<void> {
  const { database, now } = unitOfWork;
  const need = await lockNeed(database, needId);
  const activeQuotes = await listActiveQuotes(database, needId);
  if (!need || !shouldSuggestHigherBudget(need, activeQuotes.length, now)) return;
  const content = { kind: 'no_quotes', needId } as const;
  if (await hasNotificationSince(database, { ...content, userId: need.clientId }, need.createdAt))
    return;
  await notifyUsers(unitOfWork, [need.clientId], content);
  unitOfWork.publishEvent({ type: 'need.changed', needId });
}
