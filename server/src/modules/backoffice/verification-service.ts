import type { Database } from '../../database/database.js';
import type { VerificationCaseStatus } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { requireFound } from '../../http/problem.js';
import {
  approveVerification,
  rejectVerification,
  revokeVerification,
} from '../verification/decisions.js';
import { listVerificationDocs } from '../verification/queries.js';
import { recordAuditEntry } from './audit-service.js';
import { getPerson } from './case-queries.js';
import { getCaseFields, type Queue } from './case-service.js';
import * as queries from './verification-queries.js';
import type {
  VerificationCase,
  VerificationDecision,
  VerificationFilter,
} from './verification-schemas.js';

const actionsByStatus: Record<VerificationCaseStatus, VerificationCase['allowedActions']> = {
  pending: ['approve_verification', 'reject_verification'],
  approved: ['revoke_verification'],
  rejected: [],
  revoked: [],
};

export function createVerificationQueue(
  database: Database,
  filter: VerificationFilter,
): Queue<queries.VerificationSummaryRow> {
  return {
    isWaiting: filter.status === 'pending',
    listCases: (range) => queries.listVerifications(database, filter, range),
  };
}

export async function getVerificationCase(
  database: Database,
  agentId: string,
  verificationId: string,
  filter: VerificationFilter,
): Promise<VerificationCase> {
  const verification = requireFound(
    await queries.findVerificationWithProfile(database, verificationId),
    `verification ${verificationId}`,
  );
  const caseFields = await getCaseFields(database, verification, {
    agentId,
    partyIds: [verification.userId],
    actions: actionsByStatus[verification.status],
    queue: createVerificationQueue(database, filter),
  });
  return {
    ...verification,
    ...caseFields,
    provider: await getPerson(database, verification.userId),
    documents: await listVerificationDocs(database, verificationId),
    otherSubmissions: await queries.listOtherSubmissions(database, verification),
  };
}

export async function decideVerificationCase(
  unitOfWork: UnitOfWork,
  agentId: string,
  targetId: string,
  decision: VerificationDecision,
): Promise<void> {
  const { action } = decision;
  if (action === 'approve_verification') {
    await approveVerification(unitOfWork, agentId, targetId);
  } else if (action === 'reject_verification') {
    await rejectVerification(unitOfWork, agentId, targetId, decision.reason);
  } else {
    await revokeVerification(unitOfWork, agentId, targetId, decision.reason);
  }
  await recordAuditEntry(unitOfWork, { agentId, action, targetType: 'verification', targetId });
}
