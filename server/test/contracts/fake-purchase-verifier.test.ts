import { randomUUID } from 'node:crypto';
import { fakePurchaseVerifier } from '../../dev/fake-purchase-verifier.js';
import { describePurchaseVerifierContract } from './purchase-verifier-contract.js';

describePurchaseVerifierContract('fakePurchaseVerifier', {
  verifier: fakePurchaseVerifier,
  issueProof: async (product) => `fake-store:${product}:${randomUUID()}`,
});
