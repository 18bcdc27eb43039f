import type { Gateways } from '../src/dependencies.js';
import { FakePaymentGateway } from '../test/support/fake-payment-gateway.js';
import { AdjustableClock } from './adjustable-clock.js';
import { fakePurchaseVerifier } from './fake-purchase-verifier.js';
import { FakePushGateway } from './fake-push-gateway.js';
import { createLocalIdTokens, type LocalIdTokens } from './local-id-tokens.js';

export interface StandIns extends Gateways {
  clock: AdjustableClock;
  paymentGateway: FakePaymentGateway;
  pushGateway: FakePushGateway;
  signIdToken: LocalIdTokens['signIdToken'];
}

export async function createStandIns(): Promise<StandIns> {
  const clock = new AdjustableClock();
  const { keySet, signIdToken } = await createLocalIdTokens(clock);
  return {
    clock,
    googleKeySet: keySet,
    signIdToken,
    paymentGateway: new FakePaymentGateway(),
    pushGateway: new FakePushGateway(),
    purchaseVerifier: fakePurchaseVerifier,
  };
}
