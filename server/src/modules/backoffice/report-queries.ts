import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { ReportRow } from '../reports/queries.js';
import { executeQueueQuery, type QueueRange } from './case-queries.js';

const EXCERPT_LENGTH = 160;

export type ReportSummaryRow = ReportRow & { authorName: string | null; excerpt: string };

const excerpt = sql<string>`left(
  concat_ws(' · ', nullif(content_title, ''), nullif(content_text, '')), ${EXCERPT_LENGTH}
)`;

export function listReports(
  database: Database,
  { status, targetType, reason }: Pick<ReportRow, 'status'> & Partial<ReportRow>,
  range: QueueRange,
): Promise<ReportSummaryRow[]> {
  let query = database
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.authorId')
    .selectAll('reports')
    .select(['displayName as authorName', excerpt.as('excerpt')])
    .where('status', '=', status);
  if (targetType) query = query.where('targetType', '=', targetType);
  if (reason) query = query.where('reason', '=', reason);
  return executeQueueQuery(query, 'reports', range);
}

export async function countOpenReports(
  database: Database,
  { targetType, targetId }: ReportRow,
): Promise<number> {
  const { count } = await database
    .selectFrom('reports')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((report) => report.and({ targetType, targetId, status: 'open' }))
    .executeTakeFirstOrThrow();
  return count;
}
