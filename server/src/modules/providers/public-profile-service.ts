import type { Database } from '../../database/database.js';
import type { Locale } from '../../database/generated/schema.js';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { requireFound } from '../../http/problem.js';
import { abbreviateName } from '../reviews/rules.js';
import type { ProviderReview } from '../reviews/schemas.js';
import {
  countReviewsByStars,
  findVisibleProfile,
  listProviderReviewRows,
  type VisibleProfileRow,
} from './public-profile-queries.js';
import type { PublicProvider } from './schemas.js';
import { presentProviderProfile } from './service.js';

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
  return {
    ...presentProviderProfile(profile, viewer.locale),
    id: providerId,
    displayName: profile.displayName,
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
