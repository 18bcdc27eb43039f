import { z } from 'zod';
import { categorySchema, createIntegerSchema, createTextSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const reviewInputSchema = z.object({
  stars: createIntegerSchema(limits.stars),
  text: createTextSchema(limits.reviewTextLength).default(''),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewSchema = z
  .object({ id: z.uuid(), stars: z.int(), text: z.string(), createdAt: z.date() })
  .meta({ id: 'Review' });

export const providerReviewSchema = z
  .object({
    ...reviewSchema.shape,
    /** Null once the author has requested deletion. */
    authorName: z.string().nullable(),
    isOwn: z.boolean(),
    /** The category of the paid need that the review is about. */
    category: categorySchema,
  })
  .meta({ id: 'ProviderReview' });
export type ProviderReview = z.infer<typeof providerReviewSchema>;
