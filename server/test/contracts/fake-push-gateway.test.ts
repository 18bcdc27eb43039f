import { FakePushGateway } from '../../dev/fake-push-gateway.js';
import { describePushGatewayContract } from './push-gateway-contract.js';

describePushGatewayContract('FakePushGateway', () => {
  const gateway = new FakePushGateway();
  return { gateway, listPushes: async () => gateway.sends };
});
