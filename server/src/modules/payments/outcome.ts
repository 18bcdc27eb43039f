import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import type { Charge } from '../../gateways/payment-gateway.js';
import { requireFound } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { lockNeed, type NeedRow } from '../needs/transition-queries.js';
import { notifyUsers } from '../notifications/notify.js';
import { refundPaymentJob } from './jobs.js';
import { findCurrentPayment, type PaymentRow, updatePayment } from './queries.js';
import { settleNeed } from './settlement.js';

export type ChargeOutcome = Pick<PaymentRow, 'status' | 'providerRef'>;

export interface OutcomeOptions {
  /** For an outcome that no response carries to the client. Applies if the status changes. */
  shouldNotifyClient?: boolean;
}

export function isCharged(payment: Pick<Charge, 'status'>): boolean {
  return payment.status === 'succeeded' || payment.status === 'refunded';
}

// Simultaneous attempts report in any order, so only a refund may follow a success.
function canRecordOutcome(payment: PaymentRow, outcome: ChargeOutcome): boolean {
  if (payment.status === 'succeeded') return outcome.status === 'refunded';
  return payment.status !== 'refunded';
}

async function notifyClient(
  unitOfWork: UnitOfWork,
  need: NeedRow,
  { status }: ChargeOutcome,
): Promise<void> {
  // The client of a cancelled need owes nothing, and a charge that succeeds is refunded.
  if (need.status === 'cancelled' || (status !== 'succeeded' && status !== 'failed')) return;
  await notifyUsers(unitOfWork, [need.clientId], { kind: `payment_${status}`, needId: need.id });
}

/**
 * Stores the gateway's answer on the need's current payment. The need may have been disputed or
 * cancelled during the call, so its status is read again.
 */
export function recordOutcome(
  dependencies: Dependencies,
  needId: string,
  outcome: ChargeOutcome,
  { shouldNotifyClient = false }: OutcomeOptions = {},
): Promise<PaymentRow> {
  return runInTransaction(dependencies, async (unitOfWork) => {
    const { database, now } = unitOfWork;
    const need = requireFound(await lockNeed(database, needId), `need ${needId}`);
    const payment = requireFound(
      await findCurrentPayment(database, needId),
      `payment of ${needId}`,
    );
    if (!canRecordOutcome(payment, outcome)) return payment;

    const updatedPayment = await updatePayment(database, payment.id, {
      status: outcome.status,
      providerRef: outcome.providerRef,
      settledAt: payment.settledAt ?? (isCharged(outcome) ? now : null),
    });
    if (outcome.status === 'succeeded' && need.status === 'cancelled') {
      await enqueueJob(database, refundPaymentJob, { needId });
    }
    if (shouldNotifyClient && outcome.status !== payment.status) {
      await notifyClient(unitOfWork, need, outcome);
    }
    await settleNeed(unitOfWork, need);
    unitOfWork.publishEvent({ type: 'need.changed', needId });
    return updatedPayment;
  });
}
