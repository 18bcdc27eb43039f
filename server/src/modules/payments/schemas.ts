import { z } from 'zod';
import { categorySchema, partyRoleSchema } from '../../http/schemas.js';

export const paymentSchema = z
  .object({
    id: z.uuid(),
    needId: z.uuid(),
    amountCents: z.int(),
    currency: z.literal('EUR').default('EUR'),
    status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
    providerRef: z.string().nullable(),
    createdAt: z.date(),
    settledAt: z.date().nullable(),
  })
  .meta({ id: 'Payment' });

export const receiptSchema = z
  .object({
    payment: paymentSchema,
    viewerRole: partyRoleSchema,
    title: z.string(),
    category: categorySchema,
    budgetCents: z.int(),
    clientName: z.string().nullable(),
    providerName: z.string().nullable(),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.input<typeof receiptSchema>;
