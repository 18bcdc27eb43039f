import type { BillingGateway } from '../src/adapters/billing';

export function createFakeBilling(): BillingGateway {
  return { isAvailable: true };
}
