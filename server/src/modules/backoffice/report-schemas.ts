import { z } from 'zod';
import { reportReasonSchema, reportTargetTypeSchema } from '../reports/schemas.js';
import {
  casePersonSchema,
  caseSchema,
  decisionReasonSchema,
  reportActionSchema,
} from './schemas.js';

const statusSchema = z.enum([
  'open',
  'dismissed',
  'content_hidden',
  'author_suspended',
  'suspension_lifted',
]);

export const reportFilterSchema = z.object({
  status: statusSchema.default('open'),
  targetType: reportTargetTypeSchema.optional(),
  reason: reportReasonSchema.optional(),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

const reportShape = {
  status: statusSchema,
  targetType: reportTargetTypeSchema,
  reason: reportReasonSchema,
};

export const reportSummarySchema = z
  .object({
    id: z.uuid(),
    ...reportShape,
    authorName: z.string().nullable(),
    /** The start of the content's title and text, as they were reported. */
    excerpt: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'ReportSummary' });

export const reportCaseSchema = caseSchema
  .extend({
    allowedActions: z.array(reportActionSchema),
    ...reportShape,
    description: z.string(),
    decisionReason: z.string().nullable(),
    liftReason: z.string().nullable(),
    /** Null for an agent who is the author. */
    reporter: z.union([casePersonSchema, z.null()]),
    /** Null for an anonymised review. */
    author: z.union([casePersonSchema, z.null()]),
    /** As it was when it was reported. */
    content: z.object({
      title: z.string().nullable(),
      text: z.string(),
      stars: z.int().nullable(),
      photos: z.array(z.uuid()),
    }),
    /** The open reports of the same content, which hiding it also decides. */
    openReportCount: z.int(),
  })
  .meta({ id: 'ReportCase' });
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const reportDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss_report') }),
  z.object({
    action: z.enum(['hide_content', 'suspend_author', 'lift_suspension']),
    reason: decisionReasonSchema,
  }),
]);
export type ReportDecision = z.infer<typeof reportDecisionSchema>;
