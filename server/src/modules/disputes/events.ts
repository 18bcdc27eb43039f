import type { DisputeEventKind, NotificationKind } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { getOtherPartyIds } from '../needs/parties.js';
import { notifyUsers } from '../notifications/notify.js';
import type { LockedDispute } from './locks.js';
import { insertDisputeEvent, updateDisputeStatus } from './queries.js';

interface EventInput {
  kind: DisputeEventKind;
  actorId: string | null;
  text?: string | null;
  photos?: string[];
}

const notificationKindByEventKind: Record<DisputeEventKind, NotificationKind> = {
  opened: 'dispute_opened',
  replied: 'dispute_updated',
  in_review: 'dispute_updated',
  resolved_client: 'dispute_resolved',
  resolved_provider: 'dispute_resolved',
  closed: 'dispute_withdrawn',
};

/** Adds a step to the timeline, sets the status that it implies and notifies the other parties. */
export async function recordDisputeEvent(
  unitOfWork: UnitOfWork,
  { dispute, need }: LockedDispute,
  { photos = [], ...event }: EventInput,
): Promise<void> {
  const { database, now } = unitOfWork;
  await insertDisputeEvent(database, { ...event, disputeId: dispute.id, createdAt: now }, photos);
  if (event.kind !== 'opened' && event.kind !== 'replied') {
    await updateDisputeStatus(database, dispute.id, event.kind);
  }
  const recipientIds = getOtherPartyIds(need, event.actorId);
  const kind = notificationKindByEventKind[event.kind];
  await notifyUsers(unitOfWork, recipientIds, { kind, needId: need.id });
  unitOfWork.publishEvent({ type: 'need.changed', needId: need.id });
}
