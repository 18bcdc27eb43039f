import type { ReportTargetType } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { getNeedDetail } from '../needs/detail-service.js';
import { findVisibleProfile } from '../providers/public-profile-queries.js';
import { findReview } from '../reviews/queries.js';
import type { User } from '../users/schemas.js';
import { replaceReportPhotos, storeReport } from './queries.js';
import type { ReportInput } from './schemas.js';
import { findThreadMessage, getReportedContent } from './target-queries.js';

/** Returns undefined if the reporter cannot see the content. An anonymised review has no author. */
type AuthorFinder = (
  unitOfWork: UnitOfWork,
  reporter: User,
  targetId: string,
) => Promise<{ authorId: string | null } | undefined>;

const authorFinders: Record<ReportTargetType, AuthorFinder> = {
  async need(unitOfWork, reporter, needId) {
    const need = await getNeedDetail(unitOfWork, reporter, needId);
    return { authorId: need.client.id };
  },
  async profile({ database }, reporter, providerId) {
    const profile = await findVisibleProfile(database, providerId, reporter.id);
    return profile && { authorId: providerId };
  },
  async review({ database }, reporter, reviewId) {
    const review = await findReview(database, reviewId);
    if (!review || review.hiddenReason !== null) return undefined;
    if (review.targetId === reporter.id) return review;
    if (review.targetRole === 'client') return undefined;
    return (await findVisibleProfile(database, review.targetId, reporter.id)) && review;
  },
  async message({ database }, reporter, messageId) {
    const message = await findThreadMessage(database, reporter.id, messageId);
    return message && { authorId: message.senderId };
  },
};

export async function submitReport(
  unitOfWork: UnitOfWork,
  reporter: User,
  input: ReportInput,
): Promise<{ id: string }> {
  const description = `${input.targetType} ${input.targetId}`;
  const target = await authorFinders[input.targetType](unitOfWork, reporter, input.targetId);
  const { authorId } = requireFound(target, description);
  if (authorId === reporter.id) {
    throw new ProblemError('forbidden', `${description} belongs to the reporter`);
  }
  const { database, now } = unitOfWork;
  const { photoIds = [], ...content } = await getReportedContent(
    database,
    input.targetType,
    input.targetId,
  );
  const report = await storeReport(database, {
    ...input,
    ...content,
    authorId,
    reporterId: reporter.id,
    createdAt: now,
  });
  await replaceReportPhotos(database, report.id, photoIds);
  return report;
}
