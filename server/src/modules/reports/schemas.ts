import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const reportTargetTypeSchema = z
  .enum(['need', 'profile', 'review', 'message'])
  .meta({ id: 'ReportTargetType' });

export const reportReasonSchema = z
  .enum(['spam', 'offensive', 'fraud', 'other'])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  description: createTextSchema(limits.reportTextLength).default(''),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
