import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type {
  NeedEvents,
  Quotes,
  Reviews,
  VerificationStatus,
} from '../../database/generated/schema.js';
import { isBlockedBetween } from '../blocks/block-queries.js';
import { selectNeedPhotoIds } from './content-queries.js';
import type { NeedRow } from './transition-queries.js';

export interface NeedDetailRow extends NeedRow {
  photos: string[];
  /** The viewer and the client, in either direction. */
  isBlocked: boolean;
}

export interface ClientRecordRow {
  displayName: string | null;
  phone: string | null;
  ratingSum: number;
  ratingCount: number;
  paidCount: number;
  awardedCount: number;
  closedCount: number;
}

export interface ProviderQuoteRow extends Selectable<Quotes> {
  displayName: string | null;
  phone: string | null;
  verification: VerificationStatus;
  ratingSum: number;
  ratingCount: number;
  completedCount: number;
}

export function findNeedDetail(
  database: Database,
  needId: string,
  viewerId: string,
): Promise<NeedDetailRow | undefined> {
  return database
    .selectFrom('needs')
    .selectAll()
    .select([
      selectNeedPhotoIds().as('photos'),
      sql<boolean>`${isBlockedBetween(viewerId, sql.ref('needs.clientId'))}`.as('isBlocked'),
    ])
    .where('id', '=', needId)
    .executeTakeFirst();
}

export function getClientRecord(database: Database, clientId: string): Promise<ClientRecordRow> {
  return database
    .selectFrom('users')
    .innerJoin('needs', 'needs.clientId', 'users.id')
    .select(({ fn }) => [
      'displayName',
      'phone',
      'clientRatingSum as ratingSum',
      'clientRatingCount as ratingCount',
      fn.countAll<number>().filterWhere('status', '=', 'paid').as('paidCount'),
      fn.count<number>('awardedQuoteId').as('awardedCount'),
      fn.countAll<number>().filterWhere('status', '!=', 'open').as('closedCount'),
    ])
    .where('users.id', '=', clientId)
    .groupBy('users.id')
    .executeTakeFirstOrThrow();
}

/** Lists the quotes in every status with their authors: boosted first, then by price. */
export function listProviderQuotes(
  database: Database,
  needId: string,
): Promise<ProviderQuoteRow[]> {
  return database
    .selectFrom('quotes')
    .innerJoin('users', 'users.id', 'quotes.providerId')
    .innerJoin('providerProfiles', 'providerProfiles.userId', 'quotes.providerId')
    .selectAll('quotes')
    .select(['displayName', 'phone', 'verification', 'ratingSum', 'ratingCount', 'completedCount'])
    .where('needId', '=', needId)
    .orderBy('boosted', 'desc')
    .orderBy('amountCents')
    .orderBy('quotes.createdAt')
    .execute();
}

/** Returns the provider's newest quote on the need, preferring one that was not withdrawn. */
export function findLatestOwnQuote(
  database: Database,
  needId: string,
  providerId: string,
): Promise<Selectable<Quotes> | undefined> {
  return database
    .selectFrom('quotes')
    .selectAll()
    .where('needId', '=', needId)
    .where('providerId', '=', providerId)
    .orderBy(sql`status = 'withdrawn'`)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listNeedEvents(
  database: Database,
  needId: string,
): Promise<Selectable<NeedEvents>[]> {
  return database
    .selectFrom('needEvents')
    .selectAll()
    .where('needId', '=', needId)
    .orderBy('id')
    .execute();
}

export function listNeedReviews(
  database: Database,
  needId: string,
): Promise<Selectable<Reviews>[]> {
  return database.selectFrom('reviews').selectAll().where('needId', '=', needId).execute();
}
