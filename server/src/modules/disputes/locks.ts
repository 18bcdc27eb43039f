import type { UnitOfWork } from '../../database/unit-of-work.js';
import { lockOwningNeed } from '../needs/locks.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { findDispute, type DisputeRow } from './queries.js';

export interface LockedDispute {
  dispute: DisputeRow;
  need: NeedRow;
}

export async function lockDispute(
  { database }: UnitOfWork,
  disputeId: string,
): Promise<LockedDispute> {
  const { need, row } = await lockOwningNeed(
    database,
    () => findDispute(database, disputeId),
    `dispute ${disputeId}`,
  );
  return { need, dispute: row };
}
