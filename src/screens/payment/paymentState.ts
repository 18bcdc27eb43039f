import type { NeedDetail } from '../../hooks/useNeeds';
import { ApiError, hasErrorCode, isRefusal } from '../../services/apiError';

export type PaymentState =
  | 'ready'
  | 'paid'
  | 'declined'
  | 'unconfirmed'
  | 'unavailable'
  | 'notDue'
  | 'disputed'
  | 'cancelled';

/** A request that was sent and got no verdict may have charged the card. */
function isOutcomeUnknown(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !['offline', 'payments_unavailable'].includes(error.code) &&
    !isRefusal(error)
  );
}

/** True if no charge was attempted and the need's state does not explain why, as it does for a 409. */
export function isAttemptBlocked(error: unknown): boolean {
  return hasErrorCode(error, 'offline') || (isRefusal(error) && error.status !== 409);
}

export function getPaymentState(
  need: NeedDetail,
  hasGateway: boolean,
  requestError: unknown,
): PaymentState {
  if (need.status === 'disputed' || need.status === 'cancelled') return need.status;
  if (need.payment?.status === 'succeeded') return 'paid';
  if (!need.allowedActions.includes('pay')) return 'notDue';
  if (!hasGateway || hasErrorCode(requestError, 'payments_unavailable')) return 'unavailable';
  if (need.payment?.status === 'pending' || isOutcomeUnknown(requestError)) return 'unconfirmed';
  return need.payment?.status === 'failed' ? 'declined' : 'ready';
}
