import { type SelectQueryBuilder, sql } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Locale } from '../../database/generated/schema.js';

export interface QueueRange {
  direction: 'asc' | 'desc';
  cursor?: TimeCursor;
  limit: number;
}

interface PersonRow {
  id: string;
  displayName: string | null;
  phone: string | null;
  locale: Locale;
  isSuspended: boolean;
  createdAt: Date;
}

export function executeQueueQuery<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: 'verifications' | 'disputes' | 'reports',
  { direction, cursor, limit }: QueueRange,
): Promise<Row[]> {
  const [timeColumn, idColumn] = [`${table}.createdAt`, `${table}.id`];
  return query
    .where(isAfterCursor([timeColumn, idColumn], direction, cursor))
    .orderBy(sql.ref(timeColumn), direction)
    .orderBy(sql.ref(idColumn), direction)
    .limit(limit)
    .execute();
}

export function getPerson(database: Database, userId: string): Promise<PersonRow> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'phone', 'locale', 'createdAt'])
    .select(sql<boolean>`suspension_reason is not null`.as('isSuspended'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function countWaitingCases(
  database: Database,
): Promise<{ verification: number; dispute: number; report: number }> {
  return database
    .selectNoFrom([
      sql<number>`(select count(*) from verifications where status = 'pending')`.as('verification'),
      sql<number>`(select count(*) from disputes where status in ('open', 'in_review'))`.as(
        'dispute',
      ),
      sql<number>`(select count(*) from reports where status = 'open')`.as('report'),
    ])
    .executeTakeFirstOrThrow();
}
