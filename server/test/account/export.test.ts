import { describe, expect, it } from 'vitest';
import { createPaidNeed, createQuotedNeed, needInput } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';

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
});
