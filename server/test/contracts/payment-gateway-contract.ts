import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { PaymentGateway } from '../../src/gateways/payment-gateway.js';

export interface PaymentGatewayFixture {
  gateway: PaymentGateway;
  /** Decides the outcome of the next charges, as a vendor's test cards do. */
  setOutcome(outcome: 'succeed' | 'decline' | 'stay_pending' | 'charge_then_timeout'): void;
}

/** What the server relies on. Call it from the test file of every PaymentGateway adapter. */
export function describePaymentGatewayContract(
  name: string,
  createFixture: () => PaymentGatewayFixture,
) {
  describe(`${name} as a PaymentGateway`, () => {
    let gateway: PaymentGateway;
    let setOutcome: PaymentGatewayFixture['setOutcome'];
    let needId: string;
    const chargeNeed = () => gateway.charge(needId, 21_000);

    beforeEach(() => {
      ({ gateway, setOutcome } = createFixture());
      setOutcome('succeed');
      needId = randomUUID();
    });

    it('returns a reference for a successful charge', async () => {
      expect(await chargeNeed()).toMatchObject({
        status: 'succeeded',
        providerRef: expect.stringMatching(/./),
      });
    });

    it('resolves a decline as a failed charge', async () => {
      setOutcome('decline');

      expect(await chargeNeed()).toMatchObject({ status: 'failed' });
    });

    it.each(['succeed', 'stay_pending'] as const)(
      'deduplicates a charge that ends with %s',
      async (outcome) => {
        setOutcome(outcome);
        const firstCharge = await chargeNeed();

        expect(await chargeNeed()).toEqual(firstCharge);
      },
    );

    it('deduplicates simultaneous charges', async () => {
      const charges = await Promise.all(Array.from({ length: 20 }, chargeNeed));

      expect(new Set(charges.map((charge) => charge.providerRef)).size).toBe(1);
    });

    it('charges different needs separately', async () => {
      const otherCharge = await gateway.charge(randomUUID(), 21_000);

      expect((await chargeNeed()).providerRef).not.toBe(otherCharge.providerRef);
    });

    it('gives each decline its own reference', async () => {
      setOutcome('decline');
      const firstCharge = await chargeNeed();

      expect((await chargeNeed()).providerRef).not.toBe(firstCharge.providerRef);
    });

    it('finds the successful charge that follows a decline', async () => {
      setOutcome('decline');
      await chargeNeed();
      setOutcome('succeed');
      await chargeNeed();

      expect(await gateway.findCharge(needId)).toMatchObject({ status: 'succeeded' });
    });

    it('finds nothing for a need that was never charged', async () => {
      expect(await gateway.findCharge(needId)).toBeUndefined();
    });

    it('finds a charge whose response was lost', async () => {
      setOutcome('charge_then_timeout');
      await expect(chargeNeed()).rejects.toThrow();

      expect(await gateway.findCharge(needId)).toMatchObject({ status: 'succeeded' });
    });

    it('reports a refunded charge', async () => {
      const { providerRef } = await chargeNeed();

      await gateway.refundCharge(providerRef);

      expect(await gateway.findCharge(needId)).toMatchObject({ providerRef, status: 'refunded' });
    });

    it('accepts a repeated refund', async () => {
      const { providerRef } = await chargeNeed();
      await gateway.refundCharge(providerRef);

      await expect(gateway.refundCharge(providerRef)).resolves.toBeUndefined();
    });
  });
}
