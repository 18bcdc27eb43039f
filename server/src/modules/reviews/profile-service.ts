import type { Database } from '../../database/database.js';
import type { Locale } from '../../database/generated/schema.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../http/pagination.js';
import { requireFound } from '../../http/problem.js';
import { categorySchema } from '../../http/schemas.js';
import { findNearestTown } from '../geo/towns.js';
import {
  countReviewsByStars,
  findVisibleProfile,
  listProviderReviewRows,
  type VisibleProfileRow,
} from './profile-queries.js';
import { abbreviateName } from './rules.js';
import type { ProviderReview, PublicProvider } from './schemas.js';

const HISTOGRAM_STARS = [5, 4, 3, 2, 1];

async function requireVisibleProfile(
  database: Database,
  providerId: string,
  viewerId: string,
): Promise<VisibleProfileRow> {
  const profile = await findVisibleProfile(database, providerId, viewerId);
  return requireFound(profile, `provider ${providerId}`);
}

export async function getPublicProvider(
  database: Database,
  providerId: string,
  viewer: { id: string; locale: Locale },
): Promise<PublicProvider> {
  const profile = await requireVisibleProfile(database, providerId, viewer.id);
  const counts = await countReviewsByStars(database, providerId);
  const baseTown = findNearestTown({ lat: profile.baseLat, lng: profile.baseLng });
  return {
    ...profile,
    id: providerId,
    categories: categorySchema.array().parse(profile.categories),
    regionName: baseTown.name[viewer.locale],
    ratingAvg: profile.ratingCount > 0 ? profile.ratingSum / profile.ratingCount : null,
    ratingHistogram: HISTOGRAM_STARS.map(
      (stars) => counts.find((row) => row.stars === stars) ?? { stars, count: 0 },
    ),
  };
}

export async function listProviderReviews(
  database: Database,
  providerId: string,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProviderReview>> {
  await requireVisibleProfile(database, providerId, viewerId);
  const position = decodeCursor(timeCursorSchema, cursor);
  const rows = await listProviderReviewRows(database, providerId, position, limit + 1);
  const reviews = rows.map((row) => ({
    ...row,
    authorName: row.authorName && abbreviateName(row.authorName),
    isOwn: row.authorId === viewerId,
  }));
  return createPage(reviews, limit, ({ createdAt, id }) => ({ time: createdAt, id }));
}
