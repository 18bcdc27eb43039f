import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, localeSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';

export const agentSchema = z
  .object({ id: z.uuid(), displayName: z.string().nullable() })
  .meta({ id: 'Agent' });
export type Agent = z.infer<typeof agentSchema>;

export const waitingCountsSchema = z
  .object({ verification: z.int(), dispute: z.int(), report: z.int() })
  .meta({ id: 'WaitingCounts' });

export const verificationActionSchema = z.enum([
  'approve_verification',
  'reject_verification',
  'revoke_verification',
]);
export const disputeActionSchema = z.enum([
  'review_dispute',
  'resolve_for_client',
  'resolve_for_provider',
]);
export const reportActionSchema = z.enum([
  'dismiss_report',
  'hide_content',
  'suspend_author',
  'lift_suspension',
]);

export const decisionReasonSchema = createTextSchema(limits.decisionTextLength);

export const auditEntrySchema = z
  .object({
    id: z.int(),
    action: z.enum([
      ...verificationActionSchema.options,
      ...disputeActionSchema.options,
      ...reportActionSchema.options,
      'view_document',
      'grant_role',
      'revoke_role',
    ]),
    agentId: z.uuid().nullable(),
    agentName: z.string().nullable(),
    targetType: z.enum(['verification', 'dispute', 'report', 'user']),
    targetId: z.uuid(),
    /** Read from the target, so that it is null after an erasure. */
    targetName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  type: z.enum(['all', 'decisions', 'views']).default('all'),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const casePersonSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable(),
    locale: localeSchema,
    isSuspended: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'CasePerson' });

export const caseContactSchema = z
  .object({ ...casePersonSchema.shape, phone: z.string().nullable() })
  .meta({ id: 'CaseContact' });

/** The fields that every kind of case has. */
export const caseSchema = z.object({
  id: z.uuid(),
  createdAt: z.date(),
  isOwnCase: z.boolean(),
  decisions: z.array(auditEntrySchema),
  /** The following case of the filtered queue. The last case is followed by the first. */
  nextCaseId: z.uuid().nullable(),
});
export type Case = z.infer<typeof caseSchema>;
