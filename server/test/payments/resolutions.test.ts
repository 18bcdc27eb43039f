import { afterEach, describe, expect, it, vi } from 'vitest';
import type { DisputeResolution } from '../../src/modules/disputes/decisions.js';
import { runJobsAfter } from '../support/jobs.js';
import { createAwardedNeed, getNeedStatus } from '../support/need-factories.js';
import {
  createAttemptedNeed,
  listChargeStatuses,
  listPaymentStatuses,
} from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute, resolveDisputeAsAgent } from '../support/trust-factories.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

interface Scenario {
  client: TestUser;
  needId: string;
}

async function disputeAndResolve(
  { client, needId }: Scenario,
  resolution: DisputeResolution['resolution'],
) {
  await resolveDisputeAsAgent(server, await openDispute(client, needId), resolution);
}

describe('during a dispute', () => {
  it('refuses a payment', async () => {
    const scenario = await createAttemptedNeed(server, 'decline');
    await openDispute(scenario.client, scenario.needId);

    await scenario.client.post(`/needs/${scenario.needId}/payments`).expect(409);
  });

  it('records a charge that succeeds, and keeps the need disputed', async () => {
    const scenario = await createAttemptedNeed(server, 'charge_then_timeout');
    await openDispute(scenario.client, scenario.needId);

    await runJobsAfter(server, { minutes: 1 });

    expect(await listPaymentStatuses(server, scenario.needId)).toEqual(['succeeded']);
    expect(await getNeedStatus(server, scenario.needId)).toBe('disputed');
  });
});

describe('collection after a resolution for the provider', () => {
  it('charges the accepted amount and pays the need', async () => {
    const scenario = await createAwardedNeed(server, { amountCents: 18_000 });

    await disputeAndResolve(scenario, 'resolved_provider');
    await server.runDueJobs();

    expect(server.paymentGateway.charges).toMatchObject([{ amountCents: 18_000 }]);
    expect(await getNeedStatus(server, scenario.needId)).toBe('paid');
  });

  it.each([
    ['succeed', 'payment_succeeded'],
    ['decline', 'payment_failed'],
  ] as const)('notifies the client when the gateway is set to %s', async (behavior, kind) => {
    const scenario = await createAwardedNeed(server);
    server.paymentGateway.behavior = behavior;
    await disputeAndResolve(scenario, 'resolved_provider');

    await server.runDueJobs();

    const { body } = await scenario.client.get('/me/notifications');
    expect(body.items).toContainEqual(expect.objectContaining({ kind, needId: scenario.needId }));
  });

  it('uses a charge that had already succeeded', async () => {
    const scenario = await createAttemptedNeed(server, 'charge_then_timeout');
    const charge = vi.spyOn(server.paymentGateway, 'charge');

    await disputeAndResolve(scenario, 'resolved_provider');
    await server.runDueJobs();

    expect(charge).not.toHaveBeenCalled();
    expect(await getNeedStatus(server, scenario.needId)).toBe('paid');
  });
});

describe('refund after a resolution for the client', () => {
  it('returns a charge that succeeded', async () => {
    const scenario = await createAttemptedNeed(server, 'charge_then_timeout');

    await disputeAndResolve(scenario, 'resolved_client');
    await server.runDueJobs();

    expect(listChargeStatuses(server)).toEqual(['refunded']);
    expect(await listPaymentStatuses(server, scenario.needId)).toEqual(['refunded']);
  });

  it('returns a charge that succeeds later', async () => {
    const scenario = await createAttemptedNeed(server, 'stay_pending');
    await disputeAndResolve(scenario, 'resolved_client');
    await server.runDueJobs();

    server.paymentGateway.resolvePendingCharges('succeeded');
    await runJobsAfter(server, { minutes: 1 });

    expect(listChargeStatuses(server)).toEqual(['refunded']);
  });

  it('is not announced as a payment when the charge succeeds later', async () => {
    const scenario = await createAttemptedNeed(server, 'stay_pending');
    await disputeAndResolve(scenario, 'resolved_client');
    server.paymentGateway.resolvePendingCharges('succeeded');

    await runJobsAfter(server, { minutes: 1 });

    const { body } = await scenario.client.get('/me/notifications');
    expect(body.items).not.toContainEqual(expect.objectContaining({ kind: 'payment_succeeded' }));
  });

  it('is recorded when the response to the first refund call was lost', async () => {
    const scenario = await createAttemptedNeed(server, 'charge_then_timeout');
    await disputeAndResolve(scenario, 'resolved_client');
    await server.paymentGateway.refundCharge(server.paymentGateway.charges[0]?.providerRef ?? '');

    await runJobsAfter(server, { minutes: 1 });

    expect(await listPaymentStatuses(server, scenario.needId)).toEqual(['refunded']);
  });

  it('does nothing for a need that was never charged', async () => {
    const scenario = await createAwardedNeed(server);

    await disputeAndResolve(scenario, 'resolved_client');
    await server.runDueJobs();

    expect(await listPaymentStatuses(server, scenario.needId)).toEqual([]);
  });
});
