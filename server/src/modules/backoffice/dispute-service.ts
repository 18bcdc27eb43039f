import type { Database } from '../../database/database.js';
import type { DisputeStatus } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { requireFound } from '../../http/problem.js';
import { getMessageRowPage } from '../chat/service.js';
import { resolveDispute, takeDisputeIntoReview } from '../disputes/decisions.js';
import { presentDisputeEvents } from '../disputes/presentation.js';
import { findDispute, listDisputeEvents } from '../disputes/queries.js';
import { isUnresolved, unresolvedDisputeStatuses } from '../disputes/rules.js';
import { findCurrentPayment } from '../payments/queries.js';
import { recordAuditEntry } from './audit-service.js';
import { getPerson } from './case-queries.js';
import { getCaseFields, type Queue } from './case-service.js';
import * as queries from './dispute-queries.js';
import type {
  CaseMessage,
  DisputeCase,
  DisputeDecision,
  DisputeFilter,
} from './dispute-schemas.js';

const actionsByStatus: Record<DisputeStatus, DisputeCase['allowedActions']> = {
  open: ['review_dispute'],
  in_review: ['resolve_for_client', 'resolve_for_provider'],
  resolved_client: [],
  resolved_provider: [],
  closed: [],
};

export function createDisputeQueue(
  database: Database,
  { status, reason }: DisputeFilter,
): Queue<queries.DisputeSummaryRow> {
  const statuses = status === 'unresolved' ? unresolvedDisputeStatuses : [status];
  return {
    isWaiting: status === 'unresolved' || isUnresolved({ status }),
    listCases: (range) => queries.listDisputes(database, { statuses, reason }, range),
  };
}

export async function getDisputeCase(
  database: Database,
  agentId: string,
  disputeId: string,
  filter: DisputeFilter,
): Promise<DisputeCase> {
  const dispute = requireFound(await findDispute(database, disputeId), `dispute ${disputeId}`);
  const need = await queries.getNeedWithPhotos(database, dispute.needId);
  const quote = await queries.getAwardedQuote(database, need.id);
  const caseFields = await getCaseFields(database, dispute, {
    agentId,
    partyIds: [need.clientId, quote.providerId],
    actions: actionsByStatus[dispute.status],
    queue: createDisputeQueue(database, filter),
  });
  return {
    ...dispute,
    ...caseFields,
    need,
    quote,
    events: presentDisputeEvents(await listDisputeEvents(database, disputeId), need),
    client: await getPerson(database, need.clientId),
    provider: await getPerson(database, quote.providerId),
    payment: (await findCurrentPayment(database, need.id)) ?? null,
  };
}

export async function getDisputeMessagePage(
  database: Database,
  disputeId: string,
  query: PageQuery,
): Promise<Page<CaseMessage>> {
  const { needId } = requireFound(await findDispute(database, disputeId), `dispute ${disputeId}`);
  const { providerId } = await queries.getAwardedQuote(database, needId);
  const { items, nextCursor } = await getMessageRowPage(database, { needId, providerId }, query);
  return {
    items: items.map((message) => ({
      ...message,
      senderRole: message.senderId === message.providerId ? 'provider' : 'client',
      isHidden: message.hiddenReason !== null,
    })),
    nextCursor,
  };
}

export async function decideDisputeCase(
  unitOfWork: UnitOfWork,
  agentId: string,
  targetId: string,
  decision: DisputeDecision,
): Promise<void> {
  const { action } = decision;
  if (action === 'review_dispute') {
    await takeDisputeIntoReview(unitOfWork, agentId, targetId);
  } else {
    const resolution = action === 'resolve_for_client' ? 'resolved_client' : 'resolved_provider';
    await resolveDispute(unitOfWork, agentId, targetId, { resolution, note: decision.reason });
  }
  await recordAuditEntry(unitOfWork, { agentId, action, targetType: 'dispute', targetId });
}
