import { describe, expect, it } from 'vitest';
import { runJobsAfter } from '../support/jobs.js';
import { createCompletedNeed, createQuotedNeed } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { listPaymentStatuses } from '../support/payment-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({
  gateways: { paymentGateway: undefined, purchaseVerifier: undefined },
});

describe('without a PaymentGateway', () => {
  it('answers a payment with 503 and stores nothing', async () => {
    const { client, needId } = await createCompletedNeed(server);

    const response = await client.post(`/needs/${needId}/payments`);

    expect(response.body).toMatchObject({ status: 503, code: 'payments_unavailable' });
    expect(await listPaymentStatuses(server, needId)).toEqual([]);
  });

  it('sends no payment reminder', async () => {
    const { client } = await createCompletedNeed(server);

    await runJobsAfter(server, { days: 2 });

    expect(await listNotificationKinds(server, client)).not.toContain('payment_reminder');
  });
});

describe('without a PurchaseVerifier', () => {
  it.each(['boost', 'boost/confirm'])('answers %s with 503', async (path) => {
    const { provider, quoteId } = await createQuotedNeed(server);

    const response = await provider.post(`/quotes/${quoteId}/${path}`, {
      proof: 'fake-store:boost:1',
    });

    expect(response.body).toMatchObject({ status: 503, code: 'boost_unavailable' });
  });
});
