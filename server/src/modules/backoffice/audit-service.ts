import type { Insertable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.js';
import type { AuditEntries } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { insertAuditEntry, listAuditEntries } from './audit-queries.js';
import type { AuditEntry, AuditQuery } from './schemas.js';

const auditCursorSchema = z.object({ id: z.int32() });

export function recordAuditEntry(
  { database, now }: Pick<UnitOfWork, 'database' | 'now'>,
  entry: Omit<Insertable<AuditEntries>, 'createdAt'>,
): Promise<void> {
  return insertAuditEntry(database, { ...entry, createdAt: now });
}

export async function getAuditPage(
  database: Database,
  { type, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const beforeId = decodeCursor(auditCursorSchema, cursor)?.id;
  const rows = await listAuditEntries(database, type, { beforeId, limit: limit + 1 });
  return createPage(rows, limit, ({ id }) => ({ id }));
}
