import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { notifyUsers } from '../notifications/notify.js';
import { withdrawActiveQuotes } from '../quotes/withdrawal.js';
import { requireImpartialAgent } from '../users/rules.js';
import { lockVerification, updateVerification, updateVerificationStatus } from './queries.js';

const decisionRules = {
  approved: { requiredCaseStatus: 'pending', from: 'pending', to: 'verified' },
  rejected: { requiredCaseStatus: 'pending', from: 'pending', to: 'rejected' },
  revoked: { requiredCaseStatus: 'approved', from: 'verified', to: 'rejected' },
} as const;

interface Decision {
  status: keyof typeof decisionRules;
  reason?: string;
}

/** Returns the id of the provider whom the decision concerns. */
async function decideVerification(
  unitOfWork: UnitOfWork,
  agentId: string,
  verificationId: string,
  { status, reason }: Decision,
): Promise<string> {
  const { database, now } = unitOfWork;
  const description = `verification ${verificationId}`;
  const verification = requireFound(await lockVerification(database, verificationId), description);
  const { userId } = verification;
  const { requiredCaseStatus, from, to } = decisionRules[status];
  requireImpartialAgent(agentId, [userId]);
  if (verification.status !== requiredCaseStatus) {
    throw new ProblemError(
      'case_already_decided',
      `${description} has status ${verification.status}`,
    );
  }

  await updateVerification(database, verificationId, { status, reason, decidedAt: now });
  await updateVerificationStatus(database, userId, { from: [from], to });
  await notifyUsers(unitOfWork, [userId], { kind: `verification_${status}`, note: reason });
  unitOfWork.publishEvent({ type: 'user.changed', userId });
  return userId;
}

export async function approveVerification(
  unitOfWork: UnitOfWork,
  agentId: string,
  verificationId: string,
): Promise<void> {
  await decideVerification(unitOfWork, agentId, verificationId, { status: 'approved' });
}

export async function rejectVerification(
  unitOfWork: UnitOfWork,
  agentId: string,
  verificationId: string,
  reason: string,
): Promise<void> {
  await decideVerification(unitOfWork, agentId, verificationId, { status: 'rejected', reason });
}

export async function revokeVerification(
  unitOfWork: UnitOfWork,
  agentId: string,
  verificationId: string,
  reason: string,
): Promise<void> {
  const decision: Decision = { status: 'revoked', reason };
  const providerId = await decideVerification(unitOfWork, agentId, verificationId, decision);
  await withdrawActiveQuotes(unitOfWork, providerId);
}
