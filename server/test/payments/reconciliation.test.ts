import { describe, expect, it } from 'vitest';
import { runJobsAfter } from '../support/jobs.js';
import { getNeedStatus } from '../support/need-factories.js';
import {
  createAttemptedNeed,
  listChargeStatuses,
  listPaymentStatuses,
} from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function runEveryLookup() {
  for (const duration of [{ minutes: 1 }, { minutes: 10 }, { hours: 1 }, { days: 1 }]) {
    await runJobsAfter(server, duration);
  }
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
