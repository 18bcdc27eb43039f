import { addDays } from 'date-fns';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { enqueueJob } from '../../jobs/job.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { systemActor, transitionNeed } from '../needs/transitions.js';
import { notifyUsers } from '../notifications/notify.js';
import { remindPaymentJob } from './jobs.js';
import { findCurrentPayment, incrementCompletedCount } from './queries.js';

const REMINDER_DAYS = [1, 3, 7];

/** Call it when a need becomes completed. It replaces the need's waiting reminders. */
export async function schedulePaymentReminders(
  { database, now }: UnitOfWork,
  need: { id: string },
): Promise<void> {
  for (const dayCount of REMINDER_DAYS) {
    const runAt = addDays(now, dayCount);
    await enqueueJob(
      database,
      remindPaymentJob,
      { needId: need.id, dueAt: runAt.toISOString() },
      { runAt, key: `${need.id}:${dayCount}` },
    );
  }
}

/**
 * Makes a completed need with a successful charge paid, and returns any other need unchanged.
 * The caller holds the need's lock.
 */
export async function settleNeed(unitOfWork: UnitOfWork, need: NeedRow): Promise<NeedRow> {
  const providerId = need.awardedProviderId;
  if (need.status !== 'completed' || providerId === null) return need;
  const payment = await findCurrentPayment(unitOfWork.database, need.id);
  if (payment?.status !== 'succeeded') return need;

  const paidNeed = await transitionNeed(unitOfWork, need, 'pay', systemActor);
  await incrementCompletedCount(unitOfWork.database, providerId);
  await notifyUsers(unitOfWork, [providerId], { kind: 'paid', needId: need.id });
  unitOfWork.publishEvent({ type: 'user.changed', userId: providerId });
  return paidNeed;
}
