import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Messages } from '../../database/generated/schema.js';
import { prepareQuery } from '../../database/prepared-query.js';
import type { SendRefusal, ThreadKey } from './thread-queries.js';

export type MessageRow = Selectable<Messages>;

interface NewMessage extends ThreadKey {
  senderId: string;
  clientMsgId: string;
  body: string;
  sentAt: Date;
  /** When to push the message if it is still unread. Null for no push. */
  pushAt: Date | null;
}

type StoreResult =
  | ({ outcome: 'stored' | 'duplicate' } & Pick<
      MessageRow,
      'id' | 'sequence' | 'recipientId' | 'sentAt'
    >)
  | { outcome: SendRefusal | 'not_found' };

const callStoreMessage = prepareQuery<NewMessage, StoreResult>((database, message) => {
  const { needId, providerId, senderId, clientMsgId, body, sentAt, pushAt } = message;
  const query = sql<StoreResult>`
    select outcome, (message).id, (message).sequence, (message).recipient_id, (message).sent_at
    from store_message(
      ${needId}, ${providerId}, ${senderId}, ${clientMsgId}, ${body}, ${sentAt}, ${pushAt}
    )`;
  return { compile: () => query.compile(database) };
});

/** Checks, numbers and inserts a message in one round trip. The chat migration has the rules. */
export async function storeMessage(database: Database, message: NewMessage): Promise<StoreResult> {
  const [result] = await callStoreMessage(database, message);
  return result as StoreResult;
}

/** Newest first. */
export function listMessages(
  database: Database,
  key: ThreadKey,
  beforeSequence: number | undefined,
  rowCount: number,
): Promise<MessageRow[]> {
  const query = database
    .selectFrom('messages')
    .selectAll()
    .where((builder) => builder.and(key))
    .orderBy('sequence', 'desc')
    .limit(rowCount);
  return (beforeSequence ? query.where('sequence', '<', beforeSequence) : query).execute();
}

export function listMessagesByIds(database: Database, ids: string[]): Promise<MessageRow[]> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
}

/** Returns the sender, or undefined when none of the messages was unread. */
export async function markMessagesRead(
  database: Database,
  recipientId: string,
  { sequence, ...key }: ThreadKey & { sequence: number },
  readAt: Date,
): Promise<string | undefined> {
  const message = await database
    .updateTable('messages')
    .set({ readAt })
    .where((builder) => builder.and({ ...key, recipientId }))
    .where('readAt', 'is', null)
    .where('sequence', '<=', sequence)
    .returning('senderId')
    .executeTakeFirst();
  return message?.senderId;
}

export async function countUnreadMessages(database: Database, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom('messages')
    .select((builder) => builder.fn.countAll<number>().as('count'))
    .where('recipientId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRecipientsOfUnreadMessages(
  database: Database,
  key: ThreadKey,
  firstSequence: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('messages')
    .select('recipientId')
    .distinct()
    .where((builder) => builder.and(key))
    .where('sequence', '>=', firstSequence)
    .where('readAt', 'is', null)
    .execute();
  return rows.map((row) => row.recipientId);
}
