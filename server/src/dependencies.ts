import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import type { EventBus } from './events/event-bus.js';
import type { Clock } from './gateways/clock.js';
import type { PaymentGateway } from './gateways/payment-gateway.js';
import type { PurchaseVerifier } from './gateways/purchase-verifier.js';
import type { PushGateway } from './gateways/push-gateway.js';

/** What an entry point hands in. A gateway that is absent turns its capability off. */
export interface Gateways {
  clock: Clock;
  googleKeySet: JWTVerifyGetKey;
  paymentGateway?: PaymentGateway;
  pushGateway?: PushGateway;
  purchaseVerifier?: PurchaseVerifier;
}

export interface Dependencies extends Gateways {
  config: Config;
  logger: Logger;
  database: Database;
  eventBus: EventBus;
}
