import { z } from 'zod';

// A store's signed receipt runs to several kilobytes.
const MAX_PROOF_LENGTH = 20_000;

export const purchaseProofSchema = z.object({
  proof: z
    .string()
    .min(1)
    .max(MAX_PROOF_LENGTH)
    .regex(/^[^\0]*$/, 'contains NUL'),
});

export const purchaseSchema = z
  .object({
    id: z.uuid(),
    quoteId: z.uuid(),
    product: z.literal('boost').default('boost'),
    amountCents: z.int(),
    status: z.enum(['pending', 'succeeded', 'failed']),
    /** Null on a successful purchase that is kept for the provider's next boost. */
    appliedAt: z.date().nullable(),
  })
  .meta({ id: 'Purchase' });

export const boostOfferSchema = z
  .object({ priceCents: z.int(), creditCount: z.int() })
  .meta({ id: 'BoostOffer' });
export type BoostOffer = z.infer<typeof boostOfferSchema>;
