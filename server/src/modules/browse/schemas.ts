import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  categorySchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { standingSchema } from '../quotes/schemas.js';

export const browseQuerySchema = pageQuerySchema.extend({
  lat: z.preprocess(Number, latitudeSchema).optional(),
  lng: z.preprocess(Number, longitudeSchema).optional(),
  category: categorySchema.optional(),
  sort: z.enum(['newest', 'nearest']).default('newest'),
  search: createTextSchema(limits.searchLength).optional(),
});
export type BrowseQuery = z.output<typeof browseQuerySchema>;

export const distanceCursorSchema = z.object({ distanceKm: z.number(), id: z.uuid() });

const browseNeedSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    category: categorySchema,
    regionName: z.string(),
    lat: z.number().meta({ description: 'Rounded to a grid of about 1 km, as is lng.' }),
    lng: z.number(),
    distanceKm: z.number(),
    budgetCents: z.int(),
    deadline: z.iso.datetime(),
    createdAt: z.iso.datetime(),
    standing: standingSchema,
  })
  .meta({ id: 'BrowseNeed' });

const browseAreaSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    radiusKm: z.int(),
    regionName: z.string(),
    source: z.enum(['device', 'base']).meta({
      description: 'The saved base is used unless the query has a lat and lng inside Greece.',
    }),
    isDeviceOutsideGreece: z.boolean(),
  })
  .meta({ id: 'BrowseArea' });
export type BrowseArea = z.infer<typeof browseAreaSchema>;

export const browsePageSchema = createPageSchema(browseNeedSchema).extend({
  area: browseAreaSchema,
});
export type BrowsePage = z.infer<typeof browsePageSchema>;
