import type { PartyRole } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { scheduleErasureOfParties } from '../account/erasure-schedule.js';
import {
  type ActorRole,
  getEffectiveStatus,
  getPartyRole,
  isTransitionAllowed,
  type Transition,
  transitionRules,
} from './state-machine.js';
import { insertNeedEvent, lockNeed, type NeedRow, updateNeed } from './transition-queries.js';

export interface Actor {
  role: ActorRole;
  userId: string | null;
}

export const systemActor: Actor = { role: 'system', userId: null };

/** Locks a need for its client or awarded provider, and answers 404 to anybody else. */
export async function lockNeedForParty(
  { database }: UnitOfWork,
  needId: string,
  userId: string,
): Promise<{ need: NeedRow; actor: { role: PartyRole; userId: string } }> {
  const need = requireFound(await lockNeed(database, needId), `need ${needId}`);
  const role = requireFound(getPartyRole(need, userId), `need ${needId}`);
  return { need, actor: { role, userId } };
}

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

export function requireOpenNeed(need: NeedRow, now: Date): void {
  const status = getEffectiveStatus(need, now);
  if (status !== 'open') {
    throw new ProblemError('need_not_open', `need ${need.id} has status ${status}`);
  }
}

/** The awarded provider is the only other party, and a need with one is no longer open. */
export async function lockOpenNeedForClient(
  unitOfWork: UnitOfWork,
  needId: string,
  clientId: string,
): Promise<{ need: NeedRow; actor: Actor }> {
  const { need, actor } = await lockNeedForParty(unitOfWork, needId, clientId);
  requireOpenNeed(need, unitOfWork.now);
  return { need, actor };
}
