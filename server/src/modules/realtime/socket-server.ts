import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocket, WebSocketServer } from 'ws';
import type { Dependencies } from '../../dependencies.js';
import { convertToProblem } from '../../http/error-handler.js';
import { ProblemError } from '../../http/problem.js';
import { MAX_BODY_BYTES } from '../../limits.js';
import { authenticateToken, type SignedInUser } from '../auth/service.js';
import { enforceUserLimit } from '../rate-limits/service.js';
import { closeCodes, Connection, ConnectionRegistry } from './connections.js';
import { createDelivery } from './delivery.js';
import { handleFrame } from './frame-handler.js';
import { startHeartbeat } from './heartbeat.js';

// With this many frames waiting, the socket is not read until they have been handled.
const MAX_WAITING_FRAMES = 16;
const CLOSE_TIMEOUT_MS = 2000;

/** May throw a ProblemError to refuse the handshake. */
export type SocketTokenReader = (request: IncomingMessage) => string | undefined;

function refuseHandshake(stream: Duplex, error: unknown): void {
  const problem = convertToProblem(error);
  const body = JSON.stringify(problem);
  const head = [
    `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
    'Connection: close',
    'Content-Type: application/problem+json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    ...(problem.retryAfterSeconds ? [`Retry-After: ${problem.retryAfterSeconds}`] : []),
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}

/**
 * Handles one frame at a time, so that a socket's messages are stored in the order sent. The queue
 * is a promise chain, because the iterator of `events.on` preallocates 32 KB for each socket.
 */
function serveConnection(
  dependencies: Dependencies,
  registry: ConnectionRegistry,
  connection: Connection,
): void {
  const { socket } = connection;
  let lastFrame = Promise.resolve();
  let waitingFrameCount = 0;

  async function handleWaitingFrame(text: string): Promise<void> {
    if (socket.readyState === WebSocket.OPEN) {
      connection.frameInProgress = handleFrame(dependencies, registry, connection, text);
      await connection.frameInProgress;
    }
    waitingFrameCount -= 1;
    if (waitingFrameCount === 0 && socket.isPaused) socket.resume();
  }

  registry.add(connection);
  socket.on('message', (data) => {
    waitingFrameCount += 1;
    if (waitingFrameCount >= MAX_WAITING_FRAMES) socket.pause();
    lastFrame = lastFrame.then(() => handleWaitingFrame(String(data)));
  });
  socket.on('pong', () => (connection.isAwaitingPong = false));
  socket.on('error', (error) => dependencies.logger.debug({ err: error }, 'socket failed'));
  socket.on('close', () => void lastFrame.then(() => registry.delete(connection)));
}

async function drainConnection({ socket, frameInProgress }: Connection): Promise<void> {
  await frameInProgress;
  socket.close(closeCodes.serverStopping);
}

export function startSocketServer(
  dependencies: Dependencies,
  httpServer: Server,
  readToken: SocketTokenReader,
): { stop(): Promise<void> } {
  const server = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: MAX_BODY_BYTES });
  const registry = new ConnectionRegistry();
  const heartbeatTimer = startHeartbeat(dependencies, registry);
  dependencies.eventBus.subscribe(createDelivery(dependencies, registry));

  async function authorizeHandshake(request: IncomingMessage): Promise<SignedInUser> {
    if (!server.shouldHandle(request)) throw new ProblemError('not_found', 'the path is not /ws');
    const user = await authenticateToken(dependencies, readToken(request), 'app');
    await enforceUserLimit(dependencies, user.id);
    return user;
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    authorizeHandshake(request).then(
      (user) =>
        server.handleUpgrade(request, stream, head, (socket) => {
          const connection = new Connection(socket, user.id, user.authTokenId);
          serveConnection(dependencies, registry, connection);
        }),
      (error: unknown) => refuseHandshake(stream, error),
    );
  });

  async function stop(): Promise<void> {
    clearInterval(heartbeatTimer);
    const closed = new Promise((resolve) => server.close(resolve));
    await Promise.all([...registry.all].map(drainConnection));
    const closeTimer = setTimeout(() => {
      for (const socket of server.clients) socket.terminate();
    }, CLOSE_TIMEOUT_MS);
    await closed;
    clearTimeout(closeTimer);
  }

  return { stop };
}
