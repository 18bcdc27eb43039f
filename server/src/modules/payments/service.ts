import type { Database } from '../../database/database.js';
import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError, requireFound } from '../../http/problem.js';
import { lockNeedForParty } from '../needs/locks.js';
import { lockNeed, type NeedRow } from '../needs/transition-queries.js';
import { isCharged, recordOutcome, type ChargeOutcome, type OutcomeOptions } from './outcome.js';
import { findCurrentPayment, findReceiptNeed, insertPayment, type PaymentRow } from './queries.js';
import { lookUpCharge, requireGateway, scheduleReconciliation } from './reconciliation.js';
import type { Receipt } from './schemas.js';
import { settleNeed } from './settlement.js';
import { awaitWithTimeout } from './timeout.js';

interface Attempt {
  payment: PaymentRow;
  isRetry: boolean;
}

/** Commits the pending payment with the job that reconciles it, in case the process ends next. */
async function startAttempt(unitOfWork: UnitOfWork, need: NeedRow): Promise<Attempt> {
  const { database, now } = unitOfWork;
  const currentPayment = await findCurrentPayment(database, need.id);
  if (currentPayment?.status === 'succeeded' && ['completed', 'paid'].includes(need.status)) {
    await settleNeed(unitOfWork, need);
    return { payment: currentPayment, isRetry: true };
  }
  if (need.status !== 'completed' || need.awardedAmountCents === null) {
    throw new ProblemError('invalid_transition', `cannot pay a need with status ${need.status}`);
  }

  await scheduleReconciliation(unitOfWork, need.id);
  if (currentPayment?.status === 'pending') return { payment: currentPayment, isRetry: true };
  const payment = await insertPayment(database, {
    needId: need.id,
    amountCents: need.awardedAmountCents,
    createdAt: now,
  });
  return { payment, isRetry: false };
}

async function requestCharge(
  dependencies: Dependencies,
  { payment: { needId, amountCents }, isRetry }: Attempt,
): Promise<ChargeOutcome> {
  const gateway = requireGateway(dependencies);
  try {
    const charge = isRetry ? await lookUpCharge(dependencies, needId) : undefined;
    if (charge && charge.status !== 'failed') return charge;
    return await awaitWithTimeout(gateway.charge(needId, amountCents), gateway.timeoutMs);
  } catch (error) {
    dependencies.logger.warn({ err: error, needId }, 'the outcome of a charge is unknown');
    return { status: 'pending', providerRef: null };
  }
}

/** Runs outside any transaction, so a slow gateway holds no lock and no connection. */
async function finishAttempt(
  dependencies: Dependencies,
  attempt: Attempt,
  options?: OutcomeOptions,
): Promise<PaymentRow> {
  if (isCharged(attempt.payment)) return attempt.payment;
  const outcome = await requestCharge(dependencies, attempt);
  return recordOutcome(dependencies, attempt.payment.needId, outcome, options);
}

/** A repeated request returns the need's successful payment and charges nothing. */
export async function payNeed(
  dependencies: Dependencies,
  needId: string,
  userId: string,
): Promise<PaymentRow> {
  const attempt = await runInTransaction(dependencies, async (unitOfWork) => {
    const { need, actor } = await lockNeedForParty(unitOfWork, needId, userId);
    if (actor.role !== 'client') {
      throw new ProblemError('invalid_transition', `${actor.role} cannot pay a need`);
    }
    requireGateway(dependencies);
    return startAttempt(unitOfWork, need);
  });
  return finishAttempt(dependencies, attempt);
}

/** Without a gateway, or after a decline, the need waits in completed for the client to pay. */
export async function collectPayment(
  dependencies: Dependencies,
  { needId }: { needId: string },
): Promise<void> {
  if (!dependencies.paymentGateway) return;
  const attempt = await runInTransaction(dependencies, async (unitOfWork) => {
    const need = await lockNeed(unitOfWork.database, needId);
    return need?.status === 'completed' ? startAttempt(unitOfWork, need) : undefined;
  });
  if (attempt) await finishAttempt(dependencies, attempt, { shouldNotifyClient: true });
}

export async function getReceipt(
  database: Database,
  needId: string,
  userId: string,
): Promise<Receipt> {
  const description = `receipt of need ${needId}`;
  const need = requireFound(await findReceiptNeed(database, needId, userId), description);
  const payment = await findCurrentPayment(database, needId);
  return {
    ...need,
    payment: requireFound(payment && isCharged(payment) ? payment : undefined, description),
    viewerRole: need.clientId === userId ? 'client' : 'provider',
  };
}
