import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const addressQuerySchema = z.object({ query: createTextSchema(limits.addressLength) });

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const namedLocationSchema = z
  .object({
    ...pointSchema.shape,
    regionName: z.string().meta({ description: "The town's name, in the user's language" }),
    areaName: z.string().meta({ description: "The town's wider region" }),
  })
  .meta({ id: 'NamedLocation' });

export const resolvedLocationSchema = z
  .object({ ...namedLocationSchema.shape, alternatives: z.array(namedLocationSchema) })
  .meta({ id: 'ResolvedLocation' });

export type NamedLocation = z.infer<typeof namedLocationSchema>;
export type ResolvedLocation = z.infer<typeof resolvedLocationSchema>;
