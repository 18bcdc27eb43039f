import type { DisputeEventKind, NotificationKind } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { requireFound } from '../../http/problem.js';
import { getPartyIds } from '../needs/parties.js';
import { lockNeed, type NeedRow } from '../needs/transition-queries.js';
import { notifyUsers } from '../notifications/notify.js';
import {
  type DisputeRow,
  findDispute,
  insertDisputeEvent,
  updateDisputeStatus,
} from './queries.js';

export interface LockedDispute {
  dispute: DisputeRow;
  need: NeedRow;
}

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

/** The need's lock guards its disputes, so the dispute is read again once the lock is held. */
export async function lockDispute(
  { database }: UnitOfWork,
  disputeId: string,
): Promise<LockedDispute> {
  const description = `dispute ${disputeId}`;
  const { needId } = requireFound(await findDispute(database, disputeId), description);
  const need = requireFound(await lockNeed(database, needId), description);
  const dispute = requireFound(await findDispute(database, disputeId), description);
  return { dispute, need };
}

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
  const recipientIds = getPartyIds(need).filter((userId) => userId !== event.actorId);
  const kind = notificationKindByEventKind[event.kind];
  await notifyUsers(unitOfWork, recipientIds, { kind, needId: need.id });
  unitOfWork.publishEvent({ type: 'need.changed', needId: need.id });
}
