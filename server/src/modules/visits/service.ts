import { addYears, isWithinInterval } from 'date-fns';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { lockNeedForParty } from '../needs/locks.js';
import { getOtherPartyIds, getPartyIds } from '../needs/parties.js';
import { lockNeed, type NeedRow } from '../needs/transition-queries.js';
import { notifyUsers } from '../notifications/notify.js';
import { remindOfVisitJob } from './jobs.js';
import { findVisit, replaceVisit, updateVisit } from './queries.js';
import { canConfirmVisit, canProposeVisit, getReminderInterval } from './rules.js';
import type { Visit } from './schemas.js';

function requireUpcomingTime(scheduledAt: Date, now: Date): void {
  const description = `scheduledAt ${scheduledAt.toISOString()}`;
  if (scheduledAt <= now) throw new ProblemError('date_in_past', `${description} has passed`);
  if (scheduledAt > addYears(now, 1)) {
    throw new ProblemError('date_too_far', `${description} is more than a year ahead`);
  }
}

async function announceVisit(
  unitOfWork: UnitOfWork,
  need: NeedRow,
  actorId: string,
  kind: 'visit_proposed' | 'visit_confirmed',
): Promise<void> {
  await notifyUsers(unitOfWork, getOtherPartyIds(need, actorId), { kind, needId: need.id });
  unitOfWork.publishEvent({ type: 'need.changed', needId: need.id });
}

export async function proposeVisit(
  unitOfWork: UnitOfWork,
  userId: string,
  needId: string,
  scheduledAt: Date,
): Promise<Visit> {
  const { database, now } = unitOfWork;
  const { need } = await lockNeedForParty(unitOfWork, needId, userId);
  if (!canProposeVisit(need)) {
    throw new ProblemError('invalid_transition', `need ${needId} has status ${need.status}`);
  }
  requireUpcomingTime(scheduledAt, now);

  // A repeated request must neither notify twice nor undo a confirmation.
  const currentVisit = await findVisit(database, needId);
  if (currentVisit?.scheduledAt.getTime() === scheduledAt.getTime()) return currentVisit;

  const visit = await replaceVisit(database, { needId, proposedBy: userId, scheduledAt });
  await announceVisit(unitOfWork, need, userId, 'visit_proposed');
  return visit;
}

export async function confirmVisit(
  unitOfWork: UnitOfWork,
  userId: string,
  needId: string,
  expectedScheduledAt: Date,
): Promise<Visit> {
  const { database, now } = unitOfWork;
  const { need } = await lockNeedForParty(unitOfWork, needId, userId);
  const visit = await findVisit(database, needId);
  if (visit?.scheduledAt.getTime() !== expectedScheduledAt.getTime()) {
    throw new ProblemError(
      'visit_changed',
      `expectedScheduledAt ${expectedScheduledAt.toISOString()} is not the proposed time`,
    );
  }
  if (visit.confirmedAt !== null) return visit;
  requireUpcomingTime(visit.scheduledAt, now);
  if (!canConfirmVisit(need, visit, userId, now)) {
    throw new ProblemError('invalid_transition', `user ${userId} cannot confirm this proposal`);
  }

  const { start: runAt } = getReminderInterval(visit.scheduledAt);
  if (runAt > now) await enqueueJob(database, remindOfVisitJob, { needId }, { runAt, key: needId });
  await announceVisit(unitOfWork, need, userId, 'visit_confirmed');
  return updateVisit(database, needId, { confirmedAt: now });
}

export async function remindOfVisit(unitOfWork: UnitOfWork, needId: string): Promise<void> {
  const { database, now } = unitOfWork;
  const need = await lockNeed(database, needId);
  const visit = await findVisit(database, needId);
  if (need?.status !== 'awarded' || !visit?.confirmedAt || visit.remindedAt) return;
  if (!isWithinInterval(now, getReminderInterval(visit.scheduledAt))) return;

  await updateVisit(database, needId, { remindedAt: now });
  await notifyUsers(unitOfWork, getPartyIds(need), { kind: 'visit_reminder', needId });
}
