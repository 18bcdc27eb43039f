import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError } from '../../http/problem.js';
import { lockNeedForParty, lockOwningNeed } from '../needs/locks.js';
import { notifyUsers } from '../notifications/notify.js';
import { addToRating, findReview, insertReview, updateReview, type ReviewRow } from './queries.js';
import { isReviewEditable } from './rules.js';
import type { ReviewInput } from './schemas.js';

async function changeRating(
  { database, publishEvent }: UnitOfWork,
  review: ReviewRow,
  change: { stars: number; count: number },
): Promise<void> {
  await addToRating(database, review, change);
  publishEvent({ type: 'need.changed', needId: review.needId });
  publishEvent({ type: 'user.changed', userId: review.targetId });
}

async function lockReview({ database }: UnitOfWork, reviewId: string): Promise<ReviewRow> {
  const { row } = await lockOwningNeed(
    database,
    () => findReview(database, reviewId),
    `review ${reviewId}`,
  );
  return row;
}

export async function createReview(
  unitOfWork: UnitOfWork,
  needId: string,
  authorId: string,
  input: ReviewInput,
): Promise<ReviewRow> {
  const { need, actor } = await lockNeedForParty(unitOfWork, needId, authorId);
  if (need.status !== 'paid' || need.awardedProviderId === null) {
    throw new ProblemError('review_not_allowed', `cannot review a need with status ${need.status}`);
  }

  const isClient = actor.role === 'client';
  const review = await insertReview(unitOfWork.database, {
    ...input,
    needId,
    authorId,
    targetId: isClient ? need.awardedProviderId : need.clientId,
    targetRole: isClient ? 'provider' : 'client',
    createdAt: unitOfWork.now,
  });
  if (!review) {
    throw new ProblemError('review_exists', `the ${actor.role} has already reviewed ${needId}`);
  }

  await changeRating(unitOfWork, review, { stars: review.stars, count: 1 });
  await notifyUsers(unitOfWork, [review.targetId], { kind: 'review_received', needId });
  return review;
}

export async function editReview(
  unitOfWork: UnitOfWork,
  reviewId: string,
  authorId: string,
  input: ReviewInput,
): Promise<ReviewRow> {
  const review = await lockReview(unitOfWork, reviewId);
  if (review.authorId !== authorId) {
    throw new ProblemError('not_found', `review ${reviewId} was not found`);
  }
  if (!isReviewEditable(review, unitOfWork.now)) {
    throw new ProblemError(
      'review_locked',
      `review ${reviewId} is hidden or past its edit deadline`,
    );
  }
  await changeRating(unitOfWork, review, { stars: input.stars - review.stars, count: 0 });
  return updateReview(unitOfWork.database, reviewId, input);
}

/** A hidden review leaves its target's profile and rating. Hiding it again changes nothing. */
export async function hideReview(
  unitOfWork: UnitOfWork,
  reviewId: string,
  hiddenReason: string,
): Promise<ReviewRow> {
  const review = await lockReview(unitOfWork, reviewId);
  if (review.hiddenReason !== null) return review;
  await changeRating(unitOfWork, review, { stars: -review.stars, count: -1 });
  return updateReview(unitOfWork.database, reviewId, { hiddenReason });
}
