import { z } from 'zod';
import { createIntegerSchema, createTextSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const quoteStatusSchema = z
  .enum(['active', 'withdrawn', 'accepted', 'lost'])
  .meta({ id: 'QuoteStatus' });

const quoteFieldsSchema = z.object({
  amountCents: createIntegerSchema(limits.quoteAmountCents),
  message: createTextSchema(limits.quoteMessageLength),
  startDate: z.iso.date(),
});

export const quoteInputSchema = quoteFieldsSchema.extend({
  message: quoteFieldsSchema.shape.message.default(''),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

// Without the default, which would clear the message of an edit that omits it.
export const quoteUpdateSchema = quoteFieldsSchema.partial();

export const quoteSchema = z
  .object({
    id: z.uuid(),
    needId: z.uuid(),
    providerId: z.uuid(),
    amountCents: z.int(),
    message: z.string(),
    startDate: z.iso.date(),
    status: quoteStatusSchema,
    boosted: z.boolean(),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;

export const standingSchema = z
  .object({
    quoteCount: z.int(),
    lowestAmountCents: z.int().nullable(),
    rank: z.int().nullable().meta({ description: 'By price. Equal amounts share a rank.' }),
    differenceFromAcceptedCents: z
      .int()
      .nullable()
      .meta({ description: 'The amount of the own lost quote minus the accepted amount.' }),
  })
  .meta({ id: 'Standing', description: 'What a provider may know about the quotes on a need.' });

export const recentMessagesSchema = z.object({ messages: z.array(z.string()) });
