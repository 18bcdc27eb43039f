import { set, startOfDay, subDays } from 'date-fns';
import type { NeedStatus } from '../../database/generated/schema.js';
import { athensTime } from '../../utils/athens-time.js';
import type { Visit } from './schemas.js';

const REMINDER_HOUR = 18;

export function canProposeVisit(need: { status: NeedStatus }): boolean {
  return need.status === 'awarded';
}

/** `userId` is the need's client or its awarded provider. */
export function canConfirmVisit(
  need: { status: NeedStatus },
  visit: Visit | null | undefined,
  userId: string,
  now: Date,
): boolean {
  if (!visit || !canProposeVisit(need)) return false;
  return visit.confirmedAt === null && visit.proposedBy !== userId && visit.scheduledAt > now;
}

/** The evening before the visit, in Greece. The reminder says "tomorrow", so it ends at midnight. */
export function getReminderInterval(scheduledAt: Date): { start: Date; end: Date } {
  const visitDay = startOfDay(scheduledAt, { in: athensTime });
  const start = set(subDays(visitDay, 1), { hours: REMINDER_HOUR });
  return { start: new Date(start), end: new Date(visitDay) };
}
