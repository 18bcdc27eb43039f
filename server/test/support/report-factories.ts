import { createMessages } from './chat-factories.js';
import { createQuotedNeed, type NeedOptions } from './need-factories.js';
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
export async function createMessagedNeed(server: TestServer, options?: NeedOptions) {
  const scenario = await createQuotedNeed(server, options);
  const { needId, provider } = scenario;
  const thread = { needId, providerId: provider.id };
  await createMessages(server, thread, provider, ['Πλήρωσέ με μετρητά από πριν.']);
  const message = await server.database
    .selectFrom('messages')
    .select('id')
    .where('needId', '=', needId)
    .executeTakeFirstOrThrow();
  return { ...scenario, messageId: message.id };
}
