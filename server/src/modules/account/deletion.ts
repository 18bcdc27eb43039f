import { addDays } from 'date-fns';
import type { Database } from '../../database/database.js';
import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { listNeedDisputes } from '../disputes/queries.js';
import { isUnresolved } from '../disputes/rules.js';
import { openDispute } from '../disputes/service.js';
import { closeNeedsAndQuotes } from '../needs/closing.js';
import { getOtherPartyIds } from '../needs/parties.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { systemActor } from '../needs/transitions.js';
import { notifyUsers } from '../notifications/notify.js';
import { getUser } from '../users/queries.js';
import * as queries from './deletion-queries.js';
import { eraseUser } from './erasure.js';
import { advanceDeletionJob } from './jobs.js';
import type { DeletionStatus } from './schemas.js';

type DeletionDependencies = Pick<Dependencies, 'config' | 'database' | 'clock' | 'eventBus'>;

// Leaves support a week to resolve the dispute within the 30 days that erasure may take.
const ESCALATION_DAYS = 23;

function getEscalationTime(deletionRequestedAt: Date): Date {
  return addDays(deletionRequestedAt, ESCALATION_DAYS);
}

export async function getDeletionStatus(
  database: Database,
  userId: string,
): Promise<DeletionStatus> {
  const { deletionRequestedAt, erasedAt } = await getUser(database, userId);
  if (erasedAt) return { status: 'erased', escalatesAt: null, unfinishedNeeds: [] };

  const unfinishedNeeds = await queries.listUnfinishedNeeds(database, userId);
  return deletionRequestedAt
    ? { status: 'pending', escalatesAt: getEscalationTime(deletionRequestedAt), unfinishedNeeds }
    : { status: 'not_requested', escalatesAt: null, unfinishedNeeds };
}

async function requireNoUnresolvedDispute(database: Database, needs: NeedRow[]): Promise<void> {
  for (const need of needs) {
    const dispute = (await listNeedDisputes(database, need.id)).find(isUnresolved);
    if (dispute) {
      throw new ProblemError(
        'deletion_blocked_by_dispute',
        `dispute ${dispute.id} on need ${need.id} is unresolved`,
        { needId: need.id, disputeId: dispute.id },
      );
    }
  }
}

async function recordDeletionRequest(unitOfWork: UnitOfWork, userId: string): Promise<void> {
  const { database, now } = unitOfWork;
  const isFirstRequest = await queries.markDeletionRequested(database, userId, now);
  if (!isFirstRequest) return;

  // Closing comes first, so that a need awarded at the same moment is counted as unfinished.
  await closeNeedsAndQuotes(unitOfWork, userId, { role: 'client', userId });
  const unfinishedNeeds = await queries.lockUnfinishedNeeds(database, userId);
  await requireNoUnresolvedDispute(database, unfinishedNeeds);
  await queries.anonymizeReviews(database, userId);
  for (const need of unfinishedNeeds) {
    await notifyUsers(unitOfWork, getOtherPartyIds(need, userId), {
      kind: 'deletion_requested',
      needId: need.id,
    });
  }
  const runAt = unfinishedNeeds.length > 0 ? getEscalationTime(now) : now;
  await enqueueJob(database, advanceDeletionJob, { userId }, { runAt });
  unitOfWork.publishEvent({ type: 'user.changed', userId });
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
    for (const need of await queries.lockUnfinishedNeeds(database, userId)) {
      if (!isOverdue || (await escalateNeed(unitOfWork, need))) isDelayed = true;
    }
    if (!isDelayed) await eraseUser(unitOfWork, dependencies.config, user);
  });
}

export async function requestDeletion(
  dependencies: DeletionDependencies,
  userId: string,
): Promise<DeletionStatus> {
  await runInTransaction(dependencies, (unitOfWork) => recordDeletionRequest(unitOfWork, userId));
  // Erasure deletes files, which no rollback restores, so it waits for the request's commit.
  // If it fails here, the job that the request enqueued repeats it.
  await advanceDeletion(dependencies, { userId });
  return getDeletionStatus(dependencies.database, userId);
}

/** For the operator, on behalf of a user without the app. Returns the user's id. */
export async function recordDeletionRequestByPhone(
  unitOfWork: UnitOfWork,
  phone: string,
): Promise<string> {
  const users = await queries.listUsersByPhone(unitOfWork.database, phone);
  const [user] = users;
  if (!user || users.length > 1) throw new Error(`phone matches ${users.length} users, expected 1`);
  await recordDeletionRequest(unitOfWork, user.id);
  return user.id;
}
