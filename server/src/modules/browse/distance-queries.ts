import { type RawBuilder, sql, type SqlBool } from 'kysely';

export interface Coordinates {
  lat: number;
  lng: number;
}

type CoordinateColumns = [latColumn: string, lngColumn: string];

// Slightly below the true 111.195, so that the bounding box always contains the circle.
const KM_PER_DEGREE = 111;

export function selectEarthPoint(point: Coordinates | CoordinateColumns): RawBuilder<unknown> {
  return Array.isArray(point)
    ? sql`to_earth_point(${sql.ref(point[0])}, ${sql.ref(point[1])})`
    : sql`to_earth_point(${point.lat}, ${point.lng})`;
}

export function selectDistanceKm(
  columns: CoordinateColumns,
  origin: Coordinates,
): RawBuilder<number> {
  return sql`(${selectEarthPoint(columns)} <-> ${selectEarthPoint(origin)})`;
}

/** A superset of the circle around `origin` that a B-tree index on `columns` can check. */
function isInsideBoundingBox(
  [latColumn, lngColumn]: CoordinateColumns,
  { lat, lng }: Coordinates,
  radiusKm: number,
): RawBuilder<SqlBool> {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const lngDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return sql`(${sql.ref(latColumn)} between ${lat - latDelta} and ${lat + latDelta}
    and ${sql.ref(lngColumn)} between ${lng - lngDelta} and ${lng + lngDelta})`;
}

export function isWithinRadius(
  columns: CoordinateColumns,
  origin: Coordinates,
  radiusKm: number,
): RawBuilder<SqlBool> {
  return sql`(${isInsideBoundingBox(columns, origin, radiusKm)}
    and ${selectDistanceKm(columns, origin)} <= ${radiusKm})`;
}
