import { subDays } from 'date-fns';
import type { Locale } from '../../database/generated/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { getRegionName } from '../needs/region-name.js';
import { getEffectiveStatus } from '../needs/state-machine.js';
import type { User } from '../users/schemas.js';
import { listClosedQuotes, listCurrentQuotes, type OwnQuoteRow } from './own-quote-queries.js';
import { type OwnQuote, ownQuoteCursorSchema, quoteGroups } from './own-quote-schemas.js';

const REVIEW_PROMPT_DAYS = 14;

function presentOwnQuote(row: OwnQuoteRow, locale: Locale, now: Date): OwnQuote {
  const needStatus = getEffectiveStatus({ status: row.needStatus, deadline: row.deadline }, now);
  return {
    ...row,
    status: row.status === 'active' && needStatus === 'expired' ? 'lost' : row.status,
    group: quoteGroups[row.groupIndex] ?? 'closed',
    standing: row.status === 'withdrawn' ? null : row.standing,
    need: {
      id: row.needId,
      title: row.title,
      category: row.category,
      status: needStatus,
      regionName: getRegionName(row, locale),
      budgetCents: row.budgetCents,
      deadline: row.deadline,
    },
  };
}

export async function listOwnQuotes(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  user: User,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnQuote>> {
  const now = clock.getTime();
  const filter = {
    providerId: user.id,
    now,
    reviewCutoffTime: subDays(now, REVIEW_PROMPT_DAYS),
    cursor: decodeCursor(ownQuoteCursorSchema, cursor),
  };

  const rows = await listCurrentQuotes(database, filter, limit + 1);
  if (rows.length <= limit) {
    rows.push(...(await listClosedQuotes(database, filter, limit + 1 - rows.length)));
  }
  const { items, nextCursor } = createPage(rows, limit, ({ groupIndex, createdAt, id }) => ({
    groupIndex,
    time: createdAt,
    id,
  }));
  return { items: items.map((row) => presentOwnQuote(row, user.locale, now)), nextCursor };
}
