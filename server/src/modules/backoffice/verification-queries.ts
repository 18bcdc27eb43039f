import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Category, VerificationCaseStatus } from '../../database/generated/schema.js';
import type { VerificationRow } from '../verification/queries.js';
import { executeQueueQuery, type QueueRange } from './case-queries.js';

const MAX_OTHER_SUBMISSIONS = 5;

export interface VerificationSummaryRow extends VerificationRow {
  providerName: string | null;
  categories: Category[];
  documentCount: number;
}

const documentCount = sql<number>`(
  select count(*) from verification_docs where verification_id = verifications.id
)`;

/** The expression is that of the index users_by_name_and_phone. */
function matchNameOrPhone(search: string): Expression<boolean> {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`fold_search_text(display_name || phone) like fold_search_text(${pattern})`;
}

export function listVerifications(
  database: Database,
  { status, search }: { status: VerificationCaseStatus; search?: string },
  range: QueueRange,
): Promise<VerificationSummaryRow[]> {
  let query = database
    .selectFrom('verifications')
    .innerJoin('users', 'users.id', 'verifications.userId')
    .innerJoin('providerProfiles', 'providerProfiles.userId', 'users.id')
    .selectAll('verifications')
    .select(['displayName as providerName', 'categories', documentCount.as('documentCount')])
    .where('status', '=', status);
  if (search) query = query.where(matchNameOrPhone(search));
  return executeQueueQuery(query, 'verifications', range);
}

export function findVerificationWithProfile(
  database: Database,
  verificationId: string,
): Promise<(VerificationRow & { categories: Category[]; bio: string }) | undefined> {
  return database
    .selectFrom('verifications')
    .innerJoin('providerProfiles', 'providerProfiles.userId', 'verifications.userId')
    .selectAll('verifications')
    .select(['categories', 'bio'])
    .where('id', '=', verificationId)
    .executeTakeFirst();
}

export function listOtherSubmissions(
  database: Database,
  { id, userId }: VerificationRow,
): Promise<VerificationRow[]> {
  return database
    .selectFrom('verifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '<>', id)
    .orderBy('createdAt', 'desc')
    .limit(MAX_OTHER_SUBMISSIONS)
    .execute();
}
