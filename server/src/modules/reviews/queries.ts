import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Reviews } from '../../database/generated/schema.js';

export type ReviewRow = Selectable<Reviews>;

export function findReview(database: Database, reviewId: string): Promise<ReviewRow | undefined> {
  return database.selectFrom('reviews').selectAll().where('id', '=', reviewId).executeTakeFirst();
}

/** Returns undefined when the party has already reviewed the need. */
export function insertReview(
  database: Database,
  review: Insertable<Reviews>,
): Promise<ReviewRow | undefined> {
  return database
    .insertInto('reviews')
    .values(review)
    .onConflict((conflict) => conflict.columns(['needId', 'targetRole']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateReview(
  database: Database,
  reviewId: string,
  changes: Updateable<Reviews>,
): Promise<ReviewRow> {
  return database
    .updateTable('reviews')
    .set(changes)
    .where('id', '=', reviewId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Adds to the rating that the review's target has in the role in which they were reviewed. */
export async function addToRating(
  database: Database,
  { targetId, targetRole }: ReviewRow,
  change: { stars: number; count: number },
): Promise<void> {
  if (targetRole === 'provider') {
    await database
      .updateTable('providerProfiles')
      .set((builder) => ({
        ratingSum: builder('ratingSum', '+', change.stars),
        ratingCount: builder('ratingCount', '+', change.count),
      }))
      .where('userId', '=', targetId)
      .execute();
  } else {
    await database
      .updateTable('users')
      .set((builder) => ({
        clientRatingSum: builder('clientRatingSum', '+', change.stars),
        clientRatingCount: builder('clientRatingCount', '+', change.count),
      }))
      .where('id', '=', targetId)
      .execute();
  }
}
