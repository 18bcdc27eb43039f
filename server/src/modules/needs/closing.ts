import type { UnitOfWork } from '../../database/unit-of-work.js';
import { notifyUsers } from '../notifications/notify.js';
import { loseActiveQuotes, type NeedRow } from './transition-queries.js';
import { type Actor, transitionNeed } from './transitions.js';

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
