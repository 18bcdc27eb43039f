import { add, type Duration } from 'date-fns';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import type { Charge, PaymentGateway } from '../../gateways/payment-gateway.js';
import { ProblemError } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { reconcilePaymentJob } from './jobs.js';
import { isCharged, recordOutcome, type ChargeOutcome } from './outcome.js';
import { findCurrentPayment, isDeclineRecorded } from './queries.js';
import { awaitWithTimeout } from './timeout.js';

const LONGEST_LOOKUP_DELAY: Duration = { days: 1 };
const LOOKUP_DELAYS: Duration[] = [{ minutes: 1 }, { minutes: 10 }, { hours: 1 }];

export function requireGateway({ paymentGateway }: Dependencies): PaymentGateway {
  if (!paymentGateway) {
    throw new ProblemError('payments_unavailable', 'no PaymentGateway is configured');
  }
  return paymentGateway;
}

/** Returns the need's latest charge, unless that is the decline of an earlier attempt. */
export async function lookUpCharge(
  dependencies: Dependencies,
  needId: string,
): Promise<Charge | undefined> {
  const gateway = requireGateway(dependencies);
  const charge = await awaitWithTimeout(gateway.findCharge(needId), gateway.timeoutMs);
  if (charge?.status !== 'failed') return charge;
  const isRecorded = await isDeclineRecorded(dependencies.database, needId, charge.providerRef);
  return isRecorded ? undefined : charge;
}

export async function scheduleReconciliation(
  { database, now }: Pick<UnitOfWork, 'database' | 'now'>,
  needId: string,
  lookupIndex = 0,
): Promise<void> {
  const runAt = add(now, LOOKUP_DELAYS[lookupIndex] ?? LONGEST_LOOKUP_DELAY);
  await enqueueJob(database, reconcilePaymentJob, { needId, lookupIndex }, { runAt, key: needId });
}

/**
 * Looks up a charge whose outcome is unknown, at growing intervals, and never charges. A charge
 * that the gateway has not seen after the longest interval did not arrive, so the payment fails.
 */
export async function reconcilePayment(
  dependencies: Dependencies,
  { needId, lookupIndex }: { needId: string; lookupIndex: number },
): Promise<void> {
  const { database, clock } = dependencies;
  let payment = await findCurrentPayment(database, needId);
  if (!payment || isCharged(payment)) return;

  const charge = await lookUpCharge(dependencies, needId);
  if (charge || lookupIndex >= LOOKUP_DELAYS.length) {
    const outcome: ChargeOutcome = charge ?? { ...payment, status: 'failed' };
    payment = await recordOutcome(dependencies, needId, outcome, { shouldNotifyClient: true });
  }
  if (payment.status === 'pending') {
    await scheduleReconciliation({ database, now: clock.getTime() }, needId, lookupIndex + 1);
  }
}
