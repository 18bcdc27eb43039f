import { once } from 'node:events';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { ProblemError } from '../../src/http/problem.js';
import { issueToken } from '../../src/modules/auth/service.js';
import { HEARTBEAT_INTERVAL_MS } from '../../src/modules/realtime/heartbeat.js';
import { createThread } from '../support/chat-factories.js';
import { type TestServer, useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

async function startInstance(options?: Parameters<TestServer['startInstance']>[0]) {
  const instance = await server.startInstance(options);
  onTestFinished(() => instance.stop());
  return instance;
}

async function connectNewUser(port = server.port) {
  return connectSocket(port, (await createUser(server)).token);
}

describe('the handshake', () => {
  it('is refused with an unknown token', async () => {
    await expect(connectSocket(server.port, 'unknown')).rejects.toThrow('401');
  });

  it('is refused with a back office token', async () => {
    const agent = await createUser(server, { isAgent: true });
    const token = await issueToken(server.database, agent.id, 'backoffice', server.clock.getTime());

    await expect(connectSocket(server.port, token)).rejects.toThrow('401');
  });

  it('is refused with the problem that the token reader throws', async () => {
    const instance = await startInstance({
      readSocketToken: () => {
        throw new ProblemError('https_required', 'the handshake did not arrive over TLS');
      },
    });

    await expect(connectNewUser(instance.port)).rejects.toThrow('403');
  });
});

describe('a frame', () => {
  it.each([
    'not json',
    'null',
    '[]',
    '{"type":"unknown","payload":{}}',
    '{"type":"message.send"}',
    '{"type":"message.read","payload":{"sequence":1e30}}',
    Buffer.from([0xff, 0x00]),
  ])('that is malformed gets an error and leaves the socket open (%s)', async (data) => {
    const socket = await connectNewUser();

    socket.socket.send(data);
    await socket.waitUntilIdle();

    expect(socket.listPayloads('error')).toMatchObject([{ code: 'validation_failed' }]);
  });

  it('above 64 KB closes the socket', async () => {
    const socket = await connectNewUser();

    socket.socket.send('x'.repeat(64 * 1024 + 1));

    expect(await socket.closeCode).toBe(1009);
  });

  it("past the user's rate limit is refused with a retry delay", async () => {
    const instance = await startInstance({ environment: { REQUESTS_PER_MINUTE: '15' } });
    const { client, thread } = await createThread(server);
    const socket = await connectSocket(instance.port, client.token);

    for (let index = 0; index < 16; index += 1) socket.sendMessage(thread);

    expect(await socket.waitForFrame('message.refused')).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });
});

describe('a socket', () => {
  afterEach(() => vi.useRealTimers());

  function startInstanceWithFakeHeartbeat() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    return startInstance();
  }

  it('is closed when its session signs out on another instance', async () => {
    const user = await createUser(server);
    const socket = await connectSocket((await startInstance()).port, user.token);

    await user.post('/auth/sign-out').expect(204);

    expect(await socket.closeCode).toBe(4401);
  });

  it('stays open when another session of the user signs out', async () => {
    const user = await createUser(server);
    const token = await issueToken(server.database, user.id, 'app', server.clock.getTime());
    const otherSocket = await connectSocket(server.port, token);
    const signedOutSocket = await connectSocket(server.port, user.token);

    await user.post('/auth/sign-out');
    await signedOutSocket.closeCode;

    await expect(otherSocket.waitUntilIdle()).resolves.toBeUndefined();
  });

  it('is closed once its token has expired', async () => {
    const socket = await connectNewUser((await startInstanceWithFakeHeartbeat()).port);

    server.clock.advanceTime({ days: 91 });
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.closeCode).toBe(4401);
  });

  it('is dropped when it does not answer a ping', async () => {
    const { port } = await startInstanceWithFakeHeartbeat();
    const socket = await connectSocket(port, (await createUser(server)).token, { autoPong: false });

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(socket.socket, 'ping');
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.closeCode).toBe(1006);
  });

  it('is closed cleanly when the server stops', async () => {
    const instance = await server.startInstance();
    const socket = await connectNewUser(instance.port);

    await instance.stop();

    expect(await socket.closeCode).toBe(1001);
  });
});
