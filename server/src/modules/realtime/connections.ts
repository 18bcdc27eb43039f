import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { type ServerFrame, serverFrameSchema } from './schemas.js';

// A peer that reads this slowly is dropped. It catches up over HTTP when it reconnects.
const MAX_BUFFERED_BYTES = 1024 * 1024;

const compiledFrameSchema = z.compile(serverFrameSchema);

export const closeCodes = { serverStopping: 1001, unauthenticated: 4401 } as const;

export class Connection {
  readonly id = randomUUID();
  watchedNeedIds: string[] = [];
  prepaidFrameCount = 0;
  isAwaitingPong = false;
  /** Settles once the frame in progress has been answered. */
  frameInProgress: Promise<void> | undefined;

  constructor(
    readonly socket: WebSocket,
    readonly userId: string,
    readonly authTokenId: string,
  ) {}

  /** Drops any field that the frame's schema does not declare. */
  sendFrame(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(compiledFrameSchema.parse(frame)));
  }
}

class ConnectionIndex {
  private readonly connectionsByKey = new Map<string, Set<Connection>>();

  add(key: string, connection: Connection): void {
    this.connectionsByKey.set(key, (this.connectionsByKey.get(key) ?? new Set()).add(connection));
  }

  delete(key: string, connection: Connection): void {
    const connections = this.connectionsByKey.get(key);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByKey.delete(key);
  }

  get(key: string): Connection[] {
    return [...(this.connectionsByKey.get(key) ?? [])];
  }
}

/** The sockets that are open on this instance. */
export class ConnectionRegistry {
  readonly all = new Set<Connection>();
  private readonly byUserId = new ConnectionIndex();
  private readonly byWatchedNeedId = new ConnectionIndex();

  add(connection: Connection): void {
    this.all.add(connection);
    this.byUserId.add(connection.userId, connection);
  }

  delete(connection: Connection): void {
    this.all.delete(connection);
    this.byUserId.delete(connection.userId, connection);
    this.setWatchedNeeds(connection, []);
  }

  setWatchedNeeds(connection: Connection, needIds: string[]): void {
    for (const needId of connection.watchedNeedIds) this.byWatchedNeedId.delete(needId, connection);
    for (const needId of needIds) this.byWatchedNeedId.add(needId, connection);
    connection.watchedNeedIds = needIds;
  }

  listByUsers(userIds: string[]): Connection[] {
    return userIds.flatMap((userId) => this.byUserId.get(userId));
  }

  listWatchers(needId: string): Connection[] {
    return this.byWatchedNeedId.get(needId);
  }
}
