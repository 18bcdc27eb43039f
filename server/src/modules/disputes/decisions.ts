import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { getPartyIds } from '../needs/parties.js';
import { transitionNeed, type Actor } from '../needs/transitions.js';
import { collectPaymentJob, refundPaymentJob } from '../payments/jobs.js';
import { schedulePaymentReminders } from '../payments/settlement.js';
import { requireImpartialAgent } from '../users/rules.js';
import { recordDisputeEvent } from './events.js';
import { lockDispute, type LockedDispute } from './locks.js';
import { isUnresolved } from './rules.js';

export interface DisputeResolution {
  resolution: 'resolved_client' | 'resolved_provider';
  note: string;
}

async function lockDisputeForAgent(
  unitOfWork: UnitOfWork,
  agentId: string,
  disputeId: string,
): Promise<LockedDispute> {
  const { dispute, need } = await lockDispute(unitOfWork, disputeId);
  requireImpartialAgent(agentId, getPartyIds(need));
  if (!isUnresolved(dispute)) {
    throw new ProblemError(
      'case_already_decided',
      `dispute ${disputeId} has status ${dispute.status}`,
    );
  }
  return { dispute, need };
}

export async function takeDisputeIntoReview(
  unitOfWork: UnitOfWork,
  agentId: string,
  disputeId: string,
): Promise<void> {
  const locked = await lockDisputeForAgent(unitOfWork, agentId, disputeId);
  if (locked.dispute.status === 'in_review') {
    throw new ProblemError('case_already_decided', `dispute ${disputeId} is already in review`);
  }
  await recordDisputeEvent(unitOfWork, locked, { kind: 'in_review', actorId: agentId });
}

/** The money moves in a job, because no transaction stays open across a gateway call. */
export async function resolveDispute(
  unitOfWork: UnitOfWork,
  agentId: string,
  disputeId: string,
  { resolution, note }: DisputeResolution,
): Promise<void> {
  const locked = await lockDisputeForAgent(unitOfWork, agentId, disputeId);
  await recordDisputeEvent(unitOfWork, locked, { kind: resolution, actorId: agentId, text: note });

  const actor: Actor = { role: 'agent', userId: agentId };
  const payload = { needId: locked.need.id };
  if (resolution === 'resolved_client') {
    await transitionNeed(unitOfWork, locked.need, 'resolve_for_client', actor);
    await enqueueJob(unitOfWork.database, refundPaymentJob, payload);
  } else {
    await transitionNeed(unitOfWork, locked.need, 'resolve_for_provider', actor);
    await enqueueJob(unitOfWork.database, collectPaymentJob, payload);
    await schedulePaymentReminders(unitOfWork, locked.need);
  }
}
