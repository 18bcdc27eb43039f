import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { RecordedPush } from '../../dev/fake-push-gateway.js';
import type { PushGateway } from '../../src/gateways/push-gateway.js';

interface PushGatewayFixture {
  gateway: PushGateway;
  /** The pushes that the vendor has accepted. */
  listPushes(): Promise<RecordedPush[]>;
}

/** What the server relies on. A vendor's adapter has to pass it, as the fake does. */
export function describePushGatewayContract(name: string, createFixture: () => PushGatewayFixture) {
  describe(`${name} as a PushGateway`, () => {
    it('accepts the same token twice', async () => {
      const { gateway } = createFixture();
      await gateway.register('device-1');

      await expect(gateway.register('device-1')).resolves.toBeUndefined();
    });

    it.each([randomUUID(), null])('carries the kind and needId of a push (%#)', async (needId) => {
      const { gateway, listPushes } = createFixture();
      const userId = randomUUID();

      await gateway.send(userId, 'message', needId);

      expect(await listPushes()).toEqual([{ userId, kind: 'message', needId }]);
    });

    it('accepts 500 pushes at once', async () => {
      const { gateway, listPushes } = createFixture();

      await Promise.all(
        Array.from({ length: 500 }, () => gateway.send(randomUUID(), 'new_need', null)),
      );

      expect(await listPushes()).toHaveLength(500);
    });
  });
}
