import type { BillingGateway, StoreTransaction } from '../adapters/billing';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';
import type { Schemas } from './apiTypes';

/**
 * credited: the purchase is kept for the next boost. unconfirmed: the store has charged, and the
 * server has not recorded it yet.
 */
export type BoostOutcome = 'boosted' | 'credited' | 'failed' | 'unconfirmed';

function getOutcome(purchase: Schemas['Purchase']): BoostOutcome {
  return purchase.appliedAt ? 'boosted' : 'credited';
}

/** The store's transaction is finished only after the server's response, so none is lost. */
async function confirmTransaction(
  api: ApiClient,
  billing: BillingGateway,
  { quoteId, proof }: StoreTransaction,
): Promise<BoostOutcome> {
  let outcome: BoostOutcome;
  try {
    outcome = getOutcome(
      await api.post('/quotes/{id}/boost/confirm', { path: { id: quoteId }, body: { proof } }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'purchase_invalid')) return 'unconfirmed';
    outcome = 'failed';
  }
  await billing.finishTransaction(proof);
  return outcome;
}

export async function buyBoost(
  api: ApiClient,
  billing: BillingGateway,
  quoteId: string,
): Promise<BoostOutcome> {
  const transactions = await billing.listUnfinishedTransactions();
  const paidTransaction = transactions.find((transaction) => transaction.quoteId === quoteId);
  if (paidTransaction) return confirmTransaction(api, billing, paidTransaction);

  const path = { id: quoteId };
  const purchase = await api.post('/quotes/{id}/boost', { path });
  if (purchase.status === 'succeeded') return getOutcome(purchase);

  const result = await billing.purchase('boost', quoteId);
  if (result.status === 'succeeded') {
    return confirmTransaction(api, billing, { quoteId, proof: result.proof });
  }
  await api.post('/quotes/{id}/boost/cancel', { path });
  return 'failed';
}

/** Returns how many unfinished transactions the server accepted. */
export async function resumePurchases(api: ApiClient, billing: BillingGateway): Promise<number> {
  // A store that cannot be reached lists its transactions again at the next launch.
  const transactions = await billing.listUnfinishedTransactions().catch(() => []);
  let acceptedCount = 0;
  for (const transaction of transactions) {
    const outcome = await confirmTransaction(api, billing, transaction);
    if (outcome === 'boosted' || outcome === 'credited') acceptedCount += 1;
  }
  return acceptedCount;
}
