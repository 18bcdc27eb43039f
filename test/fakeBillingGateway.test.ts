import { createFakeBillingGateway } from '../dev/fakeBillingGateway';
import { describeBillingContract } from './billingContract';

describeBillingContract('The fake store', (status) => createFakeBillingGateway(async () => status));
