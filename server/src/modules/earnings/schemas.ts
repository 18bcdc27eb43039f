import { z } from 'zod';
import { categorySchema } from '../../http/schemas.js';

export const earningsSchema = z
  .object({
    paidThisMonthCents: z.int(),
    /** The accepted amounts of the work that is done and not yet paid. */
    awaitingPaymentCents: z.int(),
    /** Accepted quotes among the accepted and lost ones. Null until one is decided. */
    winRatePercent: z.int().nullable(),
    /** Twelve months in Greek time, each named by its first day. The current one is last. */
    months: z.array(z.object({ month: z.iso.date(), amountCents: z.int(), needCount: z.int() })),
  })
  .meta({ id: 'Earnings' });
export type Earnings = z.infer<typeof earningsSchema>;

export const paidNeedSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    category: categorySchema,
    amountCents: z.int(),
    paidAt: z.date(),
  })
  .meta({ id: 'PaidNeed' });
export type PaidNeed = z.infer<typeof paidNeedSchema>;

export const savingsSchema = z
  .object({ savedCents: z.int(), paidNeedCount: z.int() })
  .meta({ id: 'Savings' });
export type Savings = z.infer<typeof savingsSchema>;
