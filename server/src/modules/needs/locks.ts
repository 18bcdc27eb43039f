import type { Database } from '../../database/database.js';
import type { PartyRole } from '../../database/generated/schema.js';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { getPartyRole } from './parties.js';
import { getEffectiveStatus } from './state-machine.js';
import { lockNeed, type NeedRow } from './transition-queries.js';
import type { Actor } from './transitions.js';

/** Locks a need for its client or awarded provider, and answers 404 to anybody else. */
export async function lockNeedForParty(
  { database }: UnitOfWork,
  needId: string,
  userId: string,
): Promise<{ need: NeedRow; actor: { role: PartyRole; userId: string } }> {
  const need = requireFound(await lockNeed(database, needId), `need ${needId}`);
  const role = requireFound(getPartyRole(need, userId), `need ${needId}`);
  return { need, actor: { role, userId } };
}

export function requireOpenNeed(need: NeedRow, now: Date): void {
  const status = getEffectiveStatus(need, now);
  if (status !== 'open') {
    throw new ProblemError('need_not_open', `need ${need.id} has status ${status}`);
  }
}

/** The awarded provider is the only other party, and a need with one is no longer open. */
export async function lockOpenNeedForClient(
  unitOfWork: UnitOfWork,
  needId: string,
  clientId: string,
): Promise<{ need: NeedRow; actor: Actor }> {
  const { need, actor } = await lockNeedForParty(unitOfWork, needId, clientId);
  requireOpenNeed(need, unitOfWork.now);
  return { need, actor };
}

/** Locks the need that a row belongs to, and reads the row again, since it can change until then. */
export async function lockOwningNeed<Row extends { needId: string }>(
  database: Database,
  findRow: () => Promise<Row | undefined>,
  description: string,
): Promise<{ need: NeedRow; row: Row }> {
  const { needId } = requireFound(await findRow(), description);
  const need = requireFound(await lockNeed(database, needId), description);
  return { need, row: requireFound(await findRow(), description) };
}
