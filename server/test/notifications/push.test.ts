import { describe, expect, it, vi } from 'vitest';
import { runDueJobs } from '../../dev/due-jobs.js';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { notifySelectedUsers } from '../../src/modules/notifications/notify.js';
import { createThread } from '../support/chat-factories.js';
import { createNotification } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

function setGroupMuted(user: TestUser, group: string, isMuted: boolean) {
  return user.patch('/me/notification-preferences', { group, isMuted }).expect(200);
}

describe('a notification', () => {
  it('is pushed from the job queue', async () => {
    const user = await createUser(server);
    await createNotification(server, [user], { kind: 'paid' });
    expect(server.pushGateway.sends).toEqual([]);

    await server.runDueJobs();

    expect(server.pushGateway.sends).toEqual([{ userId: user.id, kind: 'paid', needId: null }]);
  });

  it('is not pushed when its group is muted', async () => {
    const user = await createUser(server);
    await setGroupMuted(user, 'payments', true);
    await createNotification(server, [user], { kind: 'paid' });
    await createNotification(server, [user], { kind: 'outbid' });

    await server.runDueJobs();

    expect(server.pushGateway.sends).toMatchObject([{ kind: 'outbid' }]);
  });

  it('is pushed once to each user when the gateway fails for one of them', async () => {
    const users = [await createUser(server), await createUser(server)];
    await createNotification(server, users);
    vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('gateway is down'));

    await runDueJobs(server);
    await server.runDueJobs();

    const pushedIds = server.pushGateway.sends.map((push) => push.userId);
    expect(pushedIds.sort()).toEqual(users.map((user) => user.id).sort());
  });

  it('reaches 10,000 selected users', async () => {
    await server.pool.query(
      'insert into users (created_at) select now() from generate_series(1, 10000)',
    );
    const recipients = server.database.selectFrom('users').select('id as userId');

    await runInTransaction(server.dependencies, (unitOfWork) =>
      notifySelectedUsers(unitOfWork, recipients, { kind: 'new_need' }),
    );
    await server.runDueJobs();

    expect(server.pushGateway.sends).toHaveLength(10_000);
    // Deleting this many users row by row before the next test would check every foreign key.
    await server.pool.query('truncate users cascade');
  }, 60_000);
});

describe('a chat message', () => {
  async function sendTwoMessages() {
    const scenario = await createThread(server);
    const socket = await connectSocket(server.port, scenario.provider.token);
    socket.sendMessage(scenario.thread);
    socket.sendMessage(scenario.thread);
    await socket.waitUntilIdle();
    return { ...scenario, socket };
  }

  async function runMessagePushes() {
    server.clock.advanceTime({ seconds: 10 });
    await server.runDueJobs();
    return server.pushGateway.sends.filter((push) => push.kind === 'message');
  }

  it('shares one push with those sent right after it', async () => {
    const { client, needId } = await sendTwoMessages();

    expect(await runMessagePushes()).toEqual([{ userId: client.id, kind: 'message', needId }]);
  });

  it('is pushed when it follows an earlier push', async () => {
    const { socket, thread } = await sendTwoMessages();
    await runMessagePushes();

    socket.sendMessage(thread);
    await socket.waitUntilIdle();

    expect(await runMessagePushes()).toHaveLength(2);
  });

  it('is not pushed once it has been read', async () => {
    const { client, thread } = await sendTwoMessages();
    const clientSocket = await connectSocket(server.port, client.token);

    clientSocket.send('message.read', { ...thread, sequence: 2 });
    await clientSocket.waitUntilIdle();

    expect(await runMessagePushes()).toEqual([]);
  });

  it('is not pushed when messages are muted', async () => {
    const { client } = await sendTwoMessages();

    await setGroupMuted(client, 'messages', true);

    expect(await runMessagePushes()).toEqual([]);
  });
});

describe('notification preferences', () => {
  it('list the groups that are still muted', async () => {
    const user = await createUser(server);
    await setGroupMuted(user, 'quotes', true);
    await setGroupMuted(user, 'visits', true);
    await setGroupMuted(user, 'quotes', false);

    await user.get('/me/notification-preferences').expect(200, { mutedGroups: ['visits'] });
  });
});

describe('PUT /me/push-token', () => {
  const listTokens = () =>
    server.database.selectFrom('pushTokens').select(['token', 'userId']).execute();

  async function createRegisteredUser() {
    const user = await createUser(server);
    await user.put('/me/push-token', { token: 'device-1' }).expect(204);
    return user;
  }

  it('registers the token with the gateway', async () => {
    await createRegisteredUser();

    expect([...server.pushGateway.tokens]).toEqual(['device-1']);
  });

  it('moves a token to the user who registers it last', async () => {
    await createRegisteredUser();
    const nextUser = await createRegisteredUser();

    expect(await listTokens()).toEqual([{ token: 'device-1', userId: nextUser.id }]);
  });

  it('lasts until sign-out', async () => {
    const user = await createRegisteredUser();

    await user.post('/auth/sign-out');

    expect(await listTokens()).toEqual([]);
  });
});
