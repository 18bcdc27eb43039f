import { isSameDay } from 'date-fns/isSameDay';

import type { Message, QueuedMessage } from '../../hooks/useMessages';
import type { ProblemCode } from '../../services/apiTypes';

export type MessageStatus = 'received' | 'queued' | 'failed' | 'sent' | 'read';

/** Holds only primitives, so that a memoised bubble renders again only when its own row changes. */
export interface MessageRow {
  /** The server's id once it is stored, and the clientMsgId until then. */
  id: string;
  /** Stays the same from queued to sent. */
  listKey: string;
  body: string;
  isHidden: boolean;
  time: string;
  status: MessageStatus;
  refusalCode?: ProblemCode;
  isFirstOfDay: boolean;
}

type UndatedRow = Omit<MessageRow, 'isFirstOfDay'>;

function convertStoredMessage(message: Message, userId: string): UndatedRow {
  const { id, senderId, clientMsgId, body, isHidden, sentAt, readAt } = message;
  const ownStatus = readAt ? 'read' : 'sent';
  const status = senderId === userId ? ownStatus : 'received';
  return { id, listKey: `${senderId} ${clientMsgId}`, body, isHidden, time: sentAt, status };
}

function convertQueuedMessage(message: QueuedMessage, userId: string): UndatedRow {
  const { clientMsgId, body, queuedAt, refusalCode } = message;
  return {
    id: clientMsgId,
    listKey: `${userId} ${clientMsgId}`,
    body,
    isHidden: false,
    time: queuedAt,
    status: refusalCode ? 'failed' : 'queued',
    refusalCode,
  };
}

/** Newest first, with the unsent messages below the stored ones on screen. */
export function createMessageRows(
  messages: Message[],
  queuedMessages: QueuedMessage[],
  userId: string,
): MessageRow[] {
  const storedRows = messages.map((message) => convertStoredMessage(message, userId));
  // A message whose ack was lost is both stored and still queued.
  const storedKeys = new Set(storedRows.map(({ listKey }) => listKey));
  const queuedRows = queuedMessages
    .map((message) => convertQueuedMessage(message, userId))
    .filter(({ listKey }) => !storedKeys.has(listKey))
    .reverse();

  return [...queuedRows, ...storedRows].map((row, index, rows) => {
    const olderRow = rows[index + 1];
    const isFirstOfDay =
      !olderRow || (olderRow.time < row.time && !isSameDay(olderRow.time, row.time));
    return { ...row, isFirstOfDay };
  });
}
