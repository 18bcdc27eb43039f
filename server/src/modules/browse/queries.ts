import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.js';
import type { Category, DB, Locale } from '../../database/generated/schema.js';
import { formatIsoTime, prepareJsonQuery } from '../../database/json-query.js';
import { hideFromPlanner, isAnyOf, type Placeholders } from '../../database/prepared-query.js';
import { isBlockedBetween } from '../blocks/block-queries.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { selectCoveringProviders } from '../providers/coverage-queries.js';
import { selectStanding, type Standing } from '../quotes/standing-queries.js';
import { type Coordinates, selectDistanceKm, selectSpaceTimeBox } from './distance-queries.js';
import { findRareMatchIds } from './search-queries.js';

export interface BrowseFilter extends Coordinates {
  providerId: string;
  categories: Category[];
  radiusKm: number;
  searchPatterns: string[];
  now: Date;
}

const cardColumns = [
  'id',
  'title',
  'category',
  'townNameEl',
  'townNameEn',
  'roundedLat',
  'roundedLng',
  'budgetCents',
  'deadline',
  'createdAt',
] as const;
const roundedPoint: [string, string] = ['roundedLat', 'roundedLng'];

type MatchingNeed = Pick<NeedRow, (typeof cardColumns)[number]> & { distanceKm: number };

export interface NeedCard
  extends
    Coordinates,
    Pick<MatchingNeed, 'id' | 'title' | 'category' | 'distanceKm' | 'budgetCents'> {
  regionName: string;
  deadline: string;
  createdAt: string;
  standing: Standing;
}

interface PageParameters extends BrowseFilter {
  /** The page starts after the need with this `createdAt` or `distanceKm`, and this id. */
  cursorValue: Date | number;
  cursorId: string;
  rowCount: number;
  locale: Locale;
}

type PageQueryBuilder = (
  database: Database,
  matchingNeeds: SelectQueryBuilder<DB, 'needs', MatchingNeed>,
  parameters: Placeholders<PageParameters>,
) => Expression<{ value: NeedCard }>;

/** `source` is the table of needs or a subquery of it. */
function selectMatchingNeeds(
  database: Database,
  source: Expression<unknown>,
  filter: Placeholders<BrowseFilter>,
): SelectQueryBuilder<DB, 'needs', MatchingNeed> {
  const { providerId, categories, searchPatterns, now } = filter;
  // The planner would guess that almost no need matches, and sort them all. It cannot see into
  // coalesce, so it scans the index that is already in the list's order.
  const isMatch = sql<SqlBool>`coalesce(
    category = any(${categories}) and search_title like all(${searchPatterns})
      and deadline > ${now} and hidden_reason is null and client_id <> ${providerId}
      and not ${isBlockedBetween(providerId, sql.ref('needs.clientId'))},
    false
  )`;
  return database
    .selectFrom(sql<DB['needs']>`${source}`.as('needs'))
    .select(cardColumns)
    .select(selectDistanceKm(roundedPoint, filter).as('distanceKm'))
    .where('status', '=', sql.lit('open'))
    .where(isMatch);
}

function selectCards(
  database: Database,
  needs: SelectQueryBuilder<DB, 'needs', MatchingNeed>,
  { providerId, locale }: Placeholders<PageParameters>,
): SelectQueryBuilder<{ page: MatchingNeed }, 'page', { value: NeedCard }> {
  return database.selectFrom(needs.as('page')).select(({ ref }) =>
    jsonBuildObject({
      id: ref('id'),
      title: ref('title'),
      category: ref('category'),
      regionName: sql<string>`case ${locale} when 'el' then town_name_el else town_name_en end`,
      lat: ref('roundedLat'),
      lng: ref('roundedLng'),
      distanceKm: ref('distanceKm'),
      budgetCents: ref('budgetCents'),
      deadline: formatIsoTime(ref('deadline')),
      createdAt: formatIsoTime(ref('createdAt')),
      standing: selectStanding(ref('page.id'), providerId),
    }).as('value'),
  );
}

