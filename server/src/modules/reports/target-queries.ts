import type { Database } from '../../database/database.js';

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
