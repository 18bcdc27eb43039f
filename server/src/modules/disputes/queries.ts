import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type {
  Category,
  DisputeEvents,
  Disputes,
  DisputeStatus,
} from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';

export type DisputeRow = Selectable<Disputes>;
export type DisputeEventRow = Selectable<DisputeEvents> & { photos: string[] };

export interface PartyDisputeRow extends DisputeRow {
  title: string;
  category: Category;
  amountCents: number;
  clientId: string;
  clientName: string | null;
  awardedProviderId: string;
  providerName: string | null;
}

export function findDispute(
  database: Database,
  disputeId: string,
): Promise<DisputeRow | undefined> {
  return database.selectFrom('disputes').selectAll().where('id', '=', disputeId).executeTakeFirst();
}

export function findPartyDispute(
  database: Database,
  userId: string,
  disputeId: string,
): Promise<PartyDisputeRow | undefined> {
  return database
    .selectFrom('disputes')
    .innerJoin('needs', 'needs.id', 'disputes.needId')
    .innerJoin('quotes', 'quotes.id', 'needs.awardedQuoteId')
    .innerJoin('users as client', 'client.id', 'needs.clientId')
    .innerJoin('users as provider', 'provider.id', 'needs.awardedProviderId')
    .selectAll('disputes')
    .select([
      selectVisibleTitle(userId).as('title'),
      'needs.category',
      'quotes.amountCents',
      'client.id as clientId',
      'client.displayName as clientName',
      'provider.id as awardedProviderId',
      'provider.displayName as providerName',
    ])
    .where('disputes.id', '=', disputeId)
    .where((row) => row.or({ 'client.id': userId, 'provider.id': userId }))
    .executeTakeFirst();
}

/** Newest first. */
export function listNeedDisputes(database: Database, needId: string): Promise<DisputeRow[]> {
  return database
    .selectFrom('disputes')
    .selectAll()
    .where('needId', '=', needId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function listDisputeEvents(
  database: Database,
  disputeId: string,
): Promise<DisputeEventRow[]> {
  const photos = sql<string[]>`array(
    select photo_id from dispute_photos where dispute_event_id = dispute_events.id order by position
  )`;
  return database
    .selectFrom('disputeEvents')
    .selectAll()
    .select(photos.as('photos'))
    .where('disputeId', '=', disputeId)
    .orderBy('id')
    .execute();
}

export function insertDispute(
  database: Database,
  dispute: Insertable<Disputes>,
): Promise<DisputeRow> {
  return database.insertInto('disputes').values(dispute).returningAll().executeTakeFirstOrThrow();
}

export async function updateDisputeStatus(
  database: Database,
  disputeId: string,
  status: DisputeStatus,
): Promise<void> {
  await database.updateTable('disputes').set({ status }).where('id', '=', disputeId).execute();
}

export async function insertDisputeEvent(
  database: Database,
  event: Insertable<DisputeEvents>,
  photoIds: string[],
): Promise<void> {
  const { id } = await database
    .insertInto('disputeEvents')
    .values(event)
    .returning('id')
    .executeTakeFirstOrThrow();
  if (photoIds.length === 0) return;
  await database
    .insertInto('disputePhotos')
    .values(photoIds.map((photoId, position) => ({ disputeEventId: id, photoId, position })))
    .execute();
}
