import { z } from 'zod';
import { allCategories } from '../database/categories.js';

interface Range {
  min: number;
  max: number;
}

function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trimmed user text. Lengths count code points, as PostgreSQL and the app do. */
export function createTextSchema({ min, max }: Range): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'contains NUL or a lone surrogate')
    .refine((text) => countCodePoints(text) >= min, {
      message: `has fewer than ${min} code points`,
      params: { code: 'too_small' },
    })
    .refine((text) => countCodePoints(text) <= max, {
      message: `has more than ${max} code points`,
      params: { code: 'too_big' },
    })
    .meta({ minLength: min, maxLength: max });
}

export function createIntegerSchema({ min, max }: Range): z.ZodInt {
  return z.int().min(min).max(max);
}

// Lower-cased, because ids are also compared in TypeScript and PostgreSQL returns them so.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export function createPhotoIdsSchema({ min, max }: Range): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .min(min)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, 'contains a duplicate id');
}

export const localeSchema = z.enum(['el', 'en']).meta({ id: 'Locale' });
export const categorySchema = z.enum(allCategories).meta({ id: 'Category' });
export const verificationStatusSchema = z
  .enum(['none', 'pending', 'verified', 'rejected'])
  .meta({ id: 'VerificationStatus' });
export const partyRoleSchema = z.enum(['client', 'provider']).meta({ id: 'PartyRole' });
