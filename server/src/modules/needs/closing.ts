import type { UnitOfWork } from '../../database/unit-of-work.js';
import { notifyUsers } from '../notifications/notify.js';
import { withdrawActiveQuotes } from '../quotes/withdrawal.js';
import { lockOpenNeeds, loseActiveQuotes, type NeedRow } from './transition-queries.js';
import { transitionNeed, type Actor } from './transitions.js';

/** Ends an open need without an award. The caller holds the need's lock. */
export async function closeOpenNeed(
  unitOfWork: UnitOfWork,
  need: NeedRow,
  transition: 'cancel' | 'expire',
  actor: Actor,
): Promise<NeedRow> {
  const closedNeed = await transitionNeed(unitOfWork, need, transition, actor);
  const providerIds = await loseActiveQuotes(unitOfWork.database, need.id, unitOfWork.now);
  const isExpiry = transition === 'expire';
  await notifyUsers(unitOfWork, isExpiry ? [need.clientId, ...providerIds] : providerIds, {
    kind: isExpiry ? 'need_expired' : 'need_cancelled',
    needId: need.id,
  });
  return closedNeed;
}

/** Takes a user off the market. Their awarded needs continue. */
export async function closeNeedsAndQuotes(
  unitOfWork: UnitOfWork,
  userId: string,
  actor: Actor,
): Promise<void> {
  for (const need of await lockOpenNeeds(unitOfWork.database, userId)) {
    await closeOpenNeed(unitOfWork, need, 'cancel', actor);
  }
  await withdrawActiveQuotes(unitOfWork, userId);
}
