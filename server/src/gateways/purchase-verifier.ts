export interface VerifiedPurchase {
  product: string;
  storeTransactionId: string;
}

export interface PurchaseVerifier {
  /** Returns undefined for a proof that the store did not issue. */
  verifyProof(proof: string): Promise<VerifiedPurchase | undefined>;
}
