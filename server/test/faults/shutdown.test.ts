import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { FakePaymentGateway } from '../support/fake-payment-gateway.js';
import { createCompletedNeed, createQuotedNeed } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Wraps a gateway method so that its calls wait until `release`. */
function suspendCalls<Parameters extends unknown[], Result>(
  method: (...parameters: Parameters) => Promise<Result>,
) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const suspendedMethod = vi.fn(async (...parameters: Parameters) => {
    await released;
    return method(...parameters);
  });
  const waitForCall = () => vi.waitUntil(() => suspendedMethod.mock.calls.length > 0, 30_000);
  return { suspendedMethod, release, waitForCall };
}

describe('stopping an instance', () => {
  it('finishes a request in progress', async () => {
    const { client, needId } = await createCompletedNeed(server);
    const charge = suspendCalls(server.paymentGateway.charge.bind(server.paymentGateway));
    const paymentGateway = Object.assign(new FakePaymentGateway(), {
      timeoutMs: 30_000,
      charge: charge.suspendedMethod,
    });
    const instance = await server.startInstance({ gateways: { paymentGateway } });
    const payment = createApiClient(instance.port, client.token)
      .post(`/needs/${needId}/payments`)
      .then();
    await charge.waitForCall();

    const stopped = instance.stop();
    charge.release();
    await stopped;

    expect((await payment).body).toMatchObject({ status: 'succeeded' });
  });

  it('finishes a job in progress', async () => {
    await createQuotedNeed(server);
    const send = suspendCalls(server.pushGateway.send.bind(server.pushGateway));
    const pushGateway = { register: async () => {}, send: send.suspendedMethod };
    const instance = await server.startInstance({ gateways: { pushGateway }, runsJobs: true });
    await send.waitForCall();

    const stopped = instance.stop();
    send.release();
    await stopped;

    const unfinishedJobs = await server.pool.query(
      'select from graphile_worker.jobs where attempts > 0',
    );
    expect(unfinishedJobs.rowCount).toBe(0);
  });
});
