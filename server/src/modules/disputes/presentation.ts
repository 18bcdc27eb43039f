import { getActorRole, type NeedParties } from '../needs/parties.js';
import type { DisputeEventRow, PartyDisputeRow } from './queries.js';
import { canReplyToDispute, canWithdrawDispute } from './rules.js';
import type { Dispute, DisputeEvent } from './schemas.js';

/** Replaces each actor's id with a role, so that the parties never learn which agent acted. */
export function presentDisputeEvents(events: DisputeEventRow[], need: NeedParties): DisputeEvent[] {
  return events.map(({ actorId, ...event }) => ({
    ...event,
    actorRole: getActorRole(need, actorId),
  }));
}

export function presentDispute(
  dispute: PartyDisputeRow,
  events: DisputeEventRow[],
  userId: string,
): Dispute {
  const isClient = dispute.clientId === userId;
  const openingEvent = events.find(({ kind }) => kind === 'opened');
  const resolutionEvent = events.find(
    ({ kind }) => kind === 'resolved_client' || kind === 'resolved_provider',
  );
  const allowedActions: Dispute['allowedActions'] = [];
  if (canReplyToDispute(dispute, events, userId)) allowedActions.push('reply');
  if (canWithdrawDispute(dispute, userId)) allowedActions.push('withdraw');

  return {
    ...dispute,
    description: openingEvent?.text ?? null,
    photos: openingEvent?.photos ?? [],
    resolutionNote: resolutionEvent?.text ?? null,
    events: presentDisputeEvents(events, dispute),
    viewerRole: isClient ? 'client' : 'provider',
    otherPartyName: isClient ? dispute.providerName : dispute.clientName,
    need: { title: dispute.title, category: dispute.category, amountCents: dispute.amountCents },
    allowedActions,
  };
}
