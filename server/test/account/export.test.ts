import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createPaidNeed,
  createQuotedNeed,
  needInput,
} from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute } from '../support/trust-factories.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

describe('GET /me/export', () => {
  it("returns a client's account, needs and payments", async () => {
    const { client, needId } = await createPaidNeed(server);
    const response = await client.get('/me/export').expect(200);
    expect(response.body).toMatchObject({
      account: { id: client.id, phone: '+306912345678' },
      records: {
        needs: [{ id: needId, addressText: needInput.addressText }],
        payments: [{ needId, amountCents: 21_000, status: 'succeeded' }],
      },
    });
  });

  it("returns a provider's profile and quotes", async () => {
    const { provider, needId } = await createQuotedNeed(server);
    const response = await provider.get('/me/export').expect(200);
    expect(response.body.records).toMatchObject({
      providerProfile: [{ radiusKm: 30 }],
      quotes: [{ needId, amountCents: 21_000 }],
    });
  });

  it("omits the other party's name, phone and address", async () => {
    const { provider } = await createPaidNeed(server);
    const response = await provider.get('/me/export').expect(200);
    expect(response.text).not.toMatch(/Μαρκάκη|306912345678|Δαιδάλου/);
  });

  it('returns the push tokens', async () => {
    const user = await createUser(server);
    await user.put('/me/push-token', { token: 'device-1' }).expect(204);
    const response = await user.get('/me/export').expect(200);
    expect(response.body.records.pushTokens).toEqual([{ token: 'device-1' }]);
  });

  it('returns the disputes that the user opened', async () => {
    const { client, needId } = await createAwardedNeed(server);
    await openDispute(client, needId);
    const response = await client.get('/me/export').expect(200);
    expect(response.body.records.disputes).toMatchObject([{ needId, reason: 'quality' }]);
  });
});
