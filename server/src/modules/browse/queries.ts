import { type Compilable, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Category, DB } from '../../database/generated/schema.js';
import { hideFromPlanner, type Placeholders, prepareQuery } from '../../database/prepared-query.js';
import { isBlockedBetween } from '../blocks/block-queries.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { selectCoveringProviders } from '../providers/coverage-queries.js';
import { selectStanding, type Standing } from '../quotes/standing-queries.js';
import { type Coordinates, isWithinRadius, selectDistanceKm } from './distance-queries.js';

const MAX_RARE_MATCH_COUNT = 500;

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
export type BrowseRow = MatchingNeed & { standing: Standing };

interface PageParameters extends BrowseFilter {
  /** The page starts after the need with this `createdAt` or `distanceKm`, and this id. */
  cursorValue: Date | number;
  cursorId: string;
  rowCount: number;
}

type PageQueryBuilder = (
  database: Database,
  matchingNeeds: SelectQueryBuilder<DB, 'needs', MatchingNeed>,
  parameters: Placeholders<PageParameters>,
) => Compilable<BrowseRow>;

function selectMatchingNeeds(
  database: Database,
  filter: Placeholders<BrowseFilter>,
): SelectQueryBuilder<DB, 'needs', MatchingNeed> {
  const { providerId, categories, searchPatterns, now } = filter;
  // The planner would guess that almost no need matches, and sort them all. It cannot see into
  // coalesce, so it scans the index that is already in the list's order.
  const isMatch = sql<SqlBool>`coalesce(
    category = any(${categories}) and search_title like all(${searchPatterns}), false
  )`;
  return database
    .selectFrom('needs')
    .select(cardColumns)
    .select(selectDistanceKm(roundedPoint, filter).as('distanceKm'))
    .where('status', '=', sql.lit('open'))
    .where(isMatch)
    .where('deadline', '>', now)
    .where('hiddenReason', 'is', null)
    .where('clientId', '<>', providerId)
    .where((builder) => builder.not(isBlockedBetween(providerId, builder.ref('needs.clientId'))));
}

const listMatchIds = prepareQuery<BrowseFilter & { indexedPattern: string }, { ids: string[] }>(
  (database, { categories, searchPatterns, indexedPattern }) => {
    const matches = database
      .selectFrom('needs')
      .select('id')
      .where('status', '=', sql.lit('open'))
      .where(sql<SqlBool>`category = any(${categories})`)
      .where('searchTitle', 'like', hideFromPlanner(indexedPattern, 'text'))
      .where(sql<SqlBool>`search_title like all(${searchPatterns})`)
      .limit(sql.lit(MAX_RARE_MATCH_COUNT + 1));
    return database.selectNoFrom(sql<string[]>`array_to_json(array(${matches}))`.as('ids'));
  },
);

/** Returns undefined when there is no search, or when more than MAX_RARE_MATCH_COUNT needs match. */
async function findRareMatchIds(
  database: Database,
  filter: BrowseFilter,
): Promise<string[] | undefined> {
  // The trigram index cannot serve LIKE ALL, so it gets the longest word.
  const [indexedPattern] = filter.searchPatterns.toSorted(
    (first, second) => second.length - first.length,
  );
  if (indexedPattern === undefined) return undefined;
  const [matches] = await listMatchIds(database, { ...filter, indexedPattern });
  return matches && matches.ids.length <= MAX_RARE_MATCH_COUNT ? matches.ids : undefined;
}

/**
 * A page is read from an index in the list's order, which ends as soon as the page is full. For a
 * rare search term it would read every open need, so those few needs are fetched by id instead.
 */
function preparePageQuery(
  buildQuery: PageQueryBuilder,
): (database: Database, parameters: PageParameters) => Promise<BrowseRow[]> {
  const listByOrderedScan = prepareQuery<PageParameters, BrowseRow>((database, parameters) =>
    buildQuery(database, selectMatchingNeeds(database, parameters), parameters),
  );
  const listByIds = prepareQuery<PageParameters & { ids: string[] }, BrowseRow>(
    (database, parameters) => {
      const hasListedId = sql<SqlBool>`id = any(${hideFromPlanner(parameters.ids, 'uuid[]')}::uuid[])`;
      return buildQuery(
        database,
        selectMatchingNeeds(database, parameters).where(hasListedId),
        parameters,
      );
    },
  );
  return async (database, parameters) => {
    const ids = await findRareMatchIds(database, parameters);
    return ids
      ? listByIds(database, { ...parameters, ids })
      : listByOrderedScan(database, parameters);
  };
}

export const listNewestNeeds = preparePageQuery((database, matchingNeeds, parameters) => {
  const page = matchingNeeds
    .where(isWithinRadius(roundedPoint, parameters, parameters.radiusKm))
    .where(
      sql<SqlBool>`(created_at, id) < (${hideFromPlanner(parameters.cursorValue, 'timestamptz')}, ${parameters.cursorId})`,
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(hideFromPlanner(parameters.rowCount, 'int'));

  return database
    .selectFrom(page.as('page'))
    .selectAll('page')
    .select(selectStanding(sql.ref('page.id'), parameters.providerId).as('standing'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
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

  return database
    .selectFrom(nearestNeeds.as('nearest'))
    .selectAll('nearest')
    .select(selectStanding(sql.ref('nearest.id'), parameters.providerId).as('standing'))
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
