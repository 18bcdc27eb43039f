import type { Database } from '../../database/database.js';
import { isUniqueViolation } from '../../database/errors.js';
import { runInTransaction, type UnitOfWork } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import type { PurchaseVerifier } from '../../gateways/purchase-verifier.js';
import { ProblemError } from '../../http/problem.js';
import { getEffectiveStatus } from '../needs/state-machine.js';
import type { NeedRow } from '../needs/transition-queries.js';
import { lockOwnQuote } from '../quotes/locks.js';
import { updateQuote, type QuoteRow } from '../quotes/queries.js';
import {
  countCredits,
  findPendingPurchase,
  findPurchaseByTransaction,
  insertPurchase,
  lockCredit,
  updatePurchase,
  type PurchaseRow,
} from './queries.js';
import type { BoostOffer } from './schemas.js';

const BOOST_PRICE_CENTS = 299;

function requireVerifier({ purchaseVerifier }: Dependencies): PurchaseVerifier {
  if (!purchaseVerifier) {
    throw new ProblemError('boost_unavailable', 'no PurchaseVerifier is configured');
  }
  return purchaseVerifier;
}

function isQuoteActive(quote: QuoteRow, need: NeedRow, now: Date): boolean {
  return quote.status === 'active' && getEffectiveStatus(need, now) === 'open';
}

async function findOrCreatePendingPurchase(
  { database, now }: UnitOfWork,
  quote: QuoteRow,
): Promise<PurchaseRow> {
  return (
    (await findPendingPurchase(database, quote)) ??
    insertPurchase(database, {
      userId: quote.providerId,
      quoteId: quote.id,
      amountCents: BOOST_PRICE_CENTS,
      createdAt: now,
    })
  );
}

async function applyPurchase(
  { database, now, publishEvent }: UnitOfWork,
  purchase: PurchaseRow,
  quote: QuoteRow,
): Promise<PurchaseRow> {
  await updateQuote(database, quote.id, { boosted: true });
  publishEvent({ type: 'need.changed', needId: quote.needId });
  return updatePurchase(database, purchase.id, { quoteId: quote.id, appliedAt: now });
}

export async function getBoostOffer(database: Database, userId: string): Promise<BoostOffer> {
  return { priceCents: BOOST_PRICE_CENTS, creditCount: await countCredits(database, userId) };
}

/** Spends a credit if the provider has one, and otherwise returns the purchase to pay for. */
export function startBoost(
  dependencies: Dependencies,
  quoteId: string,
  userId: string,
): Promise<PurchaseRow> {
  requireVerifier(dependencies);
  return runInTransaction(dependencies, async (unitOfWork) => {
    const { need, quote } = await lockOwnQuote(unitOfWork.database, quoteId, userId);
    const isActive = isQuoteActive(quote, need, unitOfWork.now);
    if (!isActive) throw new ProblemError('quote_not_active', `quote ${quoteId} is not active`);
    if (quote.boosted) throw new ProblemError('already_boosted', `quote ${quoteId} is boosted`);

    const credit = await lockCredit(unitOfWork.database, userId);
    if (credit) return applyPurchase(unitOfWork, credit, quote);
    return findOrCreatePendingPurchase(unitOfWork, quote);
  });
}

async function recordStoreTransaction(
  unitOfWork: UnitOfWork,
  quoteId: string,
  userId: string,
  storeTransactionId: string,
): Promise<PurchaseRow> {
  const { need, quote } = await lockOwnQuote(unitOfWork.database, quoteId, userId);
  const isActive = isQuoteActive(quote, need, unitOfWork.now);
  // The app sends a proof again when the response was lost.
  const recordedPurchase = await findPurchaseByTransaction(unitOfWork.database, storeTransactionId);
  if (recordedPurchase?.quoteId === quoteId) return recordedPurchase;

  const { id } = await findOrCreatePendingPurchase(unitOfWork, quote);
  const purchase = await updatePurchase(unitOfWork.database, id, {
    status: 'succeeded',
    storeTransactionId,
  });
  return isActive && !quote.boosted ? applyPurchase(unitOfWork, purchase, quote) : purchase;
}

/** A purchase whose quote can no longer be boosted succeeds too, and becomes a credit. */
export async function confirmBoost(
  dependencies: Dependencies,
  quoteId: string,
  userId: string,
  proof: string,
): Promise<PurchaseRow> {
  const verifiedPurchase = await requireVerifier(dependencies).verifyProof(proof);
  if (verifiedPurchase?.product !== 'boost') {
    throw new ProblemError('purchase_invalid', 'the store did not issue proof for a boost');
  }
  try {
    return await runInTransaction(dependencies, (unitOfWork) =>
      recordStoreTransaction(unitOfWork, quoteId, userId, verifiedPurchase.storeTransactionId),
    );
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ProblemError('purchase_invalid', 'the store transaction paid for another quote');
  }
}

export async function cancelBoost(
  unitOfWork: UnitOfWork,
  quoteId: string,
  userId: string,
): Promise<void> {
  const { quote } = await lockOwnQuote(unitOfWork.database, quoteId, userId);
  const purchase = await findPendingPurchase(unitOfWork.database, quote);
  if (purchase) await updatePurchase(unitOfWork.database, purchase.id, { status: 'failed' });
}
