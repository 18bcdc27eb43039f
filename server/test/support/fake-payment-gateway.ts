import { randomBytes } from 'node:crypto';
import type { Charge, PaymentGateway } from '../../src/gateways/payment-gateway.js';

export const paymentBehaviors = [
  'succeed',
  'decline',
  'timeout',
  'charge_then_timeout',
  'stay_pending',
] as const;
export type PaymentBehavior = (typeof paymentBehaviors)[number];

const chargeStatusByBehavior = {
  succeed: 'succeeded',
  decline: 'failed',
  charge_then_timeout: 'succeeded',
  stay_pending: 'pending',
} as const;

export interface RecordedCharge extends Charge {
  needId: string;
  amountCents: number;
}

export class FakePaymentGateway implements PaymentGateway {
  readonly timeoutMs = 1000;
  readonly charges: RecordedCharge[] = [];
  behavior: PaymentBehavior = 'succeed';

  async charge(needId: string, amountCents: number): Promise<Charge> {
    if (this.behavior === 'timeout') throw new Error('the charge timed out');

    let charge = this.charges.find(
      (row) => row.needId === needId && ['pending', 'succeeded'].includes(row.status),
    );
    if (!charge) {
      const status = chargeStatusByBehavior[this.behavior];
      charge = {
        needId,
        amountCents,
        providerRef: `fake_${randomBytes(8).toString('hex')}`,
        status,
      };
      this.charges.push(charge);
    }
    if (this.behavior === 'charge_then_timeout') throw new Error('the response timed out');
    return { ...charge };
  }

  async findCharge(needId: string): Promise<Charge | undefined> {
    const charge = this.charges.findLast((row) => row.needId === needId);
    return charge && { ...charge };
  }

  async refundCharge(providerRef: string): Promise<void> {
    const charge = this.charges.find((row) => row.providerRef === providerRef);
    if (charge?.status === 'succeeded') charge.status = 'refunded';
  }

  /** Gives the charges made under `stay_pending` their outcome, as a bank does later. */
  resolvePendingCharges(status: 'succeeded' | 'failed'): void {
    for (const charge of this.charges) {
      if (charge.status === 'pending') charge.status = status;
    }
  }

  reset(): void {
    this.behavior = 'succeed';
    this.charges.length = 0;
  }
}
