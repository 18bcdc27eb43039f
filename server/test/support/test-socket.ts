import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

export interface Frame {
  type: string;
  payload: Record<string, unknown>;
}

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Opens a socket that records its frames, and closes it after the test. */
export async function connectSocket(port: number, token: string, options: ClientOptions = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/ws`, {
    headers: { Authorization: `Bearer ${token}` },
    ...options,
  });
  const frames: Frame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const listPayloads = (type: string) =>
    frames.filter((frame) => frame.type === type).map((frame) => frame.payload);

  /** Resolves to the payloads of `type` once there are at least `count`. */
  const waitForFrames = (type: string, count: number) =>
    vi.waitUntil(() => listPayloads(type).length >= count && listPayloads(type), {
      timeout: 10_000,
      interval: 5,
    });

  const send = (type: string, payload: object = {}) =>
    socket.send(JSON.stringify({ type, payload }));

  return {
    socket,
    frames,
    closeCode,
    send,
    listPayloads,
    waitForFrames,
    waitForFrame: async (type: string) => (await waitForFrames(type, 1))[0],
    sendMessage: (thread: object, fields: object = {}) =>
      send('message.send', { clientMsgId: randomUUID(), body: 'Καλημέρα', ...thread, ...fields }),
    /** Resolves once the server has handled every frame sent before. */
    async waitUntilIdle() {
      const pongCount = listPayloads('pong').length;
      send('ping');
      await waitForFrames('pong', pongCount + 1);
    },
  };
}
