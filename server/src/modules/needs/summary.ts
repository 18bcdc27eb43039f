import type { Locale } from '../../database/generated/schema.js';
import { shouldSuggestHigherBudget } from './budget-suggestion.js';
import { getRegionName } from './region-name.js';
import { getSavingsPercent } from './savings.js';
import type { NeedSummary } from './schemas.js';
import { getEffectiveStatus } from './state-machine.js';
import type { NeedRow } from './transition-queries.js';

export function createNeedSummary(
  need: NeedRow,
  { locale, activeQuoteCount, now }: { locale: Locale; activeQuoteCount: number; now: Date },
): NeedSummary {
  const { id, title, category, budgetCents, deadline, createdAt, awardedAmountCents } = need;
  return {
    id,
    title,
    category,
    status: getEffectiveStatus(need, now),
    regionName: getRegionName(need, locale),
    budgetCents,
    deadline,
    createdAt,
    awardedAmountCents,
    savingsPercent:
      awardedAmountCents === null ? null : getSavingsPercent(budgetCents, awardedAmountCents),
    autoCompleteAt: need.status === 'done_by_provider' ? need.autoCompleteAt : null,
    suggestsHigherBudget: shouldSuggestHigherBudget(need, activeQuoteCount, now),
  };
}
