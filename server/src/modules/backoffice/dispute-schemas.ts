import { z } from 'zod';
import { categorySchema, partyRoleSchema } from '../../http/schemas.js';
import {
  disputeEventSchema,
  disputeReasonSchema,
  disputeStatusSchema,
} from '../disputes/schemas.js';
import { needStatusSchema } from '../needs/state-schemas.js';
import { paymentSchema } from '../payments/schemas.js';
import {
  caseContactSchema,
  caseSchema,
  decisionReasonSchema,
  disputeActionSchema,
} from './schemas.js';

export const disputeFilterSchema = z.object({
  status: z.enum(['unresolved', ...disputeStatusSchema.options]).default('unresolved'),
  reason: disputeReasonSchema.optional(),
});
export type DisputeFilter = z.infer<typeof disputeFilterSchema>;

export const disputeSummarySchema = z
  .object({
    id: z.uuid(),
    status: disputeStatusSchema,
    reason: disputeReasonSchema,
    title: z.string(),
    category: categorySchema,
    amountCents: z.int(),
    clientName: z.string().nullable(),
    providerName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'DisputeSummary' });

export const disputeCaseSchema = caseSchema
  .extend({
    allowedActions: z.array(disputeActionSchema),
    status: disputeStatusSchema,
    reason: disputeReasonSchema,
    events: z.array(disputeEventSchema),
    client: caseContactSchema,
    provider: caseContactSchema,
    need: z.object({
      title: z.string(),
      description: z.string(),
      category: categorySchema,
      addressText: z.string().nullable(),
      budgetCents: z.int(),
      status: needStatusSchema,
      statusBeforeDispute: needStatusSchema.or(z.null()),
      photos: z.array(z.uuid()),
    }),
    quote: z.object({ amountCents: z.int(), message: z.string(), startDate: z.iso.date() }),
    payment: z.union([paymentSchema, z.null()]),
  })
  .meta({ id: 'DisputeCase' });
export type DisputeCase = z.input<typeof disputeCaseSchema>;

export const caseMessageSchema = z
  .object({
    id: z.uuid(),
    senderRole: partyRoleSchema,
    body: z.string(),
    isHidden: z.boolean(),
    sentAt: z.date(),
  })
  .meta({ id: 'CaseMessage' });
export type CaseMessage = z.infer<typeof caseMessageSchema>;

export const disputeDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('review_dispute') }),
  z.object({
    action: z.enum(['resolve_for_client', 'resolve_for_provider']),
    reason: decisionReasonSchema,
  }),
]);
export type DisputeDecision = z.infer<typeof disputeDecisionSchema>;
