import { expect, it } from 'vitest';
import { requestDeletion } from '../support/account-factories.js';
import { createOpenNeed, createPaidNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

/** Connects `user` once the events of the test's set-up have been delivered. */
async function connectAfterSetUp(user: TestUser) {
  const earlierSocket = await connectSocket(server.port, user.token);
  server.dependencies.eventBus.publish({ type: 'tokens.revoked', userId: user.id });
  await earlierSocket.closeCode;
  return connectSocket(server.port, user.token);
}

it.each([
  ['client', 'provider'],
  ['provider', 'client'],
] as const)("refreshes the %s's screens when the %s is erased", async (viewer, erased) => {
  const scenario = await createPaidNeed(server);
  const socket = await connectAfterSetUp(scenario[viewer]);

  await requestDeletion(scenario[erased]).expect(200);

  expect(await socket.waitForFrame('user.changed')).toEqual({});
});

it('refreshes the screens of a user who had blocked the erased one', async () => {
  const { client } = await createOpenNeed(server);
  const blocker = await createVerifiedProvider(server);
  await blocker.put(`/me/blocks/${client.id}`).expect(204);
  const socket = await connectAfterSetUp(blocker);

  await requestDeletion(client).expect(200);

  expect(await socket.waitForFrame('user.changed')).toEqual({});
});
