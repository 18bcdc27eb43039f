import type { Database } from '../../database/database.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { requireFound } from '../../http/problem.js';
import {
  dismissReport,
  hideReportedContent,
  liftSuspension,
  listReportPartyIds,
  suspendReportedAuthor,
} from '../reports/decisions.js';
import { findReport, listReportPhotoIds, type ReportRow } from '../reports/queries.js';
import { findUnerasedUser } from '../users/queries.js';
import { recordAuditEntry } from './audit-service.js';
import { getPerson } from './case-queries.js';
import { getCaseFields, type Queue } from './case-service.js';
import * as queries from './report-queries.js';
import type { ReportCase, ReportDecision, ReportFilter } from './report-schemas.js';

async function listActions(
  database: Database,
  { status, authorId }: ReportRow,
): Promise<ReportCase['allowedActions']> {
  const author = authorId && (await findUnerasedUser(database, 'id', authorId));
  if (status === 'author_suspended' && author) return ['lift_suspension'];
  if (status !== 'open') return [];
  return author
    ? ['dismiss_report', 'hide_content', 'suspend_author']
    : ['dismiss_report', 'hide_content'];
}

export function createReportQueue(
  database: Database,
  filter: ReportFilter,
): Queue<queries.ReportSummaryRow> {
  return {
    isWaiting: filter.status === 'open',
    listCases: (range) => queries.listReports(database, filter, range),
  };
}

export async function getReportCase(
  database: Database,
  agentId: string,
  reportId: string,
  filter: ReportFilter,
): Promise<ReportCase> {
  const report = requireFound(await findReport(database, reportId), `report ${reportId}`);
  const { reporterId, authorId } = report;
  const caseFields = await getCaseFields(database, report, {
    agentId,
    partyIds: await listReportPartyIds(database, report),
    actions: await listActions(database, report),
    queue: createReportQueue(database, filter),
  });
  return {
    ...report,
    ...caseFields,
    reporter: authorId === agentId ? null : await getPerson(database, reporterId),
    author: authorId === null ? null : await getPerson(database, authorId),
    content: {
      title: report.contentTitle,
      text: report.contentText,
      stars: report.contentStars,
      photos: await listReportPhotoIds(database, reportId),
    },
    openReportCount: await queries.countOpenReports(database, report),
  };
}

export async function decideReportCase(
  unitOfWork: UnitOfWork,
  agentId: string,
  targetId: string,
  decision: ReportDecision,
): Promise<void> {
  const { action } = decision;
  let reportIds = [targetId];
  if (action === 'dismiss_report') {
    await dismissReport(unitOfWork, agentId, targetId);
  } else if (action === 'hide_content') {
    await hideReportedContent(unitOfWork, agentId, targetId, decision.reason);
  } else if (action === 'suspend_author') {
    await suspendReportedAuthor(unitOfWork, agentId, targetId, decision.reason);
  } else {
    reportIds = await liftSuspension(unitOfWork, agentId, targetId, decision.reason);
  }
  for (const id of reportIds) {
    await recordAuditEntry(unitOfWork, { agentId, action, targetType: 'report', targetId: id });
  }
}
