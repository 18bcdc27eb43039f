import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Category, DB } from '../../database/generated/schema.js';
import { type Coordinates, selectPlanarPoint } from '../browse/distance-queries.js';

/** The providers who can quote on a need of `category` and whose service area contains `point`. */
export function selectCoveringProviders(
  database: Database,
  category: Category,
  point: Coordinates,
): SelectQueryBuilder<DB, 'providerProfiles' | 'users', { userId: string }> {
  const base = selectPlanarPoint(['baseLat', 'baseLng']);
  const target = selectPlanarPoint(point);
  return database
    .selectFrom('providerProfiles')
    .innerJoin('users', 'users.id', 'providerProfiles.userId')
    .select('providerProfiles.userId')
    .where('verification', '=', sql.lit('verified'))
    .where(
      sql<SqlBool>`to_bounding_box(base_lat, base_lng, radius_km) @> box(point(${point.lng}, ${point.lat}))`,
    )
    .where(sql<SqlBool>`${base} <-> ${target} <= radius_km`)
    .where(sql<SqlBool>`${category} = any(categories)`)
    .where('users.suspensionReason', 'is', null)
    .where('users.deletionRequestedAt', 'is', null);
}
