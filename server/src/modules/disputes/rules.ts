import type {
  DisputeEventKind,
  DisputeStatus,
  NeedStatus,
} from '../../database/generated/schema.js';
import { getPartyRole, type NeedParties } from '../needs/parties.js';
import { isTransitionAllowed } from '../needs/state-machine.js';

// Bounds the timeline, which is sent whole.
export const MAX_REPLIES_PER_PARTY = 20;

export const unresolvedDisputeStatuses: DisputeStatus[] = ['open', 'in_review'];

interface DisputeState {
  openedBy: string | null;
  status: DisputeStatus;
}

export function isUnresolved(dispute: { status: DisputeStatus }): boolean {
  return unresolvedDisputeStatuses.includes(dispute.status);
}

/** Each party opens at most one dispute, and only a withdrawn one can be followed by another. */
export function canOpenDispute(
  need: NeedParties & { status: NeedStatus },
  disputes: DisputeState[],
  userId: string,
): boolean {
  const role = getPartyRole(need, userId);
  return (
    role !== undefined &&
    isTransitionAllowed('open_dispute', need.status, role) &&
    disputes.every((dispute) => dispute.status === 'closed' && dispute.openedBy !== userId)
  );
}

export function canReplyToDispute(
  dispute: DisputeState,
  events: { kind: DisputeEventKind; actorId: string | null }[],
  userId: string,
): boolean {
  const ownReplies = events.filter(({ kind, actorId }) => kind === 'replied' && actorId === userId);
  return isUnresolved(dispute) && ownReplies.length < MAX_REPLIES_PER_PARTY;
}

export function canWithdrawDispute(dispute: DisputeState, userId: string): boolean {
  return isUnresolved(dispute) && dispute.openedBy === userId;
}
