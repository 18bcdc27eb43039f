import { z } from 'zod';

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const visitSchema = z
  .object({
    scheduledAt: z.date(),
    proposedBy: z.uuid(),
    confirmedAt: z.date().nullable(),
  })
  .meta({ id: 'Visit' });
export type Visit = z.infer<typeof visitSchema>;

export const visitProposalSchema = z.object({ scheduledAt: timestampSchema });
export const visitConfirmationSchema = z.object({ expectedScheduledAt: timestampSchema });
