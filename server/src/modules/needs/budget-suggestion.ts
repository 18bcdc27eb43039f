import { addHours } from 'date-fns';
import { getEffectiveStatus } from './state-machine.js';
import type { NeedRow } from './transition-queries.js';

const SUGGESTION_DELAY_HOURS = 24;

export function getBudgetSuggestionTime(need: Pick<NeedRow, 'createdAt'>): Date {
  return addHours(need.createdAt, SUGGESTION_DELAY_HOURS);
}

export function shouldSuggestHigherBudget(
  need: Pick<NeedRow, 'status' | 'deadline' | 'createdAt'>,
  activeQuoteCount: number,
  now: Date,
): boolean {
  return (
    activeQuoteCount === 0 &&
    getEffectiveStatus(need, now) === 'open' &&
    getBudgetSuggestionTime(need) <= now
  );
}
