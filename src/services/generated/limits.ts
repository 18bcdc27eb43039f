// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  displayNameLength: { min: 2, max: 60 },
  titleLength: { min: 5, max: 80 },
  descriptionLength: { min: 20, max: 2000 },
  addressLength: { min: 2, max: 200 },
  needPhotoCount: { min: 0, max: 6 },
  budgetCents: { min: 1000, max: 10000000 },
  deadlineDays: { min: 1, max: 14 },
  quoteAmountCents: { min: 100, max: 10000000 },
  quoteMessageLength: { min: 0, max: 1000 },
  searchLength: { min: 0, max: 80 },
  bioLength: { min: 0, max: 1000 },
  radiusKm: { min: 5, max: 300 },
  stars: { min: 1, max: 5 },
  reviewTextLength: { min: 0, max: 1000 },
  messageLength: { min: 1, max: 2000 },
  certificateCount: { min: 0, max: 5 },
  disputeTextLength: { min: 10, max: 2000 },
  disputePhotoCount: { min: 0, max: 6 },
  reportTextLength: { min: 0, max: 1000 },
  decisionTextLength: { min: 5, max: 2000 },
} as const;
