import { z } from 'zod';
import {
  categorySchema,
  createIntegerSchema,
  createPhotoIdsSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const needInputSchema = z
  .object({
    title: createTextSchema(limits.titleLength),
    category: categorySchema,
    description: createTextSchema(limits.descriptionLength),
    photos: createPhotoIdsSchema(limits.needPhotoCount).default([]),
    lat: latitudeSchema,
    lng: longitudeSchema,
    addressText: createTextSchema(limits.addressLength)
      .optional()
      .describe('The nearest town, when absent'),
    budgetCents: createIntegerSchema(limits.budgetCents),
    deadlineDays: createIntegerSchema(limits.deadlineDays),
  })
  .meta({ id: 'NeedInput' });
export type NeedInput = z.infer<typeof needInputSchema>;

export const budgetInputSchema = z.object({ budgetCents: needInputSchema.shape.budgetCents });

export const acceptanceSchema = z.object({
  quoteId: idSchema,
  expectedAmountCents: createIntegerSchema(limits.quoteAmountCents),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;
