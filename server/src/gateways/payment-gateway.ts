export interface Charge {
  providerRef: string;
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
}

/** A rejected call has an unknown outcome: the charge may or may not exist. */
export interface PaymentGateway {
  /** How long the server waits for one call before it treats the outcome as unknown. */
  readonly timeoutMs: number;
  /** Returns the need's pending or successful charge if it has one, and otherwise charges. */
  charge(needId: string, amountCents: number): Promise<Charge>;
  /** Returns the need's latest charge. */
  findCharge(needId: string): Promise<Charge | undefined>;
  /** Refunding a charge twice refunds it once. */
  refundCharge(providerRef: string): Promise<void>;
}
