import type { UnitOfWork } from '../../database/unit-of-work.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import type { User } from '../users/schemas.js';
import { listClientNeeds } from './list-queries.js';
import { type MyNeed, myNeedCursorSchema } from './schemas.js';
import { createNeedSummary } from './summary.js';

export async function listMyNeeds(
  { database, now }: Pick<UnitOfWork, 'database' | 'now'>,
  { id: clientId, locale }: User,
  { cursor, limit }: PageQuery,
): Promise<Page<MyNeed>> {
  const rows = await listClientNeeds(database, clientId, now, {
    cursor: decodeCursor(myNeedCursorSchema, cursor),
    rowCount: limit + 1,
  });
  const needs = rows.map(({ group, groupSize, quoteAmountsCents, providerName, ...need }) => ({
    ...createNeedSummary(need, { locale, activeQuoteCount: quoteAmountsCents.length, now }),
    group,
    groupSize,
    quoteAmountsCents,
    providerName,
  }));
  return createPage(needs, limit, ({ group, createdAt, id }) => ({ group, time: createdAt, id }));
}
