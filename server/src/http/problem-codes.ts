/** Every error code of the API, with its HTTP status. The app translates the code. */
export const statusByProblemCode = {
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  invalid_id_token: 401,
  forbidden: 403,
  https_required: 403,
  profile_incomplete: 403,
  account_suspended: 403,
  deletion_pending: 403,
  not_found: 404,
  idempotency_key_reused: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  photo_too_large: 413,
  photo_invalid: 422,
  photo_not_found: 422,
  address_not_found: 404,
  outside_greece: 422,

  invalid_transition: 409,
  need_not_open: 409,
  need_has_quotes: 409,
  budget_not_raised: 422,
  quote_changed: 409,
  provider_profile_required: 403,
  provider_not_verified: 403,
  own_need: 403,
  quote_exists: 409,
  quote_not_active: 409,
  quote_above_budget: 422,
  date_in_past: 422,
  date_too_far: 422,
  visit_changed: 409,

  payments_unavailable: 503,
  review_not_allowed: 409,
  review_exists: 409,
  review_locked: 409,
  boost_unavailable: 503,
  already_boosted: 409,
  purchase_invalid: 422,

  chat_closed: 403,
  verification_exists: 409,
  name_locked: 409,
  dispute_not_allowed: 409,
  dispute_closed: 409,
  deletion_blocked_by_dispute: 409,
  case_already_decided: 409,
  agent_is_party: 403,
} as const;

export type ProblemCode = keyof typeof statusByProblemCode;

export const fieldErrorCodes = ['too_small', 'too_big', 'invalid_phone', 'invalid'] as const;
export type FieldErrorCode = (typeof fieldErrorCodes)[number];
