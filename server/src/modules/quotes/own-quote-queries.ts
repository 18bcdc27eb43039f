import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { DB, NeedStatus } from '../../database/generated/schema.js';
import { selectVisibleTitle } from '../needs/content-queries.js';
import type { NeedRow } from '../needs/transition-queries.js';
import type { QuoteRow } from './queries.js';
import { selectStanding, type Standing } from './standing-queries.js';

interface OwnQuoteFilter {
  providerId: string;
  now: Date;
  /** A need paid after this time waits for the provider's review. */
  reviewCutoffTime: Date;
  cursor: (TimeCursor & { groupIndex: number }) | undefined;
}

const needColumns = ['category', 'townNameEl', 'townNameEn', 'budgetCents', 'deadline'] as const;

export interface OwnQuoteRow extends QuoteRow, Pick<NeedRow, (typeof needColumns)[number]> {
  title: string;
  needStatus: NeedStatus;
  groupIndex: number;
  standing: Standing;
}

const CLOSED_GROUP_INDEX = 3;

/** The index into `quoteGroups`: action required, in progress, active or closed. */
function selectGroupIndex({ now, reviewCutoffTime }: OwnQuoteFilter): RawBuilder<number> {
  return sql`case
    when quotes.status = 'accepted' then case
      when needs.status in ('awarded', 'disputed') then 0
      when needs.status in ('done_by_provider', 'completed') then 1
      when needs.status = 'paid' and needs.updated_at > ${reviewCutoffTime} and not exists (
        select from reviews where need_id = needs.id and target_role = 'client'
      ) then 0
      else 3
    end
    when quotes.status <> 'active' or needs.deadline <= ${now} then 3
    when exists (
      select from quotes as cheaper
      where cheaper.need_id = needs.id and cheaper.status = 'active'
        and cheaper.amount_cents < quotes.amount_cents
    ) then 0
    else 2
  end`;
}

function selectOwnQuotes(
  database: Database,
  filter: OwnQuoteFilter,
): SelectQueryBuilder<DB, 'quotes' | 'needs', OwnQuoteRow> {
  return database
    .selectFrom('quotes')
    .innerJoin('needs', 'needs.id', 'quotes.needId')
    .selectAll('quotes')
    .select(needColumns)
    .select([
      selectVisibleTitle(filter.providerId).as('title'),
      'needs.status as needStatus',
      selectGroupIndex(filter).as('groupIndex'),
      selectStanding(sql.ref('needs.id'), filter.providerId).as('standing'),
    ]);
}

/** Sorts all of the provider's current work, whose size does not grow with their history. */
export function listCurrentQuotes(
  database: Database,
  filter: OwnQuoteFilter,
  rowCount: number,
): Promise<OwnQuoteRow[]> {
  const { providerId, reviewCutoffTime, cursor } = filter;
  const groupIndex = selectGroupIndex(filter);
  const isCurrent = sql<SqlBool>`quotes.id = any(array(
    select id from quotes where provider_id = ${providerId} and status = 'active'
    union all
    select awarded_quote_id from needs where awarded_provider_id = ${providerId}
      and status in ('awarded', 'done_by_provider', 'completed', 'disputed')
    union all
    select awarded_quote_id from needs where awarded_provider_id = ${providerId}
      and status = 'paid' and updated_at > ${reviewCutoffTime}
  ))`;

  // The group ascends while time and id descend, so one row comparison negates the group.
  const isAfterGroupCursor = cursor
    ? sql<SqlBool>`(-${groupIndex}, quotes.created_at, quotes.id)
        < (${-cursor.groupIndex}, ${cursor.time}, ${cursor.id})`
    : sql.lit(true);

  return selectOwnQuotes(database, filter)
    .where(isCurrent)
    .where(groupIndex, '<', CLOSED_GROUP_INDEX)
    .where(isAfterGroupCursor)
    .orderBy('groupIndex')
    .orderBy('quotes.createdAt', 'desc')
    .orderBy('quotes.id', 'desc')
    .limit(rowCount)
    .execute();
}

/** Reads the history in index order. A withdrawn quote that a later one replaced is left out. */
export function listClosedQuotes(
  database: Database,
  filter: OwnQuoteFilter,
  rowCount: number,
): Promise<OwnQuoteRow[]> {
  const cursor = filter.cursor?.groupIndex === CLOSED_GROUP_INDEX ? filter.cursor : undefined;
  const isLatestOnNeed = sql<SqlBool>`(quotes.status <> 'withdrawn' or not exists (
    select from quotes as later
    where later.need_id = quotes.need_id and later.provider_id = quotes.provider_id
      and (later.status <> 'withdrawn' or later.created_at > quotes.created_at)
  ))`;

  return selectOwnQuotes(database, filter)
    .where('quotes.providerId', '=', filter.providerId)
    .where(selectGroupIndex(filter), '>=', CLOSED_GROUP_INDEX)
    .where(isLatestOnNeed)
    .where(isAfterCursor(['quotes.createdAt', 'quotes.id'], 'desc', cursor))
    .orderBy('quotes.createdAt', 'desc')
    .orderBy('quotes.id', 'desc')
    .limit(rowCount)
    .execute();
}
