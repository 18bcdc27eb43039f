import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { scheduleErasureOfParties } from '../account/erasure-schedule.js';
import type { ActorRole } from './parties.js';
import { isTransitionAllowed, transitionRules, type Transition } from './state-machine.js';
import { insertNeedEvent, updateNeed, type NeedRow } from './transition-queries.js';

export interface Actor {
  role: ActorRole;
  userId: string | null;
}

export const systemActor: Actor = { role: 'system', userId: null };

/** The only place where a need's status changes. The caller holds the need's lock. */
export async function transitionNeed(
  unitOfWork: UnitOfWork,
  need: NeedRow,
  transition: Transition,
  actor: Actor,
): Promise<NeedRow> {
  const { database, now } = unitOfWork;
  const { to } = transitionRules[transition];
  const status = to === 'status_before_dispute' ? need.statusBeforeDispute : to;
  if (status === null || !isTransitionAllowed(transition, need.status, actor.role)) {
    throw new ProblemError(
      'invalid_transition',
      `${actor.role} cannot apply ${transition} to a need with status ${need.status}`,
    );
  }

  const updatedNeed = await updateNeed(database, need.id, {
    status,
    statusBeforeDispute: status === 'disputed' ? need.status : null,
    updatedAt: now,
  });
  await insertNeedEvent(database, {
    needId: need.id,
    kind: transition,
    status,
    actorId: actor.userId,
    createdAt: now,
  });
  await scheduleErasureOfParties(unitOfWork, updatedNeed);
  unitOfWork.publishEvent({ type: 'need.changed', needId: need.id });
  return updatedNeed;
}
