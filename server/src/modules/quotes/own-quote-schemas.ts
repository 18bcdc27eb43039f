import { z } from 'zod';
import { createPageSchema, timeCursorSchema } from '../../http/pagination.js';
import { categorySchema } from '../../http/schemas.js';
import { needStatusSchema } from '../needs/state-schemas.js';
import { quoteSchema, standingSchema } from './schemas.js';

/** In the order of the list. */
export const quoteGroups = ['action_required', 'in_progress', 'active', 'closed'] as const;

export const ownQuoteCursorSchema = timeCursorSchema.extend({
  groupIndex: z.int().min(0).max(quoteGroups.length),
});

const ownQuoteSchema = quoteSchema
  .extend({
    group: z.enum(quoteGroups),
    standing: standingSchema.nullable().meta({ description: 'Null for a withdrawn quote.' }),
    need: z.object({
      id: z.uuid(),
      title: z.string(),
      category: categorySchema,
      status: needStatusSchema,
      regionName: z.string(),
      budgetCents: z.int(),
      deadline: z.date(),
    }),
  })
  .meta({ id: 'OwnQuote' });
export type OwnQuote = z.infer<typeof ownQuoteSchema>;

export const ownQuotePageSchema = createPageSchema(ownQuoteSchema);
