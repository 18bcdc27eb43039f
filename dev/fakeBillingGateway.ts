import type { BillingGateway } from '../src/adapters/billing';

export const fakeBillingGateway: BillingGateway = { isAvailable: true };
