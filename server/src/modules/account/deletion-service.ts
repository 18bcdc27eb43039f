import type { Database } from '../../database/database.js';
import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { listNeedDisputes } from '../disputes/queries.js';
import { isUnresolved } from '../disputes/rules.js';
import { closeNeedsAndQuotes } from '../needs/closing.js';
import { getOtherPartyIds } from '../needs/parties.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { notifyUsers } from '../notifications/notify.js';
import { getUser } from '../users/queries.js';
import {
  advanceDeletion,
  getEscalationTime,
  type DeletionDependencies,
} from './deletion-progress.js';
import * as queries from './deletion-queries.js';
import { advanceDeletionJob } from './jobs.js';
import type { DeletionStatus } from './schemas.js';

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
