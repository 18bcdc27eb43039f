import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { BillingGateway, PurchaseResult, StoreTransaction } from '../src/adapters/billing';

const storageKey = 'timio.dev.storeTransactions';

async function listUnfinishedTransactions(): Promise<StoreTransaction[]> {
  return JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]');
}

function saveTransactions(transactions: StoreTransaction[]): Promise<void> {
  return AsyncStorage.setItem(storageKey, JSON.stringify(transactions));
}

/** A store that charges nothing, and issues the proofs that the dev server's verifier accepts. */
export function createFakeBillingGateway(
  chooseStatus: () => Promise<PurchaseResult['status']>,
): BillingGateway {
  return {
    isAvailable: true,
    async purchase(product, quoteId) {
      if ((await chooseStatus()) === 'failed') return { status: 'failed' };
      const proof = `fake-store:${product}:${randomUUID()}`;
      await saveTransactions([...(await listUnfinishedTransactions()), { quoteId, proof }]);
      return { status: 'succeeded', proof };
    },
    listUnfinishedTransactions,
    async finishTransaction(proof) {
      const transactions = await listUnfinishedTransactions();
      await saveTransactions(transactions.filter((transaction) => transaction.proof !== proof));
    },
  };
}
