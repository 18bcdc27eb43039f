import { z } from 'zod';
import type { Database } from '../../database/database.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../http/pagination.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { getStanding } from '../quotes/standing-queries.js';
import { countUnreadMessages, listMessages, type MessageRow } from './message-queries.js';
import {
  type Message,
  sequenceSchema,
  type Thread,
  type ThreadPage,
  type ThreadSummary,
} from './schemas.js';
import {
  findThread,
  isThreadParty,
  listThreads,
  type ThreadKey,
  type ThreadRow,
} from './thread-queries.js';

const sequenceCursorSchema = z.object({ sequence: sequenceSchema });

export function presentMessage({ hiddenReason, ...message }: MessageRow): Message {
  const isHidden = hiddenReason !== null;
  return { ...message, isHidden, body: isHidden ? '' : message.body };
}

function presentThread(row: ThreadRow, userId: string): ThreadSummary {
  const isClient = row.providerId !== userId;
  const { lastMessage } = row;
  return {
    ...row,
    viewerRole: isClient ? 'client' : 'provider',
    otherParty: {
      id: row.otherPartyId,
      displayName: isClient || row.isAwarded ? row.otherPartyName : null,
      isDeleted: row.otherPartyName === null,
    },
    lastMessage: lastMessage?.isHidden ? { ...lastMessage, body: '' } : lastMessage,
  };
}

export async function getThreadPage(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<ThreadPage> {
  const [rows, unreadCount] = await Promise.all([
    listThreads(database, userId, decodeCursor(timeCursorSchema, cursor), limit + 1),
    countUnreadMessages(database, userId),
  ]);
  const page = createPage(rows, limit, ({ lastActivityAt, id }) => ({ time: lastActivityAt, id }));
  return { ...page, items: page.items.map((row) => presentThread(row, userId)), unreadCount };
}

export async function getThread(
  database: Database,
  userId: string,
  key: ThreadKey,
): Promise<Thread> {
  const row = requireFound(await findThread(database, userId, key), `thread of need ${key.needId}`);
  const { rank } = await getStanding(database, key.needId, key.providerId);
  return {
    ...presentThread(row, userId),
    isLowestQuote: row.quote?.status === 'active' && rank === 1,
    visit: row.visitScheduledAt && {
      scheduledAt: row.visitScheduledAt,
      isConfirmed: row.visitConfirmedAt !== null,
    },
    sendRefusal: row.sendRefusal,
  };
}

/** The rows keep the text of hidden messages. The caller has checked who may read the thread. */
export async function getMessageRowPage(
  database: Database,
  key: ThreadKey,
  { cursor, limit }: PageQuery,
): Promise<Page<MessageRow>> {
  const beforeSequence = decodeCursor(sequenceCursorSchema, cursor)?.sequence;
  const rows = await listMessages(database, key, beforeSequence, limit + 1);
  return createPage(rows, limit, ({ sequence }) => ({ sequence }));
}

export async function getMessagePage(
  database: Database,
  userId: string,
  key: ThreadKey,
  query: PageQuery,
): Promise<Page<Message>> {
  if (!(await isThreadParty(database, userId, key))) {
    throw new ProblemError('not_found', `thread of need ${key.needId} was not found`);
  }
  const { items, nextCursor } = await getMessageRowPage(database, key, query);
  return { items: items.map(presentMessage), nextCursor };
}
