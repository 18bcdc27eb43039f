import { addDays } from 'date-fns';
import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { listNeedDisputes } from '../disputes/queries.js';
import { openDispute } from '../disputes/service.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { systemActor } from '../needs/transitions.js';
import { getUser } from '../users/queries.js';
import { lockUnfinishedNeeds } from './deletion-queries.js';
import { eraseUser } from './erasure.js';

export type DeletionDependencies = Pick<Dependencies, 'config' | 'database' | 'clock' | 'eventBus'>;

// Leaves support a week to resolve the dispute within the 30 days that erasure may take.
const ESCALATION_DAYS = 23;

export function getEscalationTime(deletionRequestedAt: Date): Date {
  return addDays(deletionRequestedAt, ESCALATION_DAYS);
}

/** Sends an overdue need to support. Returns whether it still delays the erasure. */
async function escalateNeed(unitOfWork: UnitOfWork, need: NeedRow): Promise<boolean> {
  if (need.status === 'disputed') return true;
  // A need whose charge failed after a resolution cannot be disputed again.
  const disputes = await listNeedDisputes(unitOfWork.database, need.id);
  if (disputes.some(({ status }) => status === 'resolved_provider')) return false;
  await openDispute(unitOfWork, need, systemActor, {
    reason: 'other',
    description: null,
    photos: [],
  });
  return true;
}

export function advanceDeletion(
  dependencies: DeletionDependencies,
  { userId }: { userId: string },
): Promise<void> {
  return runInTransaction(dependencies, async (unitOfWork) => {
    const { database, now } = unitOfWork;
    const user = await getUser(database, userId);
    if (user.deletionRequestedAt === null) return;

    const isOverdue = now >= getEscalationTime(user.deletionRequestedAt);
    let isDelayed = false;
    for (const need of await lockUnfinishedNeeds(database, userId)) {
      if (!isOverdue || (await escalateNeed(unitOfWork, need))) isDelayed = true;
    }
    if (!isDelayed) await eraseUser(unitOfWork, dependencies.config, user);
  });
}
