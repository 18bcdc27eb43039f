import type { Expression } from 'kysely';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { enqueueJob } from '../../jobs/job.js';
import { pushNotificationsJob } from './jobs.js';
import { insertNotifications, type NotificationContent, selectUserIds } from './queries.js';

export type { NotificationContent };

const NOTIFICATIONS_PER_PUSH_JOB = 500;

/** Notifies every user whom the query `recipients` selects, in the app and by push. */
export async function notifySelectedUsers(
  { database, now, publishEvent }: UnitOfWork,
  recipients: Expression<{ userId: string }>,
  content: NotificationContent,
): Promise<void> {
  const notifications = await insertNotifications(database, recipients, content, now);
  const ids = notifications.map(({ id }) => id);
  for (let index = 0; index < ids.length; index += NOTIFICATIONS_PER_PUSH_JOB) {
    const notificationIds = ids.slice(index, index + NOTIFICATIONS_PER_PUSH_JOB);
    await enqueueJob(database, pushNotificationsJob, { notificationIds });
  }
  for (const { userId } of notifications) publishEvent({ type: 'notifications.changed', userId });
}

export async function notifyUsers(
  unitOfWork: UnitOfWork,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length > 0) await notifySelectedUsers(unitOfWork, selectUserIds(userIds), content);
}
