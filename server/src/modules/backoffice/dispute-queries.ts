import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type {
  Category,
  DisputeReason,
  DisputeStatus,
  Needs,
  Quotes,
} from '../../database/generated/schema.js';
import type { DisputeRow } from '../disputes/queries.js';
import { selectNeedPhotoIds } from '../needs/content-queries.js';
import { executeQueueQuery, type QueueRange } from './case-queries.js';

export interface DisputeSummaryRow extends DisputeRow {
  title: string;
  category: Category;
  amountCents: number;
  clientName: string | null;
  providerName: string | null;
}

export function listDisputes(
  database: Database,
  { statuses, reason }: { statuses: DisputeStatus[]; reason?: DisputeReason },
  range: QueueRange,
): Promise<DisputeSummaryRow[]> {
  let query = database
    .selectFrom('disputes')
    .innerJoin('needs', 'needs.id', 'disputes.needId')
    .innerJoin('quotes', 'quotes.id', 'needs.awardedQuoteId')
    .innerJoin('users as client', 'client.id', 'needs.clientId')
    .innerJoin('users as provider', 'provider.id', 'quotes.providerId')
    .selectAll('disputes')
    .select(['title', 'category', 'amountCents'])
    .select(['client.displayName as clientName', 'provider.displayName as providerName'])
    .where('disputes.status', 'in', statuses);
  if (reason) query = query.where('reason', '=', reason);
  return executeQueueQuery(query, 'disputes', range);
}

export function getNeedWithPhotos(
  database: Database,
  needId: string,
): Promise<Selectable<Needs> & { photos: string[] }> {
  return database
    .selectFrom('needs')
    .selectAll()
    .select(selectNeedPhotoIds().as('photos'))
    .where('id', '=', needId)
    .executeTakeFirstOrThrow();
}

export function getAwardedQuote(database: Database, needId: string): Promise<Selectable<Quotes>> {
  return database
    .selectFrom('needs')
    .innerJoin('quotes', 'quotes.id', 'needs.awardedQuoteId')
    .selectAll('quotes')
    .where('needs.id', '=', needId)
    .executeTakeFirstOrThrow();
}
