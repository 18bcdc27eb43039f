import type { BillingGateway } from '../src/adapters/billing';

export const testProof = 'test-proof';

export function createFakeBilling(overrides: Partial<BillingGateway> = {}): BillingGateway {
  return {
    isAvailable: true,
    purchase: jest.fn(async () => ({ status: 'succeeded' as const, proof: testProof })),
    listUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    ...overrides,
  };
}
