import { FakePaymentGateway } from '../support/fake-payment-gateway.js';
import { describePaymentGatewayContract } from './payment-gateway-contract.js';

describePaymentGatewayContract('FakePaymentGateway', () => {
  const gateway = new FakePaymentGateway();
  return {
    gateway,
    setOutcome(outcome) {
      gateway.behavior = outcome;
    },
  };
});
