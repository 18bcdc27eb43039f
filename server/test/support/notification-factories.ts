import type { NotificationKind } from '../../src/database/generated/schema.js';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { notifyUsers, type NotificationContent } from '../../src/modules/notifications/notify.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './user-factories.js';

export function createNotification(
  server: TestServer,
  users: TestUser[],
  content: NotificationContent = { kind: 'new_quote' },
) {
  const userIds = users.map((user) => user.id);
  return runInTransaction(server.dependencies, (unitOfWork) =>
    notifyUsers(unitOfWork, userIds, content),
  );
}

export async function listNotificationKinds(server: TestServer, user: TestUser) {
  const rows = await server.database
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', user.id)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => row.kind);
}

export function listNotificationNotes(server: TestServer, user: TestUser) {
  return server.database
    .selectFrom('notifications')
    .select(['kind', 'note'])
    .where('userId', '=', user.id)
    .where('note', 'is not', null)
    .execute();
}

export async function countNotifications(
  server: TestServer,
  user: TestUser,
  kind: NotificationKind,
) {
  const kinds = await listNotificationKinds(server, user);
  return kinds.filter((storedKind) => storedKind === kind).length;
}
