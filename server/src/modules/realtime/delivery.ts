import type { Database } from '../../database/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { EventSubscriber } from '../../events/event-bus.js';
import type { ServerEvent } from '../../events/server-event.js';
import { listMessagesByIds } from '../chat/message-queries.js';
import type { Message } from '../chat/schemas.js';
import { presentMessage } from '../chat/service.js';
import { closeCodes, type Connection, type ConnectionRegistry } from './connections.js';
import { listNeedParties } from './queries.js';
import type { ServerFrame } from './schemas.js';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

function broadcastFrame(connections: Iterable<Connection>, frame: ServerFrame): void {
  for (const connection of connections) connection.sendFrame(frame);
}

function listMessageReceivers(
  registry: ConnectionRegistry,
  { userIds, connectionId }: EventOfType<'message.stored'>,
): Connection[] {
  return registry.listByUsers(userIds).filter(({ id }) => id !== connectionId);
}

/** Loads, in one query, the messages that have a receiver on this instance. */
async function loadMessages(
  database: Database,
  registry: ConnectionRegistry,
  events: ServerEvent[],
): Promise<Map<string, Message>> {
  const ids = events
    .filter((event) => event.type === 'message.stored')
    .filter((event) => listMessageReceivers(registry, event).length > 0)
    .map((event) => event.messageId);
  const rows = ids.length > 0 ? await listMessagesByIds(database, ids) : [];
  return new Map(rows.map((row) => [row.id, presentMessage(row)]));
}

function deliverUserEvent(
  registry: ConnectionRegistry,
  messagesById: Map<string, Message>,
  event: ServerEvent,
): void {
  switch (event.type) {
    case 'message.stored': {
      const payload = messagesById.get(event.messageId);
      if (!payload) return;
      return broadcastFrame(listMessageReceivers(registry, event), {
        type: 'message.new',
        payload,
      });
    }
    case 'thread.read':
      return broadcastFrame(registry.listByUsers([event.readerId, event.senderId]), {
        type: 'thread.read',
        payload: { ...event, readAt: new Date(event.readAt) },
      });
    case 'user.changed':
    case 'notifications.changed':
      return broadcastFrame(registry.listByUsers([event.userId]), {
        type: event.type,
        payload: {},
      });
    case 'tokens.revoked':
      for (const { socket, authTokenId } of registry.listByUsers([event.userId])) {
        const isRevoked = event.authTokenId === undefined || event.authTokenId === authTokenId;
        if (isRevoked) socket.close(closeCodes.unauthenticated);
      }
  }
}

async function deliverNeedChanges(
  database: Database,
  registry: ConnectionRegistry,
  events: ServerEvent[],
): Promise<void> {
  const needIds = new Set(
    events.filter((event) => event.type === 'need.changed').map((event) => event.needId),
  );
  if (needIds.size === 0) return;

  const parties = await listNeedParties(database, [...needIds]);
  for (const needId of needIds) {
    const userIds = parties.filter((party) => party.needId === needId).map(({ userId }) => userId);
    const receivers = new Set([...registry.listByUsers(userIds), ...registry.listWatchers(needId)]);
    broadcastFrame(receivers, { type: 'need.changed', payload: { needId } });
  }
}

/** Turns the events of all instances into frames for this instance's sockets, in order. */
export function createDelivery(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  registry: ConnectionRegistry,
): EventSubscriber {
  let previousDelivery = Promise.resolve();
  let pendingEvents: ServerEvent[] = [];

  const handleGap = (): void => broadcastFrame(registry.all, { type: 'resync', payload: {} });

  // Takes every event that has arrived meanwhile, so that load makes batches larger, not later.
  async function deliverPendingEvents(): Promise<void> {
    const events = pendingEvents;
    pendingEvents = [];
    try {
      const messagesById = await loadMessages(database, registry, events);
      for (const event of events) deliverUserEvent(registry, messagesById, event);
      await deliverNeedChanges(database, registry, events);
    } catch (error) {
      logger.warn({ err: error }, 'events were not delivered');
      handleGap();
    }
  }

  return {
    handleGap,
    handleEvents(events) {
      if (registry.all.size === 0) return;
      pendingEvents.push(...events);
      previousDelivery = previousDelivery.then(deliverPendingEvents);
    },
  };
}
