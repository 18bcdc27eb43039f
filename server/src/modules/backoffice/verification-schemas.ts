import { z } from 'zod';
import { categorySchema, createTextSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';
import {
  caseContactSchema,
  caseSchema,
  decisionReasonSchema,
  verificationActionSchema,
} from './schemas.js';

const statusSchema = z.enum(['pending', 'approved', 'rejected', 'revoked']);

export const verificationFilterSchema = z.object({
  status: statusSchema.default('pending'),
  /** Part of the provider's name or phone number. */
  search: createTextSchema(limits.searchLength).optional(),
});
export type VerificationFilter = z.infer<typeof verificationFilterSchema>;

export const verificationSummarySchema = z
  .object({
    id: z.uuid(),
    status: statusSchema,
    providerName: z.string().nullable(),
    categories: z.array(categorySchema),
    documentCount: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'VerificationSummary' });

const submissionSchema = z.object({
  id: z.uuid(),
  status: statusSchema,
  reason: z.string().nullable(),
  createdAt: z.date(),
});

export const verificationCaseSchema = caseSchema
  .extend({
    allowedActions: z.array(verificationActionSchema),
    status: statusSchema,
    reason: z.string().nullable(),
    provider: caseContactSchema,
    categories: z.array(categorySchema),
    bio: z.string(),
    documents: z.array(z.object({ kind: z.enum(['id', 'certificate']), photoId: z.uuid() })),
    otherSubmissions: z.array(submissionSchema),
  })
  .meta({ id: 'VerificationCase' });
export type VerificationCase = z.infer<typeof verificationCaseSchema>;

export const verificationDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('approve_verification') }),
  z.object({
    action: z.enum(['reject_verification', 'revoke_verification']),
    reason: decisionReasonSchema,
  }),
]);
export type VerificationDecision = z.infer<typeof verificationDecisionSchema>;
