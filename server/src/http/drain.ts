import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 25_000;

/** Finishes the requests in progress. `close` alone would wait for keep-alive connections too. */
export async function drainHttpServer(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
