export interface BillingGateway {
  isAvailable: boolean;
}

export const unavailableBillingGateway: BillingGateway = { isAvailable: false };
