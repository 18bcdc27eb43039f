import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { isAfterCursor, type TimeCursor } from '../../database/cursor.js';
import type { Database } from '../../database/database.js';
import type { Category, DB } from '../../database/generated/schema.js';
import { isBlockedBetween } from '../blocks/block-queries.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { selectCoveringProviders } from '../providers/coverage-queries.js';
import { selectStanding, type Standing } from '../quotes/standing-queries.js';
import { type Coordinates, isWithinRadius, selectDistanceKm } from './distance-queries.js';

export interface BrowseFilter {
  providerId: string;
  categories: Category[];
  origin: Coordinates;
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

function selectMatchingNeeds(
  database: Database,
  filter: BrowseFilter,
): SelectQueryBuilder<DB, 'needs', MatchingNeed> {
  const { providerId, categories, origin, searchPatterns, now } = filter;
  return database
    .selectFrom('needs')
    .select(cardColumns)
    .select(selectDistanceKm(roundedPoint, origin).as('distanceKm'))
    .where('status', '=', sql.lit('open'))
    .where('category', 'in', categories)
    .where('deadline', '>', now)
    .where('hiddenReason', 'is', null)
    .where('clientId', '<>', providerId)
    .where((eb) => eb.not(isBlockedBetween(providerId, eb.ref('needs.clientId'))))
    .where((eb) => eb.and(searchPatterns.map((pattern) => eb('searchTitle', 'like', pattern))));
}

export function listNewestNeeds(
  database: Database,
  filter: BrowseFilter,
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<BrowseRow[]> {
  const page = selectMatchingNeeds(database, filter)
    .where(isWithinRadius(roundedPoint, filter.origin, filter.radiusKm))
    .where(isAfterCursor(['createdAt', 'id'], 'desc', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount);

  return database
    .selectFrom(page.as('page'))
    .selectAll('page')
    .select(selectStanding(sql.ref('page.id'), filter.providerId).as('standing'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

export function listNearestNeeds(
  database: Database,
  filter: BrowseFilter,
  cursor: { distanceKm: number; id: string } | undefined,
  rowCount: number,
): Promise<BrowseRow[]> {
  const { origin, radiusKm, providerId } = filter;
  const distanceKm = selectDistanceKm(roundedPoint, origin);
  const isAfterDistanceCursor = cursor
    ? sql<SqlBool>`(${distanceKm}, id) > (${cursor.distanceKm}, ${cursor.id})`
    : sql.lit(true);

  // The index orders by distance alone. WITH TIES reads every need at the last distance, so that
  // the outer query can order equal distances by id. The radius is also checked outside, so that
  // the index scan ends after one page even where no need is in range.
  const nearestNeeds = selectMatchingNeeds(database, filter)
    .where(isAfterDistanceCursor)
    .orderBy('distanceKm')
    .modifyEnd(sql`fetch first ${sql.lit(rowCount)} rows with ties`);

  return database
    .selectFrom(nearestNeeds.as('nearest'))
    .selectAll('nearest')
    .select(selectStanding(sql.ref('nearest.id'), providerId).as('standing'))
    .where('distanceKm', '<=', radiusKm)
    .orderBy('distanceKm')
    .orderBy('id')
    .limit(rowCount)
    .execute();
}

/** The providers who would see `need` in Browse and have not been told about it yet. */
export function selectProvidersToNotify(
  database: Database,
  need: NeedRow,
): ReturnType<typeof selectCoveringProviders> {
  const point = { lat: need.roundedLat, lng: need.roundedLng };
  return selectCoveringProviders(database, need.category, point)
    .where('users.id', '<>', need.clientId)
    .where((eb) => eb.not(isBlockedBetween(need.clientId, eb.ref('users.id'))))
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
