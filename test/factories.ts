import type { Config } from '../src/hooks/useConfig';
import type { User } from '../src/services/apiTypes';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'Eleni Markou',
    phone: '+306912345678',
    locale: 'en',
    isProvider: false,
    createdAt: '2026-01-05T10:00:00.000Z',
    deletionRequestedAt: null,
    suspensionReason: null,
    ...overrides,
  };
}

export function createConfig(overrides: Partial<Config> = {}): Config {
  return {
    capabilities: { payments: true, boost: true },
    operator: { name: 'Timio Test Operator', email: 'support@example.com' },
    ...overrides,
  };
}
