import { sql } from 'kysely';
import type { Database } from '../../database/database.js';

export async function insertSuspendedSubject(
  database: Database,
  subjectHash: Buffer,
): Promise<void> {
  await database
    .insertInto('suspendedSubjects')
    .values({ subjectHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The users who share a quote and its chat with the user, or have blocked them. */
export async function listCounterpartyIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('threads')
    .select('providerId as id')
    .where('clientId', '=', userId)
    .union(database.selectFrom('threads').select('clientId as id').where('providerId', '=', userId))
    .union(database.selectFrom('blocks').select('blockerId as id').where('blockedId', '=', userId))
    .execute();
  return rows.map(({ id }) => id);
}

/** The rows stay, without personal data, so that the other party's history still opens. */
export async function eraseProfile(
  database: Database,
  userId: string,
  erasedAt: Date,
): Promise<void> {
  await database
    .updateTable('users')
    .set({
      authSubject: null,
      displayName: null,
      phone: null,
      suspensionReason: null,
      isAgent: false,
      erasedAt,
    })
    .where('id', '=', userId)
    .execute();
  await database
    .updateTable('providerProfiles')
    .set({ categories: [], bio: '', baseLat: 0, baseLng: 0, verification: 'none' })
    .where('userId', '=', userId)
    .execute();
}

export async function eraseAuthoredText(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('needs')
    .set({ title: '', searchTitle: '', description: '', addressText: null, lat: null, lng: null })
    .where('clientId', '=', userId)
    .execute();
  await database
    .updateTable('quotes')
    .set({ message: '' })
    .where('providerId', '=', userId)
    .execute();
  await database.updateTable('messages').set({ body: '' }).where('senderId', '=', userId).execute();
  await database
    .updateTable('reports')
    .set({ description: '' })
    .where('reporterId', '=', userId)
    .execute();
  await database
    .updateTable('reports')
    .set({ contentTitle: null, contentText: '' })
    .where('authorId', '=', userId)
    .execute();
  // A resolution note is support's record for both parties, and outlives the agent's account.
  await database
    .updateTable('disputeEvents')
    .set({ text: null })
    .where('actorId', '=', userId)
    .where('kind', 'in', ['opened', 'replied'])
    .execute();
}

/** The reviews are already anonymous, so they are found through the user's role on each need. */
export async function eraseReviewText(database: Database, userId: string): Promise<void> {
  const roles = [
    { authorColumn: 'clientId', targetRole: 'provider' },
    { authorColumn: 'awardedProviderId', targetRole: 'client' },
  ] as const;
  for (const { authorColumn, targetRole } of roles) {
    const reviewIds = database
      .selectFrom('reviews')
      .innerJoin('needs', 'needs.id', 'reviews.needId')
      .select('reviews.id')
      .where(authorColumn, '=', userId)
      .where('targetRole', '=', targetRole);
    await database
      .updateTable('reviews')
      .set({ text: '', authorId: null })
      .where('id', 'in', reviewIds)
      .execute();
    await database
      .updateTable('reports')
      .set({ contentText: '' })
      .where('targetType', '=', 'review')
      .where('targetId', 'in', reviewIds)
      .execute();
  }
}

/** Push tokens and verification documents follow by cascade. */
export async function deletePrivateRows(database: Database, userId: string): Promise<void> {
  const tables = [
    'authTokens',
    'idempotentResponses',
    'mutedNotificationGroups',
    'notifications',
    'verifications',
  ] as const;
  for (const table of tables) {
    await database.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await database
    .deleteFrom('blocks')
    .where((builder) =>
      builder.or([builder('blockerId', '=', userId), builder('blockedId', '=', userId)]),
    )
    .execute();
}

/** A response stored for the other party of a shared need can hold the user's name or text. */
export async function deleteCounterpartyResponses(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('idempotentResponses')
    .using('threads')
    .where((builder) =>
      builder.or([
        builder('threads.clientId', '=', userId),
        builder('threads.providerId', '=', userId),
      ]),
    )
    .where((builder) =>
      builder('idempotentResponses.userId', 'in', [
        builder.ref('threads.clientId'),
        builder.ref('threads.providerId'),
      ]),
    )
    .where('responseJson', '~', sql<string>`concat(threads.need_id, '|', ${userId}::text)`)
    .execute();
}

export async function deletePhotos(database: Database, ownerId: string): Promise<string[]> {
  const photos = await database
    .deleteFrom('photos')
    .where('ownerId', '=', ownerId)
    .returning('id')
    .execute();
  return photos.map(({ id }) => id);
}
