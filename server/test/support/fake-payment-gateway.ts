import { randomUUID } from 'node:crypto';
import type { Charge, PaymentGateway } from '../../src/gateways/payment-gateway.js';

export const paymentBehaviors = ['succeed', 'decline', 'timeout', 'charge_then_timeout'] as const;
export type PaymentBehavior = (typeof paymentBehaviors)[number];

export interface RecordedCharge extends Charge {
  needId: string;
  amountCents: number;
}

export class FakePaymentGateway implements PaymentGateway {
  behavior: PaymentBehavior = 'succeed';
  readonly charges: RecordedCharge[] = [];

  async charge(needId: string, amountCents: number): Promise<Charge> {
    if (this.behavior === 'timeout') throw new Error('the charge timed out');

    let charge = this.charges.find((row) => row.needId === needId && row.status === 'succeeded');
    if (!charge) {
      const status = this.behavior === 'decline' ? 'failed' : 'succeeded';
      charge = { needId, amountCents, providerRef: `fake_${randomUUID()}`, status };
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

  reset(): void {
    this.behavior = 'succeed';
    this.charges.length = 0;
  }
}
