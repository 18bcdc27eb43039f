import { type Expression, type RawBuilder, sql } from 'kysely';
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

/** The box around the circle, up to `latestTime`, in the dimensions of `to_space_time`. */
export function selectSpaceTimeBox(
  { lat, lng }: SqlCoordinates,
  radiusKm: Expression<number>,
  latestTime: Expression<unknown>,
): Expression<unknown> {
  const latDelta = sql`${radiusKm}::float / ${sql.lit(KM_PER_DEGREE)}`;
  const lngDelta = sql`${latDelta} / cosd(${lat})`;
  const box = sql`cube_union(
    to_space_time(${lat} - ${latDelta}, ${lng} - ${lngDelta}, 'epoch'),
    to_space_time(${lat} + ${latDelta}, ${lng} + ${lngDelta}, ${latestTime})
  )`;
  return hideFromPlanner(box, 'cube');
}
