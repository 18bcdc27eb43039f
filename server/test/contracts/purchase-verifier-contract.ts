import { describe, expect, it } from 'vitest';
import type { PurchaseVerifier } from '../../src/gateways/purchase-verifier.js';

export interface PurchaseVerifierFixture {
  verifier: PurchaseVerifier;
  /** Makes a new purchase in the store's sandbox and returns its proof. */
  issueProof(product: string): Promise<string>;
}

/** What the server relies on. Call it from the test file of every PurchaseVerifier adapter. */
export function describePurchaseVerifierContract(
  name: string,
  { verifier, issueProof }: PurchaseVerifierFixture,
) {
  describe(`${name} as a PurchaseVerifier`, () => {
    it('returns the product and transaction of a proof', async () => {
      expect(await verifier.verifyProof(await issueProof('boost'))).toEqual({
        product: 'boost',
        storeTransactionId: expect.stringMatching(/./),
      });
    });

    it('returns the same transaction for a proof each time', async () => {
      const proof = await issueProof('boost');

      expect(await verifier.verifyProof(proof)).toEqual(await verifier.verifyProof(proof));
    });

    it('returns different transactions for two purchases', async () => {
      const firstPurchase = await verifier.verifyProof(await issueProof('boost'));

      expect(await verifier.verifyProof(await issueProof('boost'))).not.toEqual(firstPurchase);
    });

    it.each(['succeeded', '{"status":"succeeded"}', 'other-store:boost:1'])(
      'resolves to undefined for the forged proof %s',
      async (proof) => {
        expect(await verifier.verifyProof(proof)).toBeUndefined();
      },
    );
  });
}
