import { addDays } from 'date-fns';
import type { VerificationStatus } from '../../database/generated/schema.js';
import { ProblemError } from '../../http/problem.js';
import { limits } from '../../limits.js';
import { formatAthensDate } from '../../utils/athens-time.js';
import type { NeedRow } from '../needs/transition-queries.js';

export function requireVerified(verification: VerificationStatus | undefined): void {
  if (verification === undefined) {
    throw new ProblemError('provider_profile_required', 'the user has no provider profile');
  }
  if (verification !== 'verified') {
    throw new ProblemError('provider_not_verified', `verification is ${verification}`);
  }
}

export function requireWithinBudget(amountCents: number, { budgetCents }: NeedRow): void {
  if (amountCents > budgetCents) {
    throw new ProblemError(
      'quote_above_budget',
      `amountCents ${amountCents} exceeds budgetCents ${budgetCents}`,
    );
  }
}

/** Dates in YYYY-MM-DD form compare correctly as strings. */
export function requireValidStartDate(startDate: string, now: Date): void {
  const today = formatAthensDate(now);
  if (startDate < today) {
    throw new ProblemError('date_in_past', `startDate ${startDate} is before ${today}`);
  }
  const latestDate = formatAthensDate(addDays(now, limits.startDateDays.max));
  if (startDate > latestDate) {
    throw new ProblemError('date_too_far', `startDate ${startDate} is after ${latestDate}`);
  }
}
