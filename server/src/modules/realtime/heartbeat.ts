import type { Dependencies } from '../../dependencies.js';
import { closeCodes, type Connection, type ConnectionRegistry } from './connections.js';
import { listValidTokenIds } from './queries.js';

export const HEARTBEAT_INTERVAL_MS = 30_000;

type HeartbeatDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger'>;

function pingConnection(connection: Connection): void {
  if (connection.isAwaitingPong) return connection.socket.terminate();
  connection.isAwaitingPong = true;
  connection.socket.ping();
}

/** Catches expired tokens, and revoked ones whose event did not arrive. */
async function closeUnauthenticated(
  { database, clock }: HeartbeatDependencies,
  connections: Connection[],
): Promise<void> {
  const tokenIds = connections.map(({ authTokenId }) => authTokenId);
  const validTokenIds = new Set(await listValidTokenIds(database, tokenIds, clock.getTime()));
  for (const { socket, authTokenId } of connections) {
    if (!validTokenIds.has(authTokenId)) socket.close(closeCodes.unauthenticated);
  }
}

export function startHeartbeat(
  dependencies: HeartbeatDependencies,
  registry: ConnectionRegistry,
): NodeJS.Timeout {
  return setInterval(() => {
    const connections = [...registry.all];
    connections.forEach(pingConnection);
    closeUnauthenticated(dependencies, connections).catch((error: unknown) =>
      dependencies.logger.warn({ err: error }, 'socket tokens were not checked'),
    );
  }, HEARTBEAT_INTERVAL_MS);
}
