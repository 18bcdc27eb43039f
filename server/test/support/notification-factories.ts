import { runInTransaction } from '../../src/database/unit-of-work.js';
import { type NotificationContent, notifyUsers } from '../../src/modules/notifications/notify.js';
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
