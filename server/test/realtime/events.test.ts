import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { packEvents } from '../../src/events/payloads.js';
import { createThread } from '../support/chat-factories.js';
import { createOpenNeed, createQuotedNeed } from '../support/need-factories.js';
import { createCompetingQuote } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

async function dropEventBusConnection() {
  await server.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'timio_events'`);
}

describe('need.changed', () => {
  it.each(['client', 'provider'] as const)('reaches the %s, with the id only', async (role) => {
    const scenario = await createQuotedNeed(server);
    const socket = await connectSocket(server.port, scenario[role].token);

    await createCompetingQuote(server, scenario.needId, 9000);

    expect(await socket.waitForFrame('need.changed')).toEqual({ needId: scenario.needId });
  });

  it('reaches a provider who watches the need', async () => {
    const { needId } = await createOpenNeed(server);
    const socket = await connectSocket(server.port, (await createVerifiedProvider(server)).token);
    socket.send('needs.watch', { needIds: [needId] });
    await socket.waitUntilIdle();

    await createCompetingQuote(server, needId, 9000);

    expect(await socket.waitForFrame('need.changed')).toEqual({ needId });
  });

  it('does not reach a provider who has stopped watching', async () => {
    const { needId } = await createOpenNeed(server);
    const { needId: laterNeedId } = await createOpenNeed(server);
    const socket = await connectSocket(server.port, (await createVerifiedProvider(server)).token);
    socket.send('needs.watch', { needIds: [needId] });
    socket.send('needs.watch', { needIds: [laterNeedId] });
    await socket.waitUntilIdle();

    await createCompetingQuote(server, needId, 9000);
    await createCompetingQuote(server, laterNeedId, 9000);

    expect(await socket.waitForFrame('need.changed')).toEqual({ needId: laterNeedId });
  });
});

describe('the event bus', () => {
  it('delivers a message sent to one instance to a user on the other', async () => {
    const secondInstance = await server.startInstance();
    onTestFinished(() => secondInstance.stop());
    const { client, provider, thread } = await createThread(server);
    const providerSocket = await connectSocket(secondInstance.port, provider.token);
    const clientSocket = await connectSocket(server.port, client.token);

    clientSocket.sendMessage(thread, { body: 'Καλημέρα' });

    expect(await providerSocket.waitForFrame('message.new')).toMatchObject({ body: 'Καλημέρα' });
  });

  it('tells sockets to catch up after it has lost its connection', async () => {
    const socket = await connectSocket(server.port, (await createUser(server)).token);

    await dropEventBusConnection();

    expect(await socket.waitForFrame('resync')).toEqual({});
  });

  it('delivers an event that was published while it had no connection', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server.port, user.token);

    await dropEventBusConnection();
    server.dependencies.eventBus.publish({ type: 'user.changed', userId: user.id });

    expect(await socket.waitForFrame('user.changed')).toEqual({});
  });

  it('splits many events, in order, into payloads that NOTIFY accepts', () => {
    const events = Array.from({ length: 1000 }, () => ({
      type: 'notifications.changed' as const,
      userId: randomUUID(),
    }));

    const payloads = packEvents(events);

    expect(Math.max(...payloads.map((payload) => payload.length))).toBeLessThan(8000);
    expect(payloads.flatMap((payload) => JSON.parse(payload))).toEqual(events);
  });
});
