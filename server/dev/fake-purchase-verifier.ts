import type { PurchaseVerifier } from '../src/gateways/purchase-verifier.js';

/** Accepts the proofs that the app's fake billing gateway issues: `fake-store:<product>:<id>`. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyProof(proof) {
    const [issuer, product, storeTransactionId] = proof.split(':');
    if (issuer !== 'fake-store' || !product || !storeTransactionId) return undefined;
    return { product, storeTransactionId };
  },
};
