import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { Dependencies } from '../../dependencies.js';

export type SocketTokenReader = (request: IncomingMessage) => string | undefined;

export async function startSocketServer(
  _dependencies: Dependencies,
  httpServer: Server,
  _readToken: SocketTokenReader,
): Promise<{ stop(): Promise<void> }> {
  const server = new WebSocketServer({ server: httpServer, verifyClient: () => false });
  return { stop: async () => server.close() };
}
