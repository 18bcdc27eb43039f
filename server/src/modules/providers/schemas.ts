import { z } from 'zod';
import {
  categorySchema,
  createIntegerSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  verificationStatusSchema,
} from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const providerProfileInputSchema = z.object({
  categories: z
    .array(categorySchema)
    .min(1)
    .refine((values) => new Set(values).size === values.length, 'contains a duplicate category'),
  bio: createTextSchema(limits.bioLength),
  baseLat: latitudeSchema,
  baseLng: longitudeSchema,
  radiusKm: createIntegerSchema(limits.radiusKm),
});
export type ProviderProfileInput = z.infer<typeof providerProfileInputSchema>;

export const ownProviderProfileSchema = z
  .object({
    userId: z.uuid(),
    categories: z.array(categorySchema),
    bio: z.string(),
    baseLat: z.number(),
    baseLng: z.number(),
    regionName: z.string(),
    radiusKm: z.int(),
    verification: verificationStatusSchema,
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    completedCount: z.int(),
  })
  .meta({ id: 'OwnProviderProfile' });
export type OwnProviderProfile = z.infer<typeof ownProviderProfileSchema>;

export const publicProviderSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable(),
    ...ownProviderProfileSchema.pick({
      bio: true,
      categories: true,
      regionName: true,
      radiusKm: true,
      verification: true,
      ratingAvg: true,
      ratingCount: true,
      completedCount: true,
    }).shape,
    /** From five stars down to one. */
    ratingHistogram: z.array(z.object({ stars: z.int(), count: z.int() })),
  })
  .meta({ id: 'PublicProvider' });
export type PublicProvider = z.infer<typeof publicProviderSchema>;
