import { type Insertable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { AuditEntries, DB } from '../../database/generated/schema.js';

type AuditRow = Selectable<AuditEntries> & { agentName: string | null; targetName: string | null };

const agentName = sql<string | null>`(select display_name from users where id = agent_id)`;
const targetName = sql<string | null>`case audit_entries.target_type
  when 'user' then (select display_name from users where id = audit_entries.target_id)
  when 'verification' then (
    select display_name from verifications join users on users.id = user_id
    where verifications.id = audit_entries.target_id)
  when 'dispute' then (
    select nullif(title, '') from disputes join needs on needs.id = need_id
    where disputes.id = audit_entries.target_id)
  when 'report' then (
    select display_name from reports join users on users.id = author_id
    where reports.id = audit_entries.target_id)
end`;

function selectAuditEntries(database: Database): SelectQueryBuilder<DB, 'auditEntries', AuditRow> {
  return database
    .selectFrom('auditEntries')
    .selectAll()
    .select([agentName.as('agentName'), targetName.as('targetName')]);
}

export async function insertAuditEntry(
  database: Database,
  entry: Insertable<AuditEntries>,
): Promise<void> {
  await database.insertInto('auditEntries').values(entry).execute();
}

/** Newest first. */
export function listAuditEntries(
  database: Database,
  type: 'all' | 'decisions' | 'views',
  { beforeId, limit }: { beforeId?: number; limit: number },
): Promise<AuditRow[]> {
  let query = selectAuditEntries(database).orderBy('id', 'desc').limit(limit);
  if (type === 'decisions') query = query.where('action', '<>', 'view_document');
  if (type === 'views') query = query.where('action', '=', 'view_document');
  if (beforeId !== undefined) query = query.where('id', '<', beforeId);
  return query.execute();
}

export function listCaseDecisions(database: Database, caseId: string): Promise<AuditRow[]> {
  return selectAuditEntries(database)
    .where('targetId', '=', caseId)
    .where('action', '<>', 'view_document')
    .orderBy('id')
    .execute();
}
