import type { Database } from '../../database/database.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../http/pagination.js';
import { listCaseDecisions } from './audit-queries.js';
import type { QueueRange } from './case-queries.js';
import type { Case } from './schemas.js';

export { countWaitingCases } from './case-queries.js';

interface CaseRow {
  id: string;
  createdAt: Date;
}

/** The cases that match a filter. */
export interface Queue<Row extends CaseRow> {
  /** Waiting cases are listed oldest first, and decided ones newest first. */
  isWaiting: boolean;
  listCases(range: QueueRange): Promise<Row[]>;
}

function listQueue<Row extends CaseRow>(
  queue: Queue<Row>,
  range: Omit<QueueRange, 'direction'>,
): Promise<Row[]> {
  return queue.listCases({ ...range, direction: queue.isWaiting ? 'asc' : 'desc' });
}

function getPosition({ id, createdAt }: CaseRow): { time: Date; id: string } {
  return { time: createdAt, id };
}

export async function getQueuePage<Row extends CaseRow>(
  queue: Queue<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const range = { cursor: decodeCursor(timeCursorSchema, cursor), limit: limit + 1 };
  return createPage(await listQueue(queue, range), limit, getPosition);
}

async function findNextCaseId(queue: Queue<CaseRow>, current: CaseRow): Promise<string | null> {
  const [following] = await listQueue(queue, { cursor: getPosition(current), limit: 1 });
  if (following) return following.id;
  const [first] = await listQueue(queue, { limit: 1 });
  return first && first.id !== current.id ? first.id : null;
}

interface CaseContext<Action> {
  agentId: string;
  partyIds: (string | null)[];
  /** What an agent who is not a party may do. */
  actions: Action[];
  queue: Queue<CaseRow>;
}

export async function getCaseFields<Action>(
  database: Database,
  caseRow: CaseRow,
  { agentId, partyIds, actions, queue }: CaseContext<Action>,
): Promise<Case & { allowedActions: Action[] }> {
  const isOwnCase = partyIds.includes(agentId);
  return {
    id: caseRow.id,
    createdAt: caseRow.createdAt,
    isOwnCase,
    allowedActions: isOwnCase ? [] : actions,
    decisions: await listCaseDecisions(database, caseRow.id),
    nextCaseId: await findNextCaseId(queue, caseRow),
  };
}
