import type { Database } from '../../database/database.js';
import type { ReportTargetType } from '../../database/generated/schema.js';
import { selectNeedPhotoIds } from '../needs/content-queries.js';

export function findThreadMessage(
  database: Database,
  userId: string,
  messageId: string,
): Promise<{ senderId: string } | undefined> {
  return database
    .selectFrom('messages')
    .innerJoin('threads', (join) =>
      join
        .onRef('threads.needId', '=', 'messages.needId')
        .onRef('threads.providerId', '=', 'messages.providerId'),
    )
    .select('messages.senderId')
    .where('messages.id', '=', messageId)
    .where('messages.hiddenReason', 'is', null)
    .where((row) => row.or({ 'threads.clientId': userId, 'threads.providerId': userId }))
    .executeTakeFirst();
}

export function hideMessage(
  database: Database,
  messageId: string,
  hiddenReason: string,
): Promise<{ needId: string }> {
  return database
    .updateTable('messages')
    .set({ hiddenReason })
    .where('id', '=', messageId)
    .returning('needId')
    .executeTakeFirstOrThrow();
}

export async function clearProviderBio(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('providerProfiles')
    .set({ bio: '' })
    .where('userId', '=', userId)
    .execute();
}

interface ReportedContent {
  contentTitle?: string | null;
  contentText: string;
  contentStars?: number;
  photoIds?: string[];
}

export function getReportedContent(
  database: Database,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportedContent> {
  switch (targetType) {
    case 'need':
      return database
        .selectFrom('needs')
        .select([
          'title as contentTitle',
          'description as contentText',
          selectNeedPhotoIds().as('photoIds'),
        ])
        .where('id', '=', targetId)
        .executeTakeFirstOrThrow();
    case 'profile':
      return database
        .selectFrom('providerProfiles')
        .innerJoin('users', 'users.id', 'userId')
        .select(['displayName as contentTitle', 'bio as contentText'])
        .where('userId', '=', targetId)
        .executeTakeFirstOrThrow();
    case 'review':
      return database
        .selectFrom('reviews')
        .select(['text as contentText', 'stars as contentStars'])
        .where('id', '=', targetId)
        .executeTakeFirstOrThrow();
    case 'message':
      return database
        .selectFrom('messages')
        .select('body as contentText')
        .where('id', '=', targetId)
        .executeTakeFirstOrThrow();
  }
}
