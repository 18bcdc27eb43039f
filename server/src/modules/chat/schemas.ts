import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { categorySchema, idSchema, partyRoleSchema } from '../../http/schemas.js';
import { needStatusSchema } from '../needs/state-schemas.js';
import { quoteStatusSchema } from '../quotes/schemas.js';

export const sequenceSchema = z.int32().min(1);
export const threadParamsSchema = z.object({ id: idSchema, providerId: idSchema });

export const messageSchema = z
  .object({
    id: z.uuid(),
    needId: z.uuid(),
    providerId: z.uuid(),
    sequence: sequenceSchema.meta({ description: 'Numbers a thread from 1, without gaps' }),
    senderId: z.uuid(),
    clientMsgId: z.string(),
    body: z.string().meta({ description: 'Empty when hidden, or when its sender was erased' }),
    isHidden: z.boolean(),
    sentAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema);

const threadSummarySchema = z
  .object({
    needId: z.uuid(),
    providerId: z.uuid(),
    viewerRole: partyRoleSchema,
    needTitle: z.string(),
    needCategory: categorySchema,
    needStatus: needStatusSchema,
    otherParty: z.object({
      id: z.uuid(),
      displayName: z
        .string()
        .nullable()
        .meta({ description: "A client's name is shown only to the awarded provider" }),
      isDeleted: z.boolean(),
    }),
    quote: z
      .object({ amountCents: z.int(), startDate: z.iso.date(), status: quoteStatusSchema })
      .nullable(),
    lastMessage: messageSchema.pick({ senderId: true, body: true, isHidden: true }).nullable(),
    lastActivityAt: z.date(),
    unreadCount: z.int(),
  })
  .meta({ id: 'ThreadSummary' });
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const threadPageSchema = createPageSchema(threadSummarySchema).extend({
  unreadCount: z.int().meta({ description: 'Of all threads' }),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const threadSchema = z
  .object({
    ...threadSummarySchema.shape,
    isLowestQuote: z.boolean(),
    visit: z.object({ scheduledAt: z.date(), isConfirmed: z.boolean() }).nullable(),
    sendRefusal: z.enum(['chat_closed', 'account_suspended', 'deletion_pending']).nullable(),
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof threadSchema>;
