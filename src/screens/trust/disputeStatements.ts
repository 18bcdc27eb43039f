import type { Dispute, DisputeEvent } from '../../hooks/useDisputes';

export type Statement = DisputeEvent & { actorRole: Dispute['viewerRole'] };

/** A party's description or reply, as opposed to a change of status. */
export function isStatement(event: DisputeEvent): event is Statement {
  return event.kind === 'replied' || (event.kind === 'opened' && event.actorRole !== 'system');
}

export function hasOwnStatement({ events, viewerRole }: Dispute): boolean {
  return events.some((event) => isStatement(event) && event.actorRole === viewerRole);
}

/** Returns the latest one. */
export function findOtherPartyStatement({ events, viewerRole }: Dispute): Statement | undefined {
  return events.filter(isStatement).findLast(({ actorRole }) => actorRole !== viewerRole);
}

export function isUnresolved({ status }: Pick<Dispute, 'status'>): boolean {
  return status === 'open' || status === 'in_review';
}
