import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Forwards to the test database, and can refuse connections as a stopped PostgreSQL does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port: databasePort } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(databasePort, host), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
