import type { Database } from '../../database/database.js';
import type { NotificationGroup } from '../../database/generated/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { listRecipientsOfUnreadMessages } from '../chat/message-queries.js';
import { clearQueuedPush } from '../chat/thread-queries.js';
import { groupByKind } from './groups.js';
import type { MessagePushPayload } from './jobs.js';
import { listMutedGroups } from './preference-queries.js';
import { listUnpushedNotifications, markNotificationsPushed } from './queries.js';

type PushDependencies = Pick<Dependencies, 'database' | 'pushGateway'>;

async function loadMuteCheck(
  database: Database,
  userIds: string[],
): Promise<(userId: string, group: NotificationGroup) => boolean> {
  const rows = await listMutedGroups(database, userIds);
  const keys = new Set(rows.map((row) => `${row.userId} ${row.notificationGroup}`));
  return (userId, group) => keys.has(`${userId} ${group}`);
}

/** Records each push that succeeds, so that a retry of the job sends only the others. */
export async function pushNotifications(
  { database, pushGateway }: PushDependencies,
  { notificationIds }: { notificationIds: string[] },
): Promise<void> {
  if (!pushGateway) return;
  const notifications = await listUnpushedNotifications(database, notificationIds);
  const isMuted = await loadMuteCheck(
    database,
    notifications.map(({ userId }) => userId),
  );

  const results = await Promise.allSettled(
    notifications
      .filter(({ userId, kind }) => !isMuted(userId, groupByKind[kind]))
      .map(({ id, userId, kind, needId }) => pushGateway.send(userId, kind, needId).then(() => id)),
  );
  await markNotificationsPushed(
    database,
    results.filter((result) => result.status === 'fulfilled').map(({ value }) => value),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** A message that was read in the meantime needs no push. */
export async function pushMessages(
  { database, pushGateway }: PushDependencies,
  { firstSequence, ...threadKey }: MessagePushPayload,
): Promise<void> {
  await clearQueuedPush(database, threadKey);
  const userIds = await listRecipientsOfUnreadMessages(database, threadKey, firstSequence);
  const isMuted = await loadMuteCheck(database, userIds);
  for (const userId of userIds) {
    if (!isMuted(userId, 'messages')) await pushGateway?.send(userId, 'message', threadKey.needId);
  }
}
