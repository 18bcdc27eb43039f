import { FakeChatServer } from '../../../test/fakeChatServer';
import { NeedWatcher } from './needWatcher';
import { heartbeatIntervalMs, responseTimeoutMs, SocketClient } from './socketClient';

let server: FakeChatServer;
let client: SocketClient;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  client = new SocketClient(server.createSocket, jest.fn());
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

function startClient(): void {
  client.start();
  jest.advanceTimersByTime(10);
}

it('doubles the delay between failed attempts', () => {
  server.acceptsConnections = false;
  startClient();

  // Delays of up to 0.5, 1, 2, 4 and 8 seconds fit; the next is at least 12.
  jest.advanceTimersByTime(16_000);

  expect(server.connectionAttemptCount).toBe(6);
});

it('keeps a socket that answers its heartbeat', () => {
  startClient();

  jest.advanceTimersByTime(heartbeatIntervalMs * 5);

  expect(server.connectionAttemptCount).toBe(1);
});

it('replaces a socket that does not answer its heartbeat', () => {
  server.answersPings = false;
  startClient();

  jest.advanceTimersByTime(heartbeatIntervalMs + responseTimeoutMs + 1000);

  expect(server.connectionAttemptCount).toBe(2);
});

it('checks an open socket at once when the app resumes', () => {
  server.answersPings = false;
  startClient();

  client.start();
  jest.advanceTimersByTime(responseTimeoutMs + 1000);

  expect(server.connectionAttemptCount).toBe(2);
});

it('skips the backoff when the app resumes', () => {
  server.acceptsConnections = false;
  startClient();
  jest.advanceTimersByTime(16_000);
  server.acceptsConnections = true;

  startClient();

  expect(client.isConnected).toBe(true);
});

it('does not reconnect after it is stopped', () => {
  startClient();

  client.stop();
  jest.advanceTimersByTime(60_000);

  expect(server.sockets.size).toBe(0);
});

it('names the needs that are still watched after a reconnect', () => {
  const watcher = new NeedWatcher(client);
  const stopWatching = watcher.watchNeeds(['closed-screen']);
  watcher.watchNeeds(['open-screen']);
  stopWatching();

  startClient();

  expect(server.receivedFrames).toEqual([
    { type: 'needs.watch', payload: { needIds: ['open-screen'] } },
  ]);
});
