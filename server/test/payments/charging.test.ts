import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  getNeedStatus,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import {
  createAttemptedNeed,
  listChargeStatuses,
  listPaymentStatuses,
} from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

describe('a successful payment', () => {
  it('charges exactly the accepted amount', async () => {
    const { needId } = await createPaidNeed(server, { amountCents: 19_999 });

    expect(server.paymentGateway.charges).toMatchObject([{ needId, amountCents: 19_999 }]);
  });

  it("answers with the gateway's reference", async () => {
    const { payment } = await createAttemptedNeed(server, 'succeed');

    expect(payment).toMatchObject({
      status: 'succeeded',
      currency: 'EUR',
      providerRef: server.paymentGateway.charges[0]?.providerRef,
    });
  });

  it('makes the need paid', async () => {
    const { needId } = await createPaidNeed(server);

    expect(await getNeedStatus(server, needId)).toBe('paid');
  });

  it('notifies the provider', async () => {
    const { provider } = await createPaidNeed(server);

    expect(await listNotificationKinds(server, provider)).toContain('paid');
  });

  it('is not charged again by a repeated request', async () => {
    const { client, needId, payment } = await createAttemptedNeed(server, 'succeed');
    const charge = vi.spyOn(server.paymentGateway, 'charge');

    await client.post(`/needs/${needId}/payments`).expect(201, payment);

    expect(charge).not.toHaveBeenCalled();
  });

  it('is open to a suspended client', async () => {
    const { client, needId } = await createCompletedNeed(server);
    await server.database
      .updateTable('users')
      .set({ suspensionReason: 'spam' })
      .where('id', '=', client.id)
      .execute();

    await client.post(`/needs/${needId}/payments`).expect(201);
  });
});

describe('20 simultaneous payments', () => {
  async function paySimultaneously() {
    const scenario = await createCompletedNeed(server);
    const sendPayment = () =>
      scenario.client.post(`/needs/${scenario.needId}/payments`).expect(201);
    await Promise.all(Array.from({ length: 20 }, sendPayment));
    return scenario;
  }

  it('make one charge and one payment', async () => {
    const { needId } = await paySimultaneously();

    expect(listChargeStatuses(server)).toEqual(['succeeded']);
    expect(await listPaymentStatuses(server, needId)).toEqual(['succeeded']);
  });

  it('raise completedCount by one', async () => {
    const { client, provider } = await paySimultaneously();

    expect((await client.get(`/providers/${provider.id}`)).body.completedCount).toBe(1);
  });
});

describe('the gateway call', () => {
  async function runDuringCharge<Result>(callback: (needId: string) => Promise<Result>) {
    const { client, needId } = await createCompletedNeed(server);
    let result: Result | undefined;
    vi.spyOn(server.paymentGateway, 'charge').mockImplementation(async () => {
      result = await callback(needId);
      return { providerRef: 'ref', status: 'succeeded' };
    });
    await client.post(`/needs/${needId}/payments`).expect(201);
    return result;
  }

  it('starts after the pending payment is committed', async () => {
    const statuses = await runDuringCharge((needId) => listPaymentStatuses(server, needId));

    expect(statuses).toEqual(['pending']);
  });

  it("does not hold the need's lock", async () => {
    const lockedNeeds = await runDuringCharge(() =>
      server.database.selectFrom('needs').select('id').forUpdate().skipLocked().execute(),
    );

    expect(lockedNeeds).toHaveLength(1);
  });

  it("is abandoned after the gateway's timeout", async () => {
    const { client, needId } = await createCompletedNeed(server);
    vi.spyOn(server.paymentGateway, 'charge').mockReturnValue(new Promise(() => {}));

    const response = await client.post(`/needs/${needId}/payments`);

    expect(response.body.status).toBe('pending');
  });
});

describe('a decline', () => {
  it('marks the payment failed', async () => {
    const { payment } = await createAttemptedNeed(server, 'decline');

    expect(payment.status).toBe('failed');
  });

  it('keeps the need completed and payable', async () => {
    const { client, needId } = await createAttemptedNeed(server, 'decline');

    expect((await client.get(`/needs/${needId}`)).body).toMatchObject({
      status: 'completed',
      allowedActions: expect.arrayContaining(['pay']),
    });
  });

  it('permits another attempt', async () => {
    const { client, needId } = await createAttemptedNeed(server, 'decline');

    await client.post(`/needs/${needId}/payments`);

    expect(await listPaymentStatuses(server, needId)).toEqual(['failed', 'succeeded']);
  });
});

describe('a timeout', () => {
  it('leaves the payment pending and the need completed', async () => {
    const { needId, payment } = await createAttemptedNeed(server, 'timeout');

    expect(payment.status).toBe('pending');
    expect(await getNeedStatus(server, needId)).toBe('completed');
  });

  it('is charged by the retry when the first call never arrived', async () => {
    const { client, needId } = await createAttemptedNeed(server, 'timeout');

    await client.post(`/needs/${needId}/payments`);

    expect(await listPaymentStatuses(server, needId)).toEqual(['succeeded']);
  });

  it('after a successful charge is paid by the retry without a second charge', async () => {
    const { client, needId } = await createAttemptedNeed(server, 'charge_then_timeout');
    const charge = vi.spyOn(server.paymentGateway, 'charge');

    await client.post(`/needs/${needId}/payments`);

    expect(charge).not.toHaveBeenCalled();
    expect(await getNeedStatus(server, needId)).toBe('paid');
  });

  it("is not charged again while the retry's lookup fails", async () => {
    const { client, needId } = await createAttemptedNeed(server, 'timeout');
    vi.spyOn(server.paymentGateway, 'findCharge').mockRejectedValue(new Error('lookup timed out'));

    await client.post(`/needs/${needId}/payments`).expect(201);

    expect(listChargeStatuses(server)).toEqual([]);
  });
});

describe('a refused payment', () => {
  it('answers 409 before the need is completed', async () => {
    const { client, needId } = await createDoneNeed(server);

    await client.post(`/needs/${needId}/payments`).expect(409);
  });

  it('answers 409 to the provider', async () => {
    const { provider, needId } = await createCompletedNeed(server);

    await provider.post(`/needs/${needId}/payments`).expect(409);
  });

  it('answers 404 to an unrelated user', async () => {
    const { needId } = await createCompletedNeed(server);
    const unrelatedUser = await createUser(server);

    await unrelatedUser.post(`/needs/${needId}/payments`).expect(404);
  });

  it('answers 400 when the id is not a UUID', async () => {
    const client = await createUser(server);

    await client.post('/needs/1/payments').expect(400);
  });
});
