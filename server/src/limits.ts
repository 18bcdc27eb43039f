/** Field limits. The app's copy is generated from `x-limits` in openapi.json. */
export const limits = {
  displayNameLength: { min: 2, max: 60 },
  titleLength: { min: 5, max: 80 },
  descriptionLength: { min: 20, max: 2000 },
  addressLength: { min: 2, max: 200 },
  needPhotoCount: { min: 0, max: 6 },
  budgetCents: { min: 1000, max: 10_000_000 },
  deadlineDays: { min: 1, max: 14 },
  quoteAmountCents: { min: 100, max: 10_000_000 },
  quoteMessageLength: { min: 0, max: 1000 },
  startDateDays: { min: 0, max: 365 },
  searchLength: { min: 0, max: 80 },
  bioLength: { min: 0, max: 1000 },
  radiusKm: { min: 5, max: 300 },
  stars: { min: 1, max: 5 },
  reviewTextLength: { min: 0, max: 1000 },
  messageLength: { min: 1, max: 2000 },
  certificateCount: { min: 0, max: 5 },
  disputeTextLength: { min: 1, max: 2000 },
  disputePhotoCount: { min: 0, max: 6 },
  reportTextLength: { min: 0, max: 1000 },
  decisionTextLength: { min: 5, max: 2000 },
} as const;

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
