import { sql } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { NeedRow } from './transition-queries.js';

const needGroups = ['waiting', 'open', 'in_progress', 'finished'] as const;
type NeedGroup = (typeof needGroups)[number];

interface ClientNeedRow extends NeedRow {
  group: NeedGroup;
  groupSize: number;
  quoteAmountsCents: number[];
  providerName: string | null;
}

export function listClientNeeds(
  database: Database,
  clientId: string,
  now: Date,
  { cursor, rowCount }: { cursor?: TimeCursor & { group: NeedGroup }; rowCount: number },
): Promise<ClientNeedRow[]> {
  const group = sql<NeedGroup>`case
    when status in ('done_by_provider', 'completed') then 'waiting'
    when status = 'open' and deadline > ${now} then 'open'
    when status in ('awarded', 'disputed') then 'in_progress'
    else 'finished' end`;
  const groupPosition = sql<number>`array_position(${needGroups}::text[], "group")`;
  const cursorPosition = cursor ? needGroups.indexOf(cursor.group) + 1 : 1;

  return database
    .with('groupedNeeds', (query) =>
      query
        .selectFrom('needs')
        .selectAll()
        .select([
          group.as('group'),
          sql<number>`count(*) over (partition by ${group})`.as('groupSize'),
        ])
        .where('clientId', '=', clientId),
    )
    .selectFrom('groupedNeeds as need')
    .selectAll()
    .select(({ selectFrom }) => [
      sql<number[]>`array(
        select amount_cents from quotes
        where need_id = need.id and status = 'active' order by amount_cents
      )`.as('quoteAmountsCents'),
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'need.awardedProviderId')
        .as('providerName'),
    ])
    .where((need) =>
      need.or([
        need(groupPosition, '>', cursorPosition),
        need.and([
          need(groupPosition, '=', cursorPosition),
          isAfterCursor(['createdAt', 'id'], 'desc', cursor),
        ]),
      ]),
    )
    .orderBy(groupPosition)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}
