import { addSeconds } from 'date-fns';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { markMessagesRead, storeMessage } from './message-queries.js';
import type { Message } from './schemas.js';
import type { ThreadKey } from './thread-queries.js';

// Long enough for an open chat to report the message as read, which cancels the push.
const PUSH_DELAY_SECONDS = 5;

type ChatDependencies = Pick<Dependencies, 'database' | 'clock' | 'eventBus' | 'pushGateway'>;

/** A repeated `clientMsgId` returns the stored message and delivers nothing. */
export async function sendMessage(
  { database, clock, eventBus, pushGateway }: ChatDependencies,
  sender: { userId: string; connectionId: string },
  input: ThreadKey & Pick<Message, 'clientMsgId' | 'body'>,
): Promise<Pick<Message, 'id' | 'sequence' | 'sentAt'>> {
  const now = clock.getTime();
  const result = await storeMessage(database, {
    ...input,
    senderId: sender.userId,
    sentAt: now,
    pushAt: pushGateway ? addSeconds(now, PUSH_DELAY_SECONDS) : null,
  });
  if (result.outcome !== 'stored' && result.outcome !== 'duplicate') {
    throw new ProblemError(result.outcome, `user ${sender.userId} cannot write in this thread`);
  }

  const { id, sequence, sentAt, recipientId } = result;
  if (result.outcome === 'stored') {
    eventBus.publish({
      type: 'message.stored',
      messageId: id,
      userIds: [sender.userId, recipientId],
      connectionId: sender.connectionId,
    });
  }
  return { id, sequence, sentAt };
}

/** Marks the messages that `readerId` received in the thread, up to `sequence`. */
export async function readMessages(
  { database, clock, eventBus }: ChatDependencies,
  readerId: string,
  input: ThreadKey & { sequence: number },
): Promise<void> {
  const now = clock.getTime();
  const senderId = await markMessagesRead(database, readerId, input, now);
  if (!senderId) return;
  eventBus.publish({
    type: 'thread.read',
    ...input,
    readerId,
    senderId,
    readAt: now.toISOString(),
  });
}
