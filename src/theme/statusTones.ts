import type { Tone } from './tones';

type StatusTones = Record<string, Tone>;

export const needStatusTones = {
  open: 'primary',
  awarded: 'primary',
  done_by_provider: 'warning',
  completed: 'warning',
  paid: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
  disputed: 'danger',
} satisfies StatusTones;

export const quoteStatusTones = {
  active: 'primary',
  accepted: 'success',
  lost: 'neutral',
  withdrawn: 'neutral',
} satisfies StatusTones;

export const verificationStatusTones = {
  none: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
} satisfies StatusTones;

export const disputeStatusTones = {
  open: 'danger',
  in_review: 'warning',
  resolved_client: 'success',
  resolved_provider: 'success',
  closed: 'neutral',
} satisfies StatusTones;

export const paymentStatusTones = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'neutral',
} satisfies StatusTones;
