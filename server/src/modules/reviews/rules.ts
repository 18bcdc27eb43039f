import { addDays } from 'date-fns';

const EDITABLE_DAYS = 14;

export function getEditDeadline(review: { createdAt: Date }): Date {
  return addDays(review.createdAt, EDITABLE_DAYS);
}

export function isReviewEditable(
  review: { createdAt: Date; hiddenReason?: string | null },
  now: Date,
): boolean {
  return !review.hiddenReason && now < getEditDeadline(review);
}

/** "Μαρία Σταυράκη" becomes "Μαρία Σ.", because strangers read a provider's reviews. */
export function abbreviateName(displayName: string): string {
  const [firstName = '', ...otherNames] = displayName.split(/\s+/);
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial}.` : firstName;
}
