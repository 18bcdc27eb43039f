import type { BoostOutcome } from '../../hooks/useBoost';
import type { NeedDetail } from '../../hooks/useNeeds';

export type BoostState = BoostOutcome | 'ready' | 'unavailable' | 'inactive';

interface BoostContext {
  quoteId: string;
  isAvailable: boolean;
  /** The outcome of the latest purchase on this screen. */
  outcome: BoostOutcome | undefined;
}

export function getBoostState(
  need: NeedDetail,
  { quoteId, isAvailable, outcome }: BoostContext,
): BoostState {
  const quote = need.ownQuote?.id === quoteId ? need.ownQuote : null;
  if (quote?.status === 'active' && quote.boosted) return 'boosted';
  if (outcome && outcome !== 'failed') return outcome;
  if (!isAvailable) return 'unavailable';
  if (!quote || !need.allowedActions.includes('boost')) return 'inactive';
  return outcome ?? 'ready';
}
