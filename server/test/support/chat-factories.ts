import { randomUUID } from 'node:crypto';
import { storeMessage } from '../../src/modules/chat/message-queries.js';
import type { ThreadKey } from '../../src/modules/chat/thread-queries.js';
import { createQuotedNeed } from './need-factories.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './user-factories.js';

export async function createThread(server: TestServer, createNeed = createQuotedNeed) {
  const scenario = await createNeed(server);
  const thread = { needId: scenario.needId, providerId: scenario.provider.id };
  return { ...scenario, thread, path: `/needs/${thread.needId}/threads/${thread.providerId}` };
}

export async function createMessages(
  server: TestServer,
  thread: ThreadKey,
  sender: TestUser,
  bodies: string[],
) {
  for (const body of bodies) {
    await storeMessage(server.database, {
      ...thread,
      senderId: sender.id,
      clientMsgId: randomUUID(),
      body,
      sentAt: server.clock.getTime(),
      pushAt: null,
    });
  }
}

export async function listStoredBodies(server: TestServer) {
  const rows = await server.database
    .selectFrom('messages')
    .select('body')
    .orderBy('sequence')
    .execute();
  return rows.map((row) => row.body);
}
