import { threadKey } from '../../../test/chatFactories';
import { FakeChatServer, type Fault } from '../../../test/fakeChatServer';
import { ackTimeoutMs, ChatQueue } from './chatQueue';
import { SocketClient } from './socketClient';

let server: FakeChatServer;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

interface App {
  queue: ChatQueue;
  sentBodies: string[];
  stop: () => void;
}

async function startApp(bodies: string[] = [], userId = 'user-1'): Promise<App> {
  const sentBodies: string[] = [];
  const socket = new SocketClient(server.createSocket, jest.fn());
  const queue = new ChatQueue(userId, socket, ({ body }) => sentBodies.push(body));
  const stopQueue = queue.start();
  socket.start();
  for (const body of bodies) queue.enqueueMessage(threadKey, body);
  await jest.advanceTimersByTimeAsync(100);
  return {
    queue,
    sentBodies,
    stop() {
      stopQueue();
      socket.stop();
    },
  };
}

async function queueWhileOffline(bodies: string[]): Promise<void> {
  server.acceptsConnections = false;
  (await startApp(bodies)).stop();
  server.acceptsConnections = true;
}

it('sends three queued messages once and in order after a restart', async () => {
  await queueWhileOffline(['1', '2', '3']);

  await startApp();

  expect(server.listBodies()).toEqual(['1', '2', '3']);
});

it('sends stored messages before one typed while they were loading', async () => {
  await queueWhileOffline(['stored']);

  await startApp(['typed']);

  expect(server.listBodies()).toEqual(['stored', 'typed']);
});

it("does not send another user's queue", async () => {
  await queueWhileOffline(['private']);

  await startApp([], 'user-2');

  expect(server.listBodies()).toEqual([]);
});

it('stores a resent message once after a lost ack', async () => {
  server.getFault = jest.fn().mockReturnValueOnce('loseAck');
  await startApp(['1']);

  await jest.advanceTimersByTimeAsync(ackTimeoutMs * 2);

  expect(server.listBodies()).toEqual(['1']);
});

it('reports a message as sent once it is resent after a lost ack', async () => {
  server.getFault = jest.fn().mockReturnValueOnce('loseAck');
  const { sentBodies } = await startApp(['1']);

  await jest.advanceTimersByTimeAsync(ackTimeoutMs * 2);

  expect(sentBodies).toEqual(['1']);
});

it('sends the messages that follow a refused one', async () => {
  server.getFault = ({ body }) => (body === '2' ? { code: 'chat_closed' } : undefined);

  await startApp(['1', '2', '3']);

  expect(server.listBodies()).toEqual(['1', '3']);
});

it('marks a refused message as failed', async () => {
  server.getFault = ({ body }) => (body === '2' ? { code: 'chat_closed' } : undefined);

  const { queue } = await startApp(['1', '2', '3']);

  expect(queue.getMessages()).toMatchObject([{ body: '2', refusalCode: 'chat_closed' }]);
});

it('keeps the order while it waits for a rate limit to end', async () => {
  server.getFault = jest.fn().mockReturnValueOnce({ code: 'rate_limited', retryAfterSeconds: 20 });
  await startApp(['1', '2']);

  await jest.advanceTimersByTimeAsync(19_000);
  expect(server.listBodies()).toEqual([]);

  await jest.advanceTimersByTimeAsync(2_000);
  expect(server.listBodies()).toEqual(['1', '2']);
});

it('sends 1,000 messages once and in order through seeded faults and restarts', async () => {
  let seed = 20_270_110;
  const getRandomIndex = (length: number): number =>
    (seed = (seed * 48_271) % 2_147_483_647) % length;
  const faults: Fault[] = [
    'loseFrame',
    'loseAck',
    'closeBeforeStoring',
    'closeAfterStoring',
    { code: 'service_unavailable' },
  ];
  server.getFault = () => faults[getRandomIndex(faults.length * 5)];
  const bodies = Array.from({ length: 1000 }, (_, index) => `${index}`);

  for (let index = 0; index < bodies.length; index += 10) {
    const app = await startApp(bodies.slice(index, index + 10));
    await jest.advanceTimersByTimeAsync(getRandomIndex(20_000));
    app.stop();
  }
  const { queue } = await startApp();
  await jest.advanceTimersByTimeAsync(30 * 60_000);

  expect(server.listBodies()).toEqual(bodies);
  expect(queue.getMessages()).toEqual([]);
});
