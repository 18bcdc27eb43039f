import { describe, expect, it } from 'vitest';
import { createOpenNeed, needInput } from '../support/need-factories.js';
import { createNotification } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function getPage(user: TestUser, query = '') {
  return (await user.get(`/me/notifications${query}`).expect(200)).body;
}

async function createNotifiedUser() {
  const user = await createUser(server);
  await createNotification(server, [user], { kind: 'new_quote' });
  server.clock.advanceTime({ seconds: 1 });
  await createNotification(server, [user], { kind: 'work_done' });
  return user;
}

describe('GET /me/notifications', () => {
  it('pages newest first, with the unread count', async () => {
    const user = await createNotifiedUser();

    const firstPage = await getPage(user, '?limit=1');
    const secondPage = await getPage(user, `?cursor=${firstPage.nextCursor}`);

    expect(firstPage).toMatchObject({ items: [{ kind: 'work_done' }], unreadCount: 2 });
    expect(secondPage).toMatchObject({ items: [{ kind: 'new_quote' }], nextCursor: null });
  });

  it('names the need', async () => {
    const { client, needId } = await createOpenNeed(server);
    await createNotification(server, [client], { kind: 'new_quote', needId });

    expect((await getPage(client)).items).toMatchObject([{ needId, needTitle: needInput.title }]);
  });

  it('withholds the title of a hidden need from other users', async () => {
    const { needId } = await createOpenNeed(server);
    const user = await createUser(server);
    await createNotification(server, [user], { kind: 'new_need', needId });
    await server.database.updateTable('needs').set({ hiddenReason: 'Spam' }).execute();

    expect((await getPage(user)).items).toMatchObject([{ needTitle: '' }]);
  });
});

describe('POST /me/notifications/read', () => {
  it('marks the given notifications', async () => {
    const user = await createNotifiedUser();
    const [newest] = (await getPage(user)).items;

    await user.post('/me/notifications/read', { ids: [newest.id] }).expect(204);

    expect((await getPage(user)).items).toMatchObject([{ read: true }, { read: false }]);
  });

  it('marks all without ids', async () => {
    const user = await createNotifiedUser();

    await user.post('/me/notifications/read', {}).expect(204);

    expect((await getPage(user)).unreadCount).toBe(0);
  });

  it("leaves another user's notification unread", async () => {
    const user = await createNotifiedUser();
    const [newest] = (await getPage(user)).items;

    await (await createUser(server)).post('/me/notifications/read', { ids: [newest.id] });

    expect((await getPage(user)).unreadCount).toBe(2);
  });
});

it("announces a new notification on the user's socket", async () => {
  const user = await createUser(server);
  const socket = await connectSocket(server.port, user.token);

  await createNotification(server, [user]);

  expect(await socket.waitForFrame('notifications.changed')).toEqual({});
});
