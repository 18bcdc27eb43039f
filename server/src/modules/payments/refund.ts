import { runInTransaction } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { lockNeed } from '../needs/transition-queries.js';
import { recordOutcome } from './outcome.js';
import { findCurrentPayment } from './queries.js';
import { lookUpCharge, requireGateway } from './reconciliation.js';
import { awaitWithTimeout } from './timeout.js';

/** A charge that is still pending is left alone: `recordOutcome` enqueues this again on success. */
export async function refundPayment(
  dependencies: Dependencies,
  { needId }: { needId: string },
): Promise<void> {
  const payment = await runInTransaction(dependencies, async ({ database }) => {
    const need = await lockNeed(database, needId);
    return need?.status === 'cancelled' ? findCurrentPayment(database, needId) : undefined;
  });
  if (!payment || payment.status === 'refunded') return;

  const charge =
    payment.status === 'succeeded' ? payment : await lookUpCharge(dependencies, needId);
  if (charge?.status !== 'succeeded' || charge.providerRef === null) return;

  const gateway = requireGateway(dependencies);
  await awaitWithTimeout(gateway.refundCharge(charge.providerRef), gateway.timeoutMs);
  await recordOutcome(dependencies, needId, { ...charge, status: 'refunded' });
}
