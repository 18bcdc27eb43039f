import { type Selectable, sql } from 'kysely';
import { batchQuery } from '../../database/batched-query.js';
import type { Database } from '../../database/database.js';
import type { RateLimits } from '../../database/generated/schema.js';
import { prepareQuery } from '../../database/prepared-query.js';

const WINDOW_MS = 60_000;

interface Increment {
  key: string;
  requestCount: number;
  nowMs: number;
}

export interface Counter {
  requestCount: number;
  expiresAtMs: number;
}

const upsertCounters = prepareQuery<
  { keys: string[]; requestCounts: number[]; nowMs: number },
  Selectable<RateLimits>
>((database, { keys, requestCounts, nowMs }) => {
  const isExpired = sql`rate_limits.expire <= ${nowMs}`;
  // Every instance locks the rows in the order of their keys, so two batches cannot deadlock.
  const increments = sql`
    select key, sum(request_count), ${nowMs}::bigint + ${sql.lit(WINDOW_MS)}
    from unnest(${keys}::text[], ${requestCounts}::int[]) as increments (key, request_count)
    group by key order by key`;
  return database
    .insertInto('rateLimits')
    .columns(['key', 'points', 'expire'])
    .expression(increments)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        points: sql`excluded.points + case when ${isExpired} then 0 else rate_limits.points end`,
        expire: sql`case when ${isExpired} then excluded.expire else rate_limits.expire end`,
      }),
    )
    .returning(['key', 'points', 'expire']);
});

/** Adds to the counter of `key`, whose window starts at its first request, and returns the counter. */
export const incrementCounter = batchQuery<Increment, Counter>(async (database, increments) => {
  const rows = await upsertCounters(database, {
    keys: increments.map(({ key }) => key),
    requestCounts: increments.map(({ requestCount }) => requestCount),
    nowMs: Math.max(...increments.map(({ nowMs }) => nowMs)),
  });

  return increments.map(({ key }, index) => {
    const row = rows.find((candidate) => candidate.key === key);
    if (!row?.expire) throw new Error('the upsert returned no counter for a key');
    // The row includes the whole batch, and a request does not count those that followed it.
    const laterCount = increments
      .slice(index + 1)
      .reduce((sum, later) => (later.key === key ? sum + later.requestCount : sum), 0);
    return { requestCount: row.points - laterCount, expiresAtMs: row.expire };
  });
});

/** Skips the counters that a batch has locked, with which waiting could deadlock. */
export async function deleteExpiredCounters(database: Database, now: Date): Promise<void> {
  const expiredKeys = database
    .selectFrom('rateLimits')
    .select('key')
    .where('expire', '<=', now.getTime())
    .forUpdate()
    .skipLocked();
  await database.deleteFrom('rateLimits').where('key', 'in', expiredKeys).execute();
}
