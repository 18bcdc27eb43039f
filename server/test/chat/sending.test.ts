import { describe, expect, it } from 'vitest';
import { createThread, listStoredBodies } from '../support/chat-factories.js';
import { createAwardedNeed, createOpenNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function createChat(createNeed?: typeof createAwardedNeed) {
  const scenario = await createThread(server, createNeed);
  return {
    ...scenario,
    clientSocket: await connectSocket(server.port, scenario.client.token),
    providerSocket: await connectSocket(server.port, scenario.provider.token),
  };
}

async function blockUser(blocker: TestUser, blocked: TestUser) {
  await server.database
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.getTime() })
    .execute();
}

async function updateUser(user: TestUser, columns: object) {
  await server.database.updateTable('users').set(columns).where('id', '=', user.id).execute();
}

describe('message.send', () => {
  it('is acknowledged with the id and time of the message', async () => {
    const { clientSocket, thread } = await createChat();

    clientSocket.sendMessage(thread, { clientMsgId: 'first' });

    expect(await clientSocket.waitForFrame('message.ack')).toEqual({
      clientMsgId: 'first',
      id: expect.any(String),
      sequence: 1,
      sentAt: expect.any(String),
    });
  });

  it.each(['Καλημέρα', `<script>%_'{{name}}`, '👍'.repeat(2000)])(
    'delivers text to the other party unchanged (%#)',
    async (body) => {
      const { client, clientSocket, providerSocket, thread } = await createChat();

      clientSocket.sendMessage(thread, { body });

      const message = await providerSocket.waitForFrame('message.new');
      expect(message).toMatchObject({ ...thread, senderId: client.id, body, readAt: null });
    },
  );

  it("reaches the sender's other socket, but not the one that sent it", async () => {
    const { client, clientSocket, thread } = await createChat();
    const otherSocket = await connectSocket(server.port, client.token);

    clientSocket.sendMessage(thread);
    await otherSocket.waitForFrame('message.new');
    await clientSocket.waitUntilIdle();

    expect(clientSocket.listPayloads('message.new')).toEqual([]);
  });

  it('acknowledges a resent message again and keeps one row', async () => {
    const { clientSocket, thread } = await createChat();

    clientSocket.sendMessage(thread, { clientMsgId: 'same', body: 'Ναι' });
    clientSocket.sendMessage(thread, { clientMsgId: 'same', body: 'Ναι' });

    const [firstAck, secondAck] = await clientSocket.waitForFrames('message.ack', 2);
    expect(secondAck).toEqual(firstAck);
    expect(await listStoredBodies(server)).toEqual(['Ναι']);
  });

  it('stores the messages of one socket in the order sent', async () => {
    const { clientSocket, thread } = await createChat();
    const bodies = Array.from({ length: 60 }, (_, index) => `${index}`);

    for (const body of bodies) clientSocket.sendMessage(thread, { body });
    await clientSocket.waitForFrames('message.ack', bodies.length);

    expect(await listStoredBodies(server)).toEqual(bodies);
  });

  it.each([
    ['a blank body', { body: '  ' }],
    ['2,001 characters', { body: 'α'.repeat(2001) }],
    ['a NUL character', { body: 'a\0b' }],
    ['a needId that is not a UUID', { needId: '42' }],
  ])('refuses %s and goes on with the next message', async (_name, fields) => {
    const { clientSocket, thread } = await createChat();

    clientSocket.sendMessage(thread, { clientMsgId: 'invalid', ...fields });
    clientSocket.sendMessage(thread, { body: 'Επόμενο' });
    await clientSocket.waitUntilIdle();

    expect(clientSocket.listPayloads('message.refused')).toMatchObject([
      { clientMsgId: 'invalid', code: 'validation_failed' },
    ]);
    expect(await listStoredBodies(server)).toEqual(['Επόμενο']);
  });

  it('refuses a user who is not a party', async () => {
    const { thread } = await createThread(server);
    const socket = await connectSocket(server.port, (await createUser(server)).token);

    socket.sendMessage(thread);

    expect(await socket.waitForFrame('message.refused')).toMatchObject({ code: 'not_found' });
  });

  it('refuses a provider who has not quoted', async () => {
    const { needId } = await createOpenNeed(server);
    const provider = await createVerifiedProvider(server);
    const socket = await connectSocket(server.port, provider.token);

    socket.sendMessage({ needId, providerId: provider.id });

    expect(await socket.waitForFrame('message.refused')).toMatchObject({ code: 'not_found' });
  });
});

describe('a restricted thread', () => {
  it('is closed by a block', async () => {
    const { client, provider, providerSocket, thread } = await createChat();
    await blockUser(client, provider);

    providerSocket.sendMessage(thread);

    const refusal = await providerSocket.waitForFrame('message.refused');
    expect(refusal).toMatchObject({ code: 'chat_closed' });
  });

  it('stays open after a block when the need is awarded', async () => {
    const { client, provider, providerSocket, thread } = await createChat(createAwardedNeed);
    await blockUser(client, provider);

    providerSocket.sendMessage(thread);

    expect(await providerSocket.waitForFrame('message.ack')).toMatchObject({ sequence: 1 });
  });

  it.each([
    [{ suspensionReason: 'Spam' }, 'account_suspended'],
    [{ deletionRequestedAt: new Date() }, 'deletion_pending'],
  ])('refuses a sender with %o', async (columns, code) => {
    const { provider, providerSocket, thread } = await createChat();
    await updateUser(provider, columns);

    providerSocket.sendMessage(thread);

    expect(await providerSocket.waitForFrame('message.refused')).toMatchObject({ code });
  });

  it('lets a suspended user write about an awarded need', async () => {
    const { provider, providerSocket, thread } = await createChat(createAwardedNeed);
    await updateUser(provider, { suspensionReason: 'Spam' });

    providerSocket.sendMessage(thread);

    expect(await providerSocket.waitForFrame('message.ack')).toMatchObject({ sequence: 1 });
  });

  it('is closed once the other party is erased', async () => {
    const { provider, clientSocket, thread } = await createChat();
    await updateUser(provider, { erasedAt: new Date(), displayName: null });

    clientSocket.sendMessage(thread);

    const refusal = await clientSocket.waitForFrame('message.refused');
    expect(refusal).toMatchObject({ code: 'chat_closed' });
  });
});
