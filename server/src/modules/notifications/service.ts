import type { Database } from '../../database/database.js';
import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import {
  createPage,
  decodeCursor,
  type PageQuery,
  timeCursorSchema,
} from '../../http/pagination.js';
import type { SignedInUser } from '../auth/service.js';
import { listMutedGroups, muteGroup, replacePushToken, unmuteGroup } from './preference-queries.js';
import * as queries from './queries.js';
import type { NotificationPage, Preferences, PreferenceUpdate } from './schemas.js';

export async function getNotificationPage(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const [rows, unreadCount] = await Promise.all([
    queries.listNotifications(database, userId, decodeCursor(timeCursorSchema, cursor), limit + 1),
    queries.countUnreadNotifications(database, userId),
  ]);
  return {
    ...createPage(rows, limit, ({ createdAt, id }) => ({ time: createdAt, id })),
    unreadCount,
  };
}

export async function readNotifications(
  { database, publishEvent }: UnitOfWork,
  userId: string,
  ids: string[] | undefined,
): Promise<void> {
  await queries.markNotificationsRead(database, userId, ids);
  publishEvent({ type: 'notifications.changed', userId });
}

export async function getPreferences(database: Database, userId: string): Promise<Preferences> {
  const rows = await listMutedGroups(database, [userId]);
  return { mutedGroups: rows.map((row) => row.notificationGroup) };
}

export async function updatePreference(
  database: Database,
  userId: string,
  { group, isMuted }: PreferenceUpdate,
): Promise<Preferences> {
  if (isMuted) await muteGroup(database, userId, group);
  else await unmuteGroup(database, userId, group);
  return getPreferences(database, userId);
}

export async function registerPushToken(
  dependencies: Dependencies,
  { id: userId, authTokenId }: SignedInUser,
  token: string,
): Promise<void> {
  await runInTransaction(dependencies, ({ database }) =>
    replacePushToken(database, { token, userId, authTokenId }),
  );
  await dependencies.pushGateway?.register(token);
}
