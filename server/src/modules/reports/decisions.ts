import type { Database } from '../../database/database.js';
import type { ReportStatus } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { closeNeedsAndQuotes, closeOpenNeed } from '../needs/closing.js';
import { lockNeed, updateNeed } from '../needs/transition-queries.js';
import type { Actor } from '../needs/transitions.js';
import { notifyUsers } from '../notifications/notify.js';
import { findReview } from '../reviews/queries.js';
import { hideReview } from '../reviews/service.js';
import { updateUser } from '../users/queries.js';
import { requireImpartialAgent } from '../users/rules.js';
import {
  findReport,
  lockOpenReports,
  markSuspensionLifted,
  updateReports,
  type ReportRow,
} from './queries.js';
import { clearProviderBio, hideMessage } from './target-queries.js';

interface Decision {
  status: Exclude<ReportStatus, 'open' | 'suspension_lifted'>;
  reason?: string;
}

/** Whoever received a review gains from its removal, also when somebody else reported it. */
export async function listReportPartyIds(
  database: Database,
  report: ReportRow,
): Promise<(string | null)[]> {
  const review =
    report.targetType === 'review' ? await findReview(database, report.targetId) : undefined;
  return [report.reporterId, report.authorId, review?.targetId ?? null];
}

/** One decision can close several reports, and the agent may be a party to none of them. */
async function requireImpartialForReports(
  database: Database,
  agentId: string,
  reports: ReportRow[],
): Promise<void> {
  for (const report of reports) {
    requireImpartialAgent(agentId, await listReportPartyIds(database, report));
  }
}

async function getReportForAgent(
  database: Database,
  agentId: string,
  reportId: string,
): Promise<ReportRow> {
  const report = requireFound(await findReport(database, reportId), `report ${reportId}`);
  await requireImpartialForReports(database, agentId, [report]);
  return report;
}

/** A dismissal decides one report. Hiding the content decides every open report of it. */
async function decideReport(
  { database, now }: UnitOfWork,
  agentId: string,
  reportId: string,
  { status, reason }: Decision,
): Promise<ReportRow> {
  const report = await getReportForAgent(database, agentId, reportId);
  const openReports = await lockOpenReports(database, report);
  if (!openReports.some(({ id }) => id === reportId)) {
    throw new ProblemError('case_already_decided', `report ${reportId} is not open`);
  }
  const decidedReports = status === 'dismissed' ? [report] : openReports;
  await requireImpartialForReports(database, agentId, decidedReports);
  const decidedIds = decidedReports.map(({ id }) => id);
  await updateReports(database, decidedIds, { status, decisionReason: reason, decidedAt: now });
  return report;
}

async function hideNeed(
  unitOfWork: UnitOfWork,
  agent: Actor,
  needId: string,
  hiddenReason: string,
): Promise<void> {
  const { database } = unitOfWork;
  const need = requireFound(await lockNeed(database, needId), `need ${needId}`);
  if (need.status === 'open') await closeOpenNeed(unitOfWork, need, 'cancel', agent);
  await updateNeed(database, needId, { hiddenReason });
  unitOfWork.publishEvent({ type: 'need.changed', needId });
}

async function hideContent(
  unitOfWork: UnitOfWork,
  agent: Actor,
  { targetType, targetId }: ReportRow,
  reason: string,
): Promise<void> {
  switch (targetType) {
    case 'need':
      return hideNeed(unitOfWork, agent, targetId, reason);
    case 'review':
      await hideReview(unitOfWork, targetId, reason);
      return;
    case 'profile':
      await clearProviderBio(unitOfWork.database, targetId);
      return unitOfWork.publishEvent({ type: 'user.changed', userId: targetId });
    case 'message': {
      const { needId } = await hideMessage(unitOfWork.database, targetId, reason);
      return unitOfWork.publishEvent({ type: 'need.changed', needId });
    }
  }
}

export async function dismissReport(
  unitOfWork: UnitOfWork,
  agentId: string,
  reportId: string,
): Promise<void> {
  await decideReport(unitOfWork, agentId, reportId, { status: 'dismissed' });
}

export async function hideReportedContent(
  unitOfWork: UnitOfWork,
  agentId: string,
  reportId: string,
  reason: string,
): Promise<void> {
  const decision: Decision = { status: 'content_hidden', reason };
  const report = await decideReport(unitOfWork, agentId, reportId, decision);
  await hideContent(unitOfWork, { role: 'agent', userId: agentId }, report, reason);
  if (report.authorId === null) return;
  await notifyUsers(unitOfWork, [report.authorId], { kind: 'content_hidden', note: reason });
}

/** Also hides the content. The author's awarded needs continue. */
export async function suspendReportedAuthor(
  unitOfWork: UnitOfWork,
  agentId: string,
  reportId: string,
  reason: string,
): Promise<void> {
  const { database } = unitOfWork;
  const agent: Actor = { role: 'agent', userId: agentId };
  const decision: Decision = { status: 'author_suspended', reason };
  const report = await decideReport(unitOfWork, agentId, reportId, decision);
  const authorId = requireFound(report.authorId, `the author of report ${reportId}`);

  const author = await updateUser(database, authorId, { suspensionReason: reason });
  requireFound(author, `user ${authorId}`);
  await hideContent(unitOfWork, agent, report, reason);
  await closeNeedsAndQuotes(unitOfWork, authorId, agent);
  await notifyUsers(unitOfWork, [authorId], { kind: 'account_suspended', note: reason });
  unitOfWork.publishEvent({ type: 'user.changed', userId: authorId });
}

/**
 * Returns the ids of the reports that had suspended the author. The content stays hidden, and the
 * needs and quotes that the suspension closed stay closed.
 */
export async function liftSuspension(
  unitOfWork: UnitOfWork,
  agentId: string,
  reportId: string,
  reason: string,
): Promise<string[]> {
  const { database } = unitOfWork;
  const report = await getReportForAgent(database, agentId, reportId);
  const authorId = requireFound(report.authorId, `the author of report ${reportId}`);

  // The user is updated first: its row lock orders this against a simultaneous suspension.
  requireFound(
    await updateUser(database, authorId, { suspensionReason: null }),
    `user ${authorId}`,
  );
  const liftedReports = await markSuspensionLifted(database, authorId, reason);
  const liftedReportIds = liftedReports.map(({ id }) => id);
  if (!liftedReportIds.includes(reportId)) {
    throw new ProblemError('case_already_decided', `report ${reportId} has no suspension in force`);
  }
  await requireImpartialForReports(database, agentId, liftedReports);
  await notifyUsers(unitOfWork, [authorId], { kind: 'suspension_lifted', note: reason });
  unitOfWork.publishEvent({ type: 'user.changed', userId: authorId });
  return liftedReportIds;
}
