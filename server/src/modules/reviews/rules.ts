import { addDays } from 'date-fns';

const EDITABLE_DAYS = 14;

export function isReviewEditable(
  review: { createdAt: Date; hiddenReason?: string | null },
  now: Date,
): boolean {
  return !review.hiddenReason && now < addDays(review.createdAt, EDITABLE_DAYS);
}

/** "Μαρία Σταυράκη" becomes "Μαρία Σ.", because strangers read a provider's reviews. */
export function abbreviateName(displayName: string): string {
  const [firstName = '', ...otherNames] = displayName.split(/\s+/);
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial}.` : firstName;
}

export function getRatingAverage(rating: {
  ratingSum: number;
  ratingCount: number;
}): number | null {
  return rating.ratingCount === 0 ? null : rating.ratingSum / rating.ratingCount;
}
