import { describe, expect, it } from 'vitest';
import { createPaidNeed } from '../support/need-factories.js';
import { createAttemptedNeed } from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

describe('GET /needs/{id}/receipt', () => {
  it.each(['client', 'provider'] as const)('shows the payment to the %s', async (role) => {
    const scenario = await createPaidNeed(server);

    const response = await scenario[role].get(`/needs/${scenario.needId}/receipt`);

    expect(response.body).toMatchObject({
      viewerRole: role,
      clientName: 'Ελένη Μαρκάκη',
      providerName: 'Νίκος Παππάς',
      payment: { amountCents: 21_000, status: 'succeeded', settledAt: expect.any(String) },
    });
  });

  it.each(['decline', 'timeout'] as const)('answers 404 after a %s', async (behavior) => {
    const { client, needId } = await createAttemptedNeed(server, behavior);

    await client.get(`/needs/${needId}/receipt`).expect(404);
  });

  it('answers 404 to an unrelated user', async () => {
    const { needId } = await createPaidNeed(server);
    const unrelatedUser = await createUser(server);

    await unrelatedUser.get(`/needs/${needId}/receipt`).expect(404);
  });
});
