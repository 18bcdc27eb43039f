import { describe, expect, it } from 'vitest';
import { reconcilePayment } from '../../src/modules/payments/reconciliation.js';
import { runDuringTransaction } from '../support/concurrency.js';
import { runJobsAfter } from '../support/jobs.js';
import { getNeedStatus } from '../support/need-factories.js';
import {
  createAttemptedNeed,
  listChargeStatuses,
  listPaymentStatuses,
} from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function runEveryLookup() {
  for (const duration of [{ minutes: 1 }, { minutes: 10 }, { hours: 1 }, { days: 1 }]) {
    await runJobsAfter(server, duration);
  }
}

async function listPaymentOutcomeNotifications(client: TestUser) {
  const { body } = await client.get('/me/notifications').expect(200);
  return body.items.filter(({ kind }: { kind: string }) =>
    ['payment_succeeded', 'payment_failed'].includes(kind),
  );
}

describe('reconciliation', () => {
  it('pays a need whose charge succeeded before its response timed out', async () => {
    const { needId } = await createAttemptedNeed(server, 'charge_then_timeout');

    await runJobsAfter(server, { minutes: 1 });

    expect(await getNeedStatus(server, needId)).toBe('paid');
  });

  it('never charges', async () => {
    await createAttemptedNeed(server, 'timeout');

    await runEveryLookup();

    expect(listChargeStatuses(server)).toEqual([]);
  });

  it('fails a payment that the gateway has not seen after a day', async () => {
    const { needId } = await createAttemptedNeed(server, 'timeout');

    await runEveryLookup();

    expect(await listPaymentStatuses(server, needId)).toEqual(['failed']);
  });

  it('continues for as long as the gateway reports the charge as pending', async () => {
    const { needId } = await createAttemptedNeed(server, 'stay_pending');
    await runEveryLookup();

    server.paymentGateway.resolvePendingCharges('succeeded');
    await runJobsAfter(server, { days: 1 });

    expect(await getNeedStatus(server, needId)).toBe('paid');
  });

  it('fails a payment that the gateway declines later', async () => {
    const { needId } = await createAttemptedNeed(server, 'stay_pending');

    server.paymentGateway.resolvePendingCharges('failed');
    await runJobsAfter(server, { minutes: 1 });

    expect(await listPaymentStatuses(server, needId)).toEqual(['failed']);
  });

  it('does not take an earlier decline for the outcome of a timed-out attempt', async () => {
    const { client, needId } = await createAttemptedNeed(server, 'decline');
    server.paymentGateway.behavior = 'timeout';
    await client.post(`/needs/${needId}/payments`);

    await runJobsAfter(server, { minutes: 1 });

    expect(await listPaymentStatuses(server, needId)).toEqual(['failed', 'pending']);
  });
});

describe("the client's notification", () => {
  it.each(['succeeded', 'failed'] as const)('reports a charge that %s later', async (status) => {
    const { client, needId } = await createAttemptedNeed(server, 'stay_pending');

    server.paymentGateway.resolvePendingCharges(status);
    await runEveryLookup();

    expect(await listPaymentOutcomeNotifications(client)).toMatchObject([
      { kind: `payment_${status}`, needId },
    ]);
  });

  it('reports a charge that the gateway has not seen after a day', async () => {
    const { client } = await createAttemptedNeed(server, 'timeout');

    await runEveryLookup();

    expect(await listPaymentOutcomeNotifications(client)).toMatchObject([
      { kind: 'payment_failed' },
    ]);
  });

  it.each(['succeeded', 'failed'] as const)(
    'is sent once when two jobs find that the charge %s',
    async (status) => {
      const { client, needId } = await createAttemptedNeed(server, 'stay_pending');
      server.paymentGateway.resolvePendingCharges(status);
      const runJob = () => reconcilePayment(server.dependencies, { needId, lookupIndex: 0 });

      await runDuringTransaction(
        server,
        ({ database }) => database.selectFrom('needs').select('id').forUpdate().execute(),
        [runJob, runJob],
      );

      expect(await listPaymentOutcomeNotifications(client)).toHaveLength(1);
    },
  );

  it.each(['succeed', 'decline', 'stay_pending'] as const)(
    'is not sent when the response to the client already said %s',
    async (behavior) => {
      const { client } = await createAttemptedNeed(server, behavior);

      await runEveryLookup();

      expect(await listPaymentOutcomeNotifications(client)).toEqual([]);
    },
  );
});
