import type { Dependencies } from '../../dependencies.js';
import { convertToProblem } from '../../http/error-handler.js';
import { ProblemError } from '../../http/problem.js';
import { parseInput } from '../../http/validation.js';
import { readMessages, sendMessage } from '../chat/messaging.js';
import { enforceUserLimit } from '../rate-limits/service.js';
import type { Connection, ConnectionRegistry } from './connections.js';
import { type ClientFrame, clientFrameSchema, messageEnvelopeSchema } from './schemas.js';

// The shared limit is in PostgreSQL, so a socket pays for several frames in one round trip.
const PREPAID_FRAME_COUNT = 10;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function consumeFrame(dependencies: Dependencies, connection: Connection): Promise<void> {
  if (connection.prepaidFrameCount === 0) {
    await enforceUserLimit(dependencies, connection.userId, PREPAID_FRAME_COUNT);
    connection.prepaidFrameCount = PREPAID_FRAME_COUNT;
  }
  connection.prepaidFrameCount -= 1;
}

async function dispatchFrame(
  dependencies: Dependencies,
  registry: ConnectionRegistry,
  connection: Connection,
  { type, payload }: ClientFrame,
): Promise<void> {
  const { userId, id: connectionId } = connection;
  switch (type) {
    case 'message.send': {
      const message = await sendMessage(dependencies, { userId, connectionId }, payload);
      const { clientMsgId } = payload;
      return connection.sendFrame({ type: 'message.ack', payload: { clientMsgId, ...message } });
    }
    case 'message.read':
      return readMessages(dependencies, userId, payload);
    case 'needs.watch':
      return registry.setWatchedNeeds(connection, payload.needIds);
    case 'ping':
      return connection.sendFrame({ type: 'pong', payload: {} });
  }
}

/** Never rejects: a frame that fails is answered with `message.refused` or `error`. */
export async function handleFrame(
  dependencies: Dependencies,
  registry: ConnectionRegistry,
  connection: Connection,
  text: string,
): Promise<void> {
  const json = parseJson(text);
  try {
    await consumeFrame(dependencies, connection);
    await dispatchFrame(dependencies, registry, connection, parseInput(clientFrameSchema, json));
  } catch (error) {
    if (!(error instanceof ProblemError)) dependencies.logger.error({ err: error }, 'frame failed');
    const problem = convertToProblem(error);
    const envelope = messageEnvelopeSchema.safeParse(json).data;
    connection.sendFrame(
      envelope
        ? { type: 'message.refused', payload: { ...envelope.payload, ...problem } }
        : { type: 'error', payload: problem },
    );
  }
}
