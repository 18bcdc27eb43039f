import type { BillingGateway, PurchaseResult } from '../src/adapters/billing';

/** Returns a gateway, as a launch of the app creates it, whose purchases end with `status`. */
type CreateGateway = (status: PurchaseResult['status']) => BillingGateway;

async function purchaseBoost(gateway: BillingGateway): Promise<string> {
  const result = await gateway.purchase('boost', 'quote-1');
  if (result.status !== 'succeeded') throw new Error(`The purchase has status ${result.status}`);
  return result.proof;
}

/** What the app relies on. Call it from the test file of every BillingGateway adapter. */
export function describeBillingContract(name: string, createGateway: CreateGateway): void {
  describe(`${name} as a BillingGateway`, () => {
    it('gives each purchase its own proof', async () => {
      const gateway = createGateway('succeeded');

      expect(await purchaseBoost(gateway)).not.toBe(await purchaseBoost(gateway));
    });

    it('resolves a declined purchase as failed', async () => {
      expect(await createGateway('failed').purchase('boost', 'quote-1')).toEqual({
        status: 'failed',
      });
    });

    it('lists no transaction for a failed purchase', async () => {
      const gateway = createGateway('failed');

      await gateway.purchase('boost', 'quote-1');

      expect(await gateway.listUnfinishedTransactions()).toEqual([]);
    });

    it('lists an unfinished purchase with its quote after a restart', async () => {
      const proof = await purchaseBoost(createGateway('succeeded'));

      const transactions = await createGateway('succeeded').listUnfinishedTransactions();

      expect(transactions).toEqual([{ quoteId: 'quote-1', proof }]);
    });

    it('stops listing only the transaction that is finished', async () => {
      const gateway = createGateway('succeeded');
      const finishedProof = await purchaseBoost(gateway);
      const proof = await purchaseBoost(gateway);

      await gateway.finishTransaction(finishedProof);

      expect(await gateway.listUnfinishedTransactions()).toEqual([{ quoteId: 'quote-1', proof }]);
    });

    it('accepts finishing a transaction twice', async () => {
      const gateway = createGateway('succeeded');
      const proof = await purchaseBoost(gateway);
      await gateway.finishTransaction(proof);

      await expect(gateway.finishTransaction(proof)).resolves.toBeUndefined();
    });
  });
}
