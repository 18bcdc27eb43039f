import { describe, expect, it } from 'vitest';
import { createMessages, createThread } from '../support/chat-factories.js';
import { createAwardedNeed, createQuotedNeed, submitQuote } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

describe('GET /me/threads', () => {
  it('lists a thread from the first quote on', async () => {
    const { client, thread } = await createThread(server);

    const { body } = await client.get('/me/threads').expect(200);

    expect(body.items).toMatchObject([
      { ...thread, lastMessage: null, quote: { amountCents: 21_000, status: 'active' } },
    ]);
  });

  it('gives the last message and the unread counts', async () => {
    const { client, provider, thread } = await createThread(server);
    await createMessages(server, thread, client, ['Πότε μπορείς;']);
    await createMessages(server, thread, provider, ['Αύριο', 'Στις 10']);

    const { body } = await client.get('/me/threads');

    expect(body).toMatchObject({
      items: [{ lastMessage: { body: 'Στις 10', senderId: provider.id }, unreadCount: 2 }],
      unreadCount: 2,
    });
  });

  it('pages the threads of both roles by latest activity', async () => {
    const { provider, thread } = await createThread(server);
    const ownNeed = await createQuotedNeed(server, { client: provider });
    await createMessages(server, thread, provider, ['Καλημέρα']);

    const firstPage = (await provider.get('/me/threads?limit=1')).body;
    const secondPage = (await provider.get(`/me/threads?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { needId: thread.needId, viewerRole: 'provider' },
      { needId: ownNeed.needId, viewerRole: 'client' },
    ]);
  });
});

describe('GET /needs/{id}/threads/{providerId}', () => {
  it("withholds the client's name before the award", async () => {
    const { provider, path } = await createThread(server);

    const { body } = await provider.get(path).expect(200);

    expect(body.otherParty).toMatchObject({ displayName: null, isDeleted: false });
  });

  it("gives the client's name to the awarded provider", async () => {
    const { provider, path } = await createThread(server, createAwardedNeed);

    expect((await provider.get(path)).body.otherParty.displayName).toBe('Ελένη Μαρκάκη');
  });

  it('stops calling the quote the lowest once it is undercut', async () => {
    const { client, needId, path } = await createThread(server);
    expect((await client.get(path)).body.isLowestQuote).toBe(true);

    await submitQuote(server, await createVerifiedProvider(server), needId, { amountCents: 9000 });

    expect((await client.get(path)).body.isLowestQuote).toBe(false);
  });

  it('gives the visit of an awarded need', async () => {
    const { client, needId, path } = await createThread(server, createAwardedNeed);
    const scheduledAt = new Date('2030-05-02T07:00:00Z');
    await server.database
      .insertInto('visits')
      .values({ needId, proposedBy: client.id, scheduledAt })
      .execute();

    const { body } = await client.get(path);

    expect(body.visit).toEqual({ scheduledAt: scheduledAt.toISOString(), isConfirmed: false });
  });

  it('still opens after the other party is erased', async () => {
    const { client, provider, path } = await createThread(server);
    await provider.post('/me/deletion-request');
    await server.runDueJobs();

    const { body } = await client.get(path).expect(200);

    expect(body).toMatchObject({ otherParty: { isDeleted: true }, sendRefusal: 'chat_closed' });
  });

  it.each(['', '/messages'])('answers 404 to another provider at %j', async (suffix) => {
    const { needId, path } = await createThread(server);
    const competitor = await createVerifiedProvider(server);
    await submitQuote(server, competitor, needId);

    await competitor.get(`${path}${suffix}`).expect(404);
  });
});

describe('GET /needs/{id}/threads/{providerId}/messages', () => {
  it('pages in the order stored, even when the clock steps back', async () => {
    const { client, thread, path } = await createThread(server);
    await createMessages(server, thread, client, ['1', '2']);
    server.clock.advanceTime({ minutes: -1 });
    await createMessages(server, thread, client, ['3']);

    const firstPage = (await client.get(`${path}/messages?limit=2`)).body;
    const secondPage = (await client.get(`${path}/messages?cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{ body: '3' }, { body: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ body: '1' }], nextCursor: null });
  });

  it('numbers simultaneous messages without gaps', async () => {
    const { client, provider, thread, path } = await createThread(server);
    const senders = [client, provider, client, provider];

    await Promise.all(senders.map((sender) => createMessages(server, thread, sender, ['a', 'b'])));

    const { items } = (await client.get(`${path}/messages`)).body;
    expect(items).toMatchObject([8, 7, 6, 5, 4, 3, 2, 1].map((sequence) => ({ sequence })));
  });

  it('withholds the text of a hidden message, in the thread list too', async () => {
    const { client, provider, thread, path } = await createThread(server);
    await createMessages(server, thread, provider, ['Προσβολή']);
    await server.database.updateTable('messages').set({ hiddenReason: 'Abuse' }).execute();

    const [message] = (await client.get(`${path}/messages`)).body.items;
    const [{ lastMessage }] = (await client.get('/me/threads')).body.items;

    expect([message, lastMessage]).toMatchObject(Array(2).fill({ body: '', isHidden: true }));
  });
});

describe('message.read', () => {
  it('tells the sender how far the thread was read', async () => {
    const { client, provider, thread } = await createThread(server);
    await createMessages(server, thread, provider, ['Αύριο']);
    const providerSocket = await connectSocket(server.port, provider.token);
    const clientSocket = await connectSocket(server.port, client.token);

    clientSocket.send('message.read', { ...thread, sequence: 1 });

    const receipt = await providerSocket.waitForFrame('thread.read');
    expect(receipt).toMatchObject({ ...thread, readerId: client.id, sequence: 1 });
  });

  it("marks only the reader's received messages, up to the sequence", async () => {
    const { client, provider, thread, path } = await createThread(server);
    await createMessages(server, thread, client, ['own']);
    await createMessages(server, thread, provider, ['seen', 'later']);
    const socket = await connectSocket(server.port, client.token);

    socket.send('message.read', { ...thread, sequence: 2 });
    await socket.waitUntilIdle();

    expect((await client.get(`${path}/messages`)).body.items).toMatchObject([
      { body: 'later', readAt: null },
      { body: 'seen', readAt: expect.any(String) },
      { body: 'own', readAt: null },
    ]);
  });
});
