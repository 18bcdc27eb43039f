import { z } from 'zod';
import { categorySchema, latitudeSchema, longitudeSchema } from '../../http/schemas.js';

export const priceGuideQuerySchema = z.object({
  category: categorySchema,
  lat: z.coerce.number().pipe(latitudeSchema),
  lng: z.coerce.number().pipe(longitudeSchema),
});
export type PriceGuideQuery = z.infer<typeof priceGuideQuerySchema>;

export const priceGuideSchema = z
  .object({
    range: z
      .object({ lowCents: z.int(), highCents: z.int(), paidCount: z.int() })
      .nullable()
      .describe('The middle half of recent accepted prices nearby. Null below ten paid needs'),
    providerCount: z.int().describe('Verified providers whose service area contains the point'),
    hasMoreProviders: z.boolean().describe('True when counting stopped at providerCount'),
  })
  .meta({ id: 'PriceGuide' });
export type PriceGuide = z.infer<typeof priceGuideSchema>;
