import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  createQuoteInput,
} from '../support/need-factories.js';
import { getQuoteStatus } from '../support/quote-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

function blockUser(blocker: TestUser, blocked: { id: string }) {
  return blocker.put(`/me/blocks/${blocked.id}`);
}

async function listBlocks(user: TestUser) {
  return (await user.get('/me/blocks').expect(200)).body.items;
}

describe('PUT /me/blocks/{userId}', () => {
  it.each([
    ['client', 'provider'],
    ['provider', 'client'],
  ] as const)('withdraws the active quote when the %s blocks the %s', async (blocker, blocked) => {
    const scenario = await createQuotedNeed(server);

    await blockUser(scenario[blocker], scenario[blocked]).expect(204);

    expect(await getQuoteStatus(server, scenario.quoteId)).toBe('withdrawn');
  });

  it("keeps the provider's quotes to other clients", async () => {
    const { client, provider } = await createQuotedNeed(server);
    const { quoteId } = await createQuotedNeed(server, { provider });

    await blockUser(client, provider).expect(204);

    expect(await getQuoteStatus(server, quoteId)).toBe('active');
  });

  it('leaves no active quote when one is sent at the same time', async () => {
    const { client, needId } = await createOpenNeed(server);
    const provider = await createVerifiedProvider(server);

    await Promise.all([
      provider.post(`/needs/${needId}/quotes`, createQuoteInput(server)),
      blockUser(client, provider).expect(204),
    ]);

    expect((await client.get(`/needs/${needId}`)).body.quotes).toEqual([]);
  });

  it("hides the client's open need from the provider", async () => {
    const { client, provider, needId } = await createQuotedNeed(server);

    await blockUser(client, provider).expect(204);

    await provider.get(`/needs/${needId}`).expect(404);
  });

  it('lets an awarded need continue', async () => {
    const { client, provider, needId } = await createAwardedNeed(server);

    await blockUser(client, provider).expect(204);

    await provider.post(`/needs/${needId}/mark-done`).expect(200);
  });

  it('stores a repeated block once', async () => {
    const { client, provider } = await createQuotedNeed(server);
    await blockUser(client, provider).expect(204);

    await blockUser(client, provider).expect(204);

    expect(await listBlocks(client)).toHaveLength(1);
  });

  it('refuses the signed-in user', async () => {
    const user = await createUser(server);

    await blockUser(user, user).expect(403);
  });

  it('answers 404 for an unknown user', async () => {
    await blockUser(await createUser(server), { id: randomUUID() }).expect(404);
  });
});

describe('GET /me/blocks', () => {
  it('names a provider who has quoted to the blocker', async () => {
    const { client, provider } = await createQuotedNeed(server);
    await blockUser(client, provider).expect(204);

    expect(await listBlocks(client)).toMatchObject([
      { userId: provider.id, displayName: 'Νίκος Παππάς' },
    ]);
  });

  it('does not name a client whom the provider has only seen in Browse', async () => {
    const { client } = await createOpenNeed(server);
    const provider = await createVerifiedProvider(server);
    await blockUser(provider, client).expect(204);

    expect(await listBlocks(provider)).toMatchObject([{ displayName: null }]);
  });

  it('does not show a block to the blocked user', async () => {
    const { client, provider } = await createQuotedNeed(server);
    await blockUser(client, provider).expect(204);

    expect(await listBlocks(provider)).toEqual([]);
  });

  it('continues from the cursor to earlier blocks', async () => {
    const blocker = await createUser(server);
    const firstBlocked = await createUser(server);
    await blockUser(blocker, firstBlocked).expect(204);
    server.clock.advanceTime({ minutes: 1 });
    await blockUser(blocker, await createUser(server)).expect(204);
    const { nextCursor } = (await blocker.get('/me/blocks?limit=1')).body;

    const { body } = await blocker.get(`/me/blocks?limit=1&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ userId: firstBlocked.id }], nextCursor: null });
  });

  it('does not name a client who has not accepted the quote', async () => {
    const { client, provider } = await createQuotedNeed(server);
    await blockUser(provider, client).expect(204);

    expect(await listBlocks(provider)).toMatchObject([{ displayName: null }]);
  });

  it('names a client who has accepted the quote', async () => {
    const { client, provider } = await createAwardedNeed(server);
    await blockUser(provider, client).expect(204);

    expect(await listBlocks(provider)).toMatchObject([{ displayName: 'Ελένη Μαρκάκη' }]);
  });
});

describe('DELETE /me/blocks/{userId}', () => {
  it("shows the client's open need again", async () => {
    const { client, provider, needId } = await createQuotedNeed(server);
    await blockUser(client, provider).expect(204);

    await client.delete(`/me/blocks/${provider.id}`).expect(204);

    await provider.get(`/needs/${needId}`).expect(200);
  });

  it("does not remove the other user's block", async () => {
    const { client, provider } = await createQuotedNeed(server);
    await blockUser(client, provider).expect(204);

    await provider.delete(`/me/blocks/${client.id}`).expect(204);

    expect(await listBlocks(client)).toHaveLength(1);
  });
});
