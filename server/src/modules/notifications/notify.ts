import type { NotificationKind } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';

export interface NotificationContent {
  kind: NotificationKind;
  needId?: string;
  note?: string;
}

export async function notifyUsers(
  { database, now, publishEvent }: UnitOfWork,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) return;
  await database
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ ...content, userId, createdAt: now })))
    .execute();
  for (const userId of userIds) publishEvent({ type: 'notifications.changed', userId });
}
