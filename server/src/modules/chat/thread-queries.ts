import { sql, type Expression, type ExpressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Category, DB, NeedStatus, QuoteStatus } from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';

export interface ThreadKey {
  needId: string;
  providerId: string;
}

export type SendRefusal = 'chat_closed' | 'account_suspended' | 'deletion_pending';

export interface ThreadRow extends ThreadKey {
  id: string;
  lastActivityAt: Date;
  needTitle: string;
  needCategory: Category;
  needStatus: NeedStatus;
  isAwarded: boolean;
  otherPartyId: string;
  otherPartyName: string | null;
  quote: { amountCents: number; startDate: string; status: QuoteStatus } | null;
  lastMessage: { senderId: string; body: string; isHidden: boolean } | null;
  unreadCount: number;
  sendRefusal: SendRefusal | null;
  visitScheduledAt: Date | null;
  visitConfirmedAt: Date | null;
}

/** Opens the thread of a need and a provider, unless it is open already. */
export async function openThread(
  database: Database,
  { now, ...thread }: ThreadKey & { clientId: string; now: Date },
): Promise<void> {
  await database
    .insertInto('threads')
    .values({ ...thread, lastActivityAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function selectLatestQuote(
  builder: ExpressionBuilder<DB, 'threads'>,
): Expression<NonNullable<ThreadRow['quote']>> {
  return builder
    .selectFrom('quotes')
    .select(['amountCents', 'startDate', 'quotes.status'])
    .whereRef('quotes.needId', '=', 'threads.needId')
    .whereRef('quotes.providerId', '=', 'threads.providerId')
    .orderBy('quotes.createdAt', 'desc')
    .limit(1);
}

/** The threads of `userId` among `threadKeys`, which selects `(need_id, provider_id)` pairs. */
function selectThreads(
  database: Database,
  userId: string,
  threadKeys: Expression<unknown>,
): Promise<ThreadRow[]> {
  const otherPartyId = sql<string>`case ${userId}::uuid
    when threads.client_id then threads.provider_id
    when threads.provider_id then threads.client_id
  end`;
  return database
    .selectFrom('threads')
    .innerJoin('needs', 'needs.id', 'threads.needId')
    .innerJoin('users', (join) => join.on('users.id', '=', otherPartyId))
    .leftJoin('visits', (join) =>
      join
        .onRef('visits.needId', '=', 'threads.needId')
        .onRef('needs.awardedProviderId', '=', 'threads.providerId')
        .on('needs.status', '=', 'awarded'),
    )
    .select((builder) => [
      'threads.id',
      'threads.needId',
      'threads.providerId',
      'threads.lastActivityAt',
      selectVisibleTitle(userId).as('needTitle'),
      'needs.category as needCategory',
      'needs.status as needStatus',
      sql<boolean>`(needs.awarded_provider_id = threads.provider_id) is true`.as('isAwarded'),
      'users.id as otherPartyId',
      'users.displayName as otherPartyName',
      'visits.scheduledAt as visitScheduledAt',
      'visits.confirmedAt as visitConfirmedAt',
      sql<SendRefusal | null>`find_send_refusal(threads, ${userId})`.as('sendRefusal'),
      jsonObjectFrom(selectLatestQuote(builder)).as('quote'),
      jsonObjectFrom(
        builder
          .selectFrom('messages')
          .select(['senderId', 'body', sql<boolean>`hidden_reason is not null`.as('isHidden')])
          .whereRef('messages.needId', '=', 'threads.needId')
          .whereRef('messages.providerId', '=', 'threads.providerId')
          .whereRef('messages.sequence', '=', 'threads.lastSequence'),
      ).as('lastMessage'),
      sql<number>`(
        select count(*) from messages
        where recipient_id = ${userId} and read_at is null
          and need_id = threads.need_id and provider_id = threads.provider_id
      )`.as('unreadCount'),
    ])
    .where(sql<boolean>`(threads.need_id, threads.provider_id) in (${threadKeys})`)
    .orderBy('threads.lastActivityAt', 'desc')
    .orderBy('threads.id', 'desc')
    .execute();
}

export async function findThread(
  database: Database,
  userId: string,
  { needId, providerId }: ThreadKey,
): Promise<ThreadRow | undefined> {
  const [thread] = await selectThreads(database, userId, sql`(${needId}, ${providerId})`);
  return thread;
}

export function listThreads(
  database: Database,
  userId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<ThreadRow[]> {
  // One ordered index scan a role: an OR over both columns would sort all of the user's threads.
  const selectByRole = (column: 'clientId' | 'providerId'): Expression<unknown> =>
    database
      .selectFrom('threads')
      .selectAll()
      .where(column, '=', userId)
      .where(isAfterCursor(['lastActivityAt', 'id'], 'desc', cursor))
      .orderBy('lastActivityAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rowCount);
  const threadKeys = sql`
    select need_id, provider_id
    from (${selectByRole('clientId')} union all ${selectByRole('providerId')}) page
    order by last_activity_at desc, id desc
    limit ${rowCount}`;
  return selectThreads(database, userId, threadKeys);
}

export async function isThreadParty(
  database: Database,
  userId: string,
  key: ThreadKey,
): Promise<boolean> {
  const thread = await database
    .selectFrom('threads')
    .select('clientId')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return thread !== undefined && [thread.clientId, key.providerId].includes(userId);
}

/** Lets the thread's next message enqueue another push job. */
export async function clearQueuedPush(database: Database, key: ThreadKey): Promise<void> {
  await database
    .updateTable('threads')
    .set({ isPushQueued: false })
    .where((builder) => builder.and(key))
    .execute();
}