/**
 * A page is read from an index in the list's order, which ends as soon as the page is full. For a
 * rare search term it would read every open need, so those few needs are fetched by id instead.
 */
function preparePageQuery(
  buildQuery: PageQueryBuilder,
): (database: Database, parameters: PageParameters) => Promise<NeedCard[]> {
  const listByOrderedScan = prepareJsonQuery<PageParameters, NeedCard>((database, parameters) =>
    buildQuery(database, selectMatchingNeeds(database, sql.table('needs'), parameters), parameters),
  );
  const listByIds = prepareJsonQuery<PageParameters & { ids: string[] }, NeedCard>(
    (database, parameters) => {
      // OFFSET keeps the outer conditions out of the subquery, and with them every other index.
      const source = sql`(select * from needs where ${isAnyOf('id', parameters.ids, 'uuid')} offset 0)`;
      return buildQuery(database, selectMatchingNeeds(database, source, parameters), parameters);
    },
  );
  return async (database, parameters) => {
    const ids = await findRareMatchIds(database, parameters.categories, parameters.searchPatterns);
    return ids
      ? listByIds(database, { ...parameters, ids })
      : listByOrderedScan(database, parameters);
  };
}

export const listNewestNeeds = preparePageQuery((database, matchingNeeds, parameters) => {
  const { radiusKm, cursorValue, cursorId } = parameters;
  const spaceTime = sql`to_space_time(rounded_lat, rounded_lng, created_at)`;
  const rowCount = hideFromPlanner(parameters.rowCount, 'int');

  // `~> -6` is the negated third dimension, so the index gives the newest first. WITH TIES reads
  // every need of the last time, so that the outer query can order equal times by id.
  const newestNeeds = matchingNeeds
    .where(sql<SqlBool>`${spaceTime} <@ ${selectSpaceTimeBox(parameters, radiusKm, cursorValue)}`)
    .where(
      sql<SqlBool>`coalesce(
        ${selectDistanceKm(roundedPoint, parameters)} <= ${radiusKm}
          and (created_at, id) < (${cursorValue}, ${cursorId}),
        false
      )`,
    )
    .orderBy(sql`${spaceTime} ~> -6`)
    .modifyEnd(sql`fetch first ${rowCount} rows with ties`);

  return selectCards(database, newestNeeds, parameters)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount);
});

export const listNearestNeeds = preparePageQuery((database, matchingNeeds, parameters) => {
  const distanceKm = selectDistanceKm(roundedPoint, parameters);
  const rowCount = hideFromPlanner(parameters.rowCount, 'int');

  // The index orders by distance alone. WITH TIES reads every need at the last distance, so that
  // the outer query can order equal distances by id. The radius is also checked outside, so that
  // the index scan ends after one page even where no need is in range.
  const nearestNeeds = matchingNeeds
    .where(sql<SqlBool>`(${distanceKm}, id) > (${parameters.cursorValue}, ${parameters.cursorId})`)
    .orderBy('distanceKm')
    .modifyEnd(sql`fetch first ${rowCount} rows with ties`);

  return selectCards(database, nearestNeeds, parameters)
    .where('distanceKm', '<=', parameters.radiusKm)
    .orderBy('distanceKm')
    .orderBy('id')
    .limit(rowCount);
});

/** The providers who would see `need` in Browse and have not been told about it yet. */
export function selectProvidersToNotify(
  database: Database,
  need: NeedRow,
): ReturnType<typeof selectCoveringProviders> {
  const point = { lat: need.roundedLat, lng: need.roundedLng };
  return selectCoveringProviders(database, need.category, point)
    .where('users.id', '<>', need.clientId)
    .where((builder) => builder.not(isBlockedBetween(need.clientId, builder.ref('users.id'))))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('notifications')
            .select('notifications.id')
            .whereRef('notifications.userId', '=', 'users.id')
            .where('notifications.createdAt', '>=', need.createdAt)
            .where('notifications.needId', '=', need.id)
            .where('notifications.kind', '=', 'new_need'),
        ),
      ),
    );
}
