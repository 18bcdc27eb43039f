import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { hideFromPlanner } from '../../database/prepared-query.js';

export interface Coordinates {
  lat: number;
  lng: number;
}

type SqlCoordinates = Record<keyof Coordinates, number | Expression<number>>;
type CoordinateColumns = [latColumn: string, lngColumn: string];

// Slightly below the true 111.195, so that the bounding box contains the circle.
const KM_PER_DEGREE = 111;

export function selectPlanarPoint(point: SqlCoordinates | CoordinateColumns): RawBuilder<unknown> {
  return Array.isArray(point)
    ? sql`to_planar_point(${sql.ref(point[0])}, ${sql.ref(point[1])})`
    : sql`to_planar_point(${point.lat}, ${point.lng})`;
}

export function selectDistanceKm(
  columns: CoordinateColumns,
  origin: SqlCoordinates,
): RawBuilder<number> {
  return sql`(${selectPlanarPoint(columns)} <-> ${hideFromPlanner(selectPlanarPoint(origin), 'point')})`;
}

function isWithinDelta(column: string, center: unknown, delta: unknown): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)}
    between ${hideFromPlanner(sql`${center} - ${delta}`, 'float')}
    and ${hideFromPlanner(sql`${center} + ${delta}`, 'float')}`;
}

/** Checks a bounding box first, which a B-tree index on `columns` can do without the table. */
export function isWithinRadius(
  columns: CoordinateColumns,
  origin: SqlCoordinates,
  radiusKm: Expression<number>,
): RawBuilder<SqlBool> {
  const latDelta = sql`${radiusKm}::float / ${sql.lit(KM_PER_DEGREE)}`;
  return sql`(${isWithinDelta(columns[0], origin.lat, latDelta)}
    and ${isWithinDelta(columns[1], origin.lng, sql`${latDelta} / cosd(${origin.lat})`)}
    and ${selectDistanceKm(columns, origin)} <= ${radiusKm})`;
}
