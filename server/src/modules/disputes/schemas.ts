import { z } from 'zod';
import {
  categorySchema,
  createPhotoIdsSchema,
  createTextSchema,
  partyRoleSchema,
} from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { actorRoleSchema } from '../needs/state-schemas.js';

export const disputeReasonSchema = z
  .enum(['not_done', 'quality', 'price', 'other'])
  .meta({ id: 'DisputeReason' });

export const disputeStatusSchema = z
  .enum(['open', 'in_review', 'resolved_client', 'resolved_provider', 'closed'])
  .meta({ id: 'DisputeStatus' });

export const disputeEventSchema = z
  .object({
    id: z.int(),
    kind: z.enum([
      'opened',
      'replied',
      'in_review',
      'resolved_client',
      'resolved_provider',
      'closed',
    ]),
    actorRole: actorRoleSchema,
    text: z.string().nullable(),
    photos: z.array(z.uuid()),
    createdAt: z.date(),
  })
  .meta({ id: 'DisputeEvent' });
export type DisputeEvent = z.infer<typeof disputeEventSchema>;

export const disputeSchema = z
  .object({
    id: z.uuid(),
    needId: z.uuid(),
    /** Null when the server escalated a need that delays an account deletion. */
    openedBy: z.uuid().nullable(),
    reason: disputeReasonSchema,
    description: z.string().nullable(),
    photos: z.array(z.uuid()),
    status: disputeStatusSchema,
    resolutionNote: z.string().nullable(),
    createdAt: z.date(),
    events: z.array(disputeEventSchema),
    viewerRole: partyRoleSchema,
    otherPartyName: z.string().nullable(),
    need: z.object({ title: z.string(), category: categorySchema, amountCents: z.int() }),
    allowedActions: z.array(z.enum(['reply', 'withdraw'])),
  })
  .meta({ id: 'Dispute' });
export type Dispute = z.infer<typeof disputeSchema>;

const disputeTextSchema = createTextSchema(limits.disputeTextLength);
const disputePhotosSchema = createPhotoIdsSchema(limits.disputePhotoCount).default([]);

export const disputeInputSchema = z.object({
  reason: disputeReasonSchema,
  description: disputeTextSchema,
  photos: disputePhotosSchema,
});
export type DisputeInput = z.infer<typeof disputeInputSchema>;

export const disputeReplySchema = z.object({
  text: disputeTextSchema,
  photos: disputePhotosSchema,
});
export type DisputeReply = z.infer<typeof disputeReplySchema>;
