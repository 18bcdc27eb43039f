import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { scheduleAutoCompletion } from '../needs/auto-completion.js';
import { lockNeedForParty } from '../needs/locks.js';
import { getPartyRole } from '../needs/parties.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { transitionNeed, type Actor } from '../needs/transitions.js';
import { schedulePaymentReminders, settleNeed } from '../payments/settlement.js';
import { requireOwnPhotos } from '../photos/service.js';
import { recordDisputeEvent } from './events.js';
import { lockDispute, type LockedDispute } from './locks.js';
import { presentDispute } from './presentation.js';
import {
  findPartyDispute,
  insertDispute,
  listDisputeEvents,
  listNeedDisputes,
  type DisputeRow,
} from './queries.js';
import { canOpenDispute, canReplyToDispute, canWithdrawDispute, isUnresolved } from './rules.js';
import type { Dispute, DisputeInput, DisputeReply } from './schemas.js';

export async function getDispute(
  database: Database,
  userId: string,
  disputeId: string,
): Promise<Dispute> {
  const dispute = await findPartyDispute(database, userId, disputeId);
  return presentDispute(
    requireFound(dispute, `dispute ${disputeId}`),
    await listDisputeEvents(database, disputeId),
    userId,
  );
}

/** The caller holds the need's lock. The system actor has no description to give. */
export async function openDispute(
  unitOfWork: UnitOfWork,
  need: NeedRow,
  actor: Actor,
  input: Omit<DisputeInput, 'description'> & { description: string | null },
): Promise<DisputeRow> {
  await transitionNeed(unitOfWork, need, 'open_dispute', actor);
  const dispute = await insertDispute(unitOfWork.database, {
    needId: need.id,
    openedBy: actor.userId,
    reason: input.reason,
    createdAt: unitOfWork.now,
  });
  await recordDisputeEvent(
    unitOfWork,
    { dispute, need },
    { kind: 'opened', actorId: actor.userId, text: input.description, photos: input.photos },
  );
  return dispute;
}

export async function submitDispute(
  unitOfWork: UnitOfWork,
  userId: string,
  needId: string,
  input: DisputeInput,
): Promise<Dispute> {
  const { database } = unitOfWork;
  const { need, actor } = await lockNeedForParty(unitOfWork, needId, userId);
  if (!canOpenDispute(need, await listNeedDisputes(database, needId), userId)) {
    throw new ProblemError(
      'dispute_not_allowed',
      `the ${actor.role} cannot open a dispute on need ${needId} with status ${need.status}`,
    );
  }
  await requireOwnPhotos(database, userId, input.photos);
  const dispute = await openDispute(unitOfWork, need, actor, input);
  return getDispute(database, userId, dispute.id);
}

async function lockUnresolvedDispute(
  unitOfWork: UnitOfWork,
  userId: string,
  disputeId: string,
): Promise<LockedDispute & { actor: Actor }> {
  const { dispute, need } = await lockDispute(unitOfWork, disputeId);
  const role = requireFound(getPartyRole(need, userId), `dispute ${disputeId}`);
  if (!isUnresolved(dispute)) {
    throw new ProblemError('dispute_closed', `dispute ${disputeId} has status ${dispute.status}`);
  }
  return { dispute, need, actor: { role, userId } };
}

export async function replyToDispute(
  unitOfWork: UnitOfWork,
  userId: string,
  disputeId: string,
  reply: DisputeReply,
): Promise<Dispute> {
  const { database } = unitOfWork;
  const locked = await lockUnresolvedDispute(unitOfWork, userId, disputeId);
  if (!canReplyToDispute(locked.dispute, await listDisputeEvents(database, disputeId), userId)) {
    throw new ProblemError('forbidden', `user ${userId} has reached the dispute's reply limit`);
  }
  await requireOwnPhotos(database, userId, reply.photos);
  await recordDisputeEvent(unitOfWork, locked, { kind: 'replied', actorId: userId, ...reply });
  return getDispute(database, userId, disputeId);
}

export async function withdrawDispute(
  unitOfWork: UnitOfWork,
  userId: string,
  disputeId: string,
): Promise<Dispute> {
  const locked = await lockUnresolvedDispute(unitOfWork, userId, disputeId);
  if (!canWithdrawDispute(locked.dispute, userId)) {
    throw new ProblemError('forbidden', `user ${userId} did not open dispute ${disputeId}`);
  }
  await recordDisputeEvent(unitOfWork, locked, { kind: 'closed', actorId: userId });

  // Jobs that ran during the dispute did nothing, and a charge may have succeeded.
  const need = await transitionNeed(unitOfWork, locked.need, 'withdraw_dispute', locked.actor);
  if (need.status === 'done_by_provider') await scheduleAutoCompletion(unitOfWork, need);
  if (need.status === 'completed') {
    await schedulePaymentReminders(unitOfWork, need);
    await settleNeed(unitOfWork, need);
  }
  return getDispute(unitOfWork.database, userId, disputeId);
}
