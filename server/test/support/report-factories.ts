import { randomUUID } from 'node:crypto';
import { storeMessage } from '../../src/modules/chat/message-queries.js';
import { createPaidNeed, createQuotedNeed } from './need-factories.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './user-factories.js';

export function sendReport(
  reporter: TestUser,
  targetType: string,
  targetId: string,
  fields: object = {},
) {
  return reporter.post('/reports', { targetType, targetId, reason: 'offensive', ...fields });
}

export async function submitReport(
  reporter: TestUser,
  targetType: string,
  targetId: string,
): Promise<string> {
  return (await sendReport(reporter, targetType, targetId).expect(201)).body.id;
}

/** A quoted need whose provider has written to the client. */
export async function createMessagedNeed(server: TestServer) {
  const scenario = await createQuotedNeed(server);
  await storeMessage(server.database, {
    needId: scenario.needId,
    providerId: scenario.provider.id,
    senderId: scenario.provider.id,
    clientMsgId: randomUUID(),
    body: 'Πλήρωσέ με μετρητά από πριν.',
    sentAt: server.clock.getTime(),
    pushAt: null,
  });
  const message = await server.database
    .selectFrom('messages')
    .select('id')
    .where('needId', '=', scenario.needId)
    .executeTakeFirstOrThrow();
  return { ...scenario, messageId: message.id };
}

/** A paid need whose client has given the provider one star. */
export async function createReviewedNeed(server: TestServer) {
  const scenario = await createPaidNeed(server);
  const response = await scenario.client
    .post(`/needs/${scenario.needId}/reviews`, { stars: 1, text: 'Απατεώνας.' })
    .expect(201);
  return { ...scenario, reviewId: response.body.id as string };
}
