/** A purchase that the store has charged. The server verifies its proof. */
export interface StoreTransaction {
  quoteId: string;
  proof: string;
}

export type PurchaseResult = { status: 'succeeded'; proof: string } | { status: 'failed' };

export interface BillingGateway {
  isAvailable: boolean;
  /** Opens the store's purchase dialog. A cancelled or declined purchase has failed. */
  purchase: (product: 'boost', quoteId: string) => Promise<PurchaseResult>;
  /** A successful purchase stays listed, across restarts, until it is finished. */
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  finishTransaction: (proof: string) => Promise<void>;
}

/** For a build without a store's billing library. The app then hides Boost. */
export const unavailableBillingGateway: BillingGateway = {
  isAvailable: false,
  purchase: async () => ({ status: 'failed' }),
  listUnfinishedTransactions: async () => [],
  finishTransaction: async () => {},
};
