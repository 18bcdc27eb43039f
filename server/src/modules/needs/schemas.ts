import { z } from 'zod';
import { createPageSchema, timeCursorSchema } from '../../http/pagination.js';
import { categorySchema, partyRoleSchema, verificationStatusSchema } from '../../http/schemas.js';
import { disputeStatusSchema } from '../disputes/schemas.js';
import { paymentSchema } from '../payments/schemas.js';
import { quoteSchema, standingSchema } from '../quotes/schemas.js';
import { reviewSchema } from '../reviews/schemas.js';
import { visitSchema } from '../visits/schemas.js';
import { actorRoleSchema, needStatusSchema } from './state-schemas.js';

const needActionSchema = z
  .enum([
    'accept',
    'cancel',
    'edit',
    'raise_budget',
    'repost',
    'quote',
    'edit_quote',
    'withdraw_quote',
    'boost',
    'mark_done',
    'mark_received',
    'pay',
    'review',
    'edit_review',
    'open_dispute',
    'propose_visit',
    'confirm_visit',
  ])
  .meta({ id: 'NeedAction' });
export type NeedAction = z.infer<typeof needActionSchema>;

const needEventSchema = z
  .object({
    kind: z.enum([
      'post',
      'accept',
      'cancel',
      'expire',
      'mark_done',
      'mark_received',
      'auto_complete',
      'pay',
      'open_dispute',
      'withdraw_dispute',
      'resolve_for_client',
      'resolve_for_provider',
    ]),
    status: needStatusSchema,
    actorRole: actorRoleSchema,
    createdAt: z.date(),
  })
  .meta({ id: 'NeedEvent' });
export type NeedEvent = z.infer<typeof needEventSchema>;

const needProviderSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable(),
    isVerified: z.boolean(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    completedCount: z.int(),
  })
  .meta({ id: 'NeedProvider' });
export type NeedProvider = z.infer<typeof needProviderSchema>;

const needClientSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable().describe('Null before the award, and after erasure'),
    phone: z.string().nullable().describe('Null before the award, and after erasure'),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    paidCount: z.int(),
    awardedPercent: z.int().nullable().describe('Share of closed needs that were awarded'),
  })
  .meta({ id: 'NeedClient' });
export type NeedClient = z.infer<typeof needClientSchema>;

const receivedQuoteSchema = z
  .object({
    id: z.uuid(),
    amountCents: z.int(),
    message: z.string(),
    startDate: z.iso.date(),
    boosted: z.boolean(),
    isCheapest: z.boolean(),
    savingsPercent: z.int(),
    provider: needProviderSchema,
  })
  .meta({ id: 'ReceivedQuote' });
export type ReceivedQuote = z.infer<typeof receivedQuoteSchema>;

const needSummarySchema = z.object({
  id: z.uuid(),
  title: z.string(),
  category: categorySchema,
  status: needStatusSchema,
  regionName: z.string(),
  budgetCents: z.int(),
  deadline: z.date(),
  createdAt: z.date(),
  awardedAmountCents: z.int().nullable(),
  savingsPercent: z.int().nullable(),
  autoCompleteAt: z.date().nullable(),
  suggestsHigherBudget: z.boolean(),
});

export type NeedSummary = z.infer<typeof needSummarySchema>;

export const needDetailSchema = needSummarySchema
  .extend({
    viewerRole: partyRoleSchema,
    viewerVerification: verificationStatusSchema.nullable().describe('Providers only'),
    description: z.string(),
    photos: z.array(z.uuid()).describe('Empty when the viewer may not see them'),
    photoCount: z.int(),
    lat: z.number().describe('Rounded, except for the client and the awarded provider'),
    lng: z.number().describe('Rounded, except for the client and the awarded provider'),
    addressText: z.string().nullable(),
    distanceKm: z.number().nullable().describe("From the provider's base to the rounded point"),
    hiddenReason: z.string().nullable().describe('Client only'),
    awardedQuoteId: z.uuid().nullable(),
    events: z.array(needEventSchema),
    client: needClientSchema,
    awardedProvider: needProviderSchema.extend({ phone: z.string().nullable() }).nullable(),
    quotes: z.array(receivedQuoteSchema).describe('Client only. Boosted first, then by price'),
    // nullable() on a named schema would make that schema nullable everywhere in openapi.json.
    ownQuote: quoteSchema.or(z.null()),
    standing: standingSchema.or(z.null()),
    payment: paymentSchema.or(z.null()),
    ownReview: reviewSchema.or(z.null()),
    receivedReview: reviewSchema.or(z.null()),
    dispute: z.object({ id: z.uuid(), status: disputeStatusSchema }).nullable(),
    visit: visitSchema.or(z.null()),
    allowedActions: z.array(needActionSchema),
  })
  .meta({ id: 'NeedDetail' });
export type NeedDetail = z.input<typeof needDetailSchema>;

const needGroupSchema = z
  .enum(['waiting', 'open', 'in_progress', 'finished'])
  .meta({ id: 'NeedGroup' });

export const myNeedCursorSchema = timeCursorSchema.extend({ group: needGroupSchema });

const myNeedSchema = needSummarySchema
  .extend({
    group: needGroupSchema,
    groupSize: z.int().describe('Needs in the group, on all pages'),
    quoteAmountsCents: z.array(z.int()).describe('Active quotes, cheapest first'),
    providerName: z.string().nullable(),
  })
  .meta({ id: 'MyNeed' });
export type MyNeed = z.infer<typeof myNeedSchema>;

export const myNeedPageSchema = createPageSchema(myNeedSchema);
