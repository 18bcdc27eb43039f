import type { PaymentBehavior } from './fake-payment-gateway.js';
import { createCompletedNeed } from './need-factories.js';
import type { TestServer } from './test-server.js';

/** A completed need after one payment attempt. Later attempts succeed. */
export async function createAttemptedNeed(server: TestServer, behavior: PaymentBehavior) {
  const scenario = await createCompletedNeed(server);
  server.paymentGateway.behavior = behavior;
  const response = await scenario.client.post(`/needs/${scenario.needId}/payments`).expect(201);
  server.paymentGateway.behavior = 'succeed';
  return { ...scenario, payment: response.body };
}

export async function listPaymentStatuses(server: TestServer, needId: string) {
  const payments = await server.database
    .selectFrom('payments')
    .select('status')
    .where('needId', '=', needId)
    .orderBy('createdAt')
    .execute();
  return payments.map((payment) => payment.status);
}

export function listChargeStatuses(server: TestServer) {
  return server.paymentGateway.charges.map((charge) => charge.status);
}
