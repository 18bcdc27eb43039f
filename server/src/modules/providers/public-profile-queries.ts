import type { Selectable } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Category, ProviderProfiles, Reviews } from '../../database/generated/schema.js';

export type VisibleProfileRow = Selectable<ProviderProfiles> & { displayName: string | null };

/**
 * A profile is visible to its owner and to the clients whom the provider has quoted. So providers
 * cannot look up their competitors, and an id alone reveals nothing.
 */
export function findVisibleProfile(
  database: Database,
  providerId: string,
  viewerId: string,
): Promise<VisibleProfileRow | undefined> {
  const quotesToViewer = database
    .selectFrom('needs')
    .innerJoin('quotes', 'quotes.needId', 'needs.id')
    .select('quotes.id')
    .where('needs.clientId', '=', viewerId)
    .where('quotes.providerId', '=', providerId);
  return database
    .selectFrom('providerProfiles')
    .innerJoin('users', 'users.id', 'providerProfiles.userId')
    .selectAll('providerProfiles')
    .select('users.displayName')
    .where('users.id', '=', providerId)
    .where('users.deletionRequestedAt', 'is', null)
    .$if(providerId !== viewerId, (query) =>
      query.where((builder) => builder.exists(quotesToViewer)),
    )
    .executeTakeFirst();
}

export function countReviewsByStars(
  database: Database,
  providerId: string,
): Promise<{ stars: number; count: number }[]> {
  return database
    .selectFrom('reviews')
    .select((builder) => ['stars', builder.fn.countAll<number>().as('count')])
    .where('targetId', '=', providerId)
    .where('targetRole', '=', 'provider')
    .where('hiddenReason', 'is', null)
    .groupBy('stars')
    .execute();
}

type ProviderReviewRow = Selectable<Reviews> & { authorName: string | null; category: Category };

export function listProviderReviewRows(
  database: Database,
  providerId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<ProviderReviewRow[]> {
  return database
    .selectFrom('reviews')
    .innerJoin('needs', 'needs.id', 'reviews.needId')
    .leftJoin('users as author', 'author.id', 'reviews.authorId')
    .selectAll('reviews')
    .select(['author.displayName as authorName', 'needs.category'])
    .where('reviews.targetId', '=', providerId)
    .where('reviews.targetRole', '=', 'provider')
    .where('reviews.hiddenReason', 'is', null)
    .where(isAfterCursor(['reviews.createdAt', 'reviews.id'], 'desc', cursor))
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(rowCount)
    .execute();
}
