import { describe, expect, it } from 'vitest';
import type { MyNeed } from '../../src/modules/needs/schemas.js';
import {
  createAwardedNeed,
  createDoneNeed,
  createOpenNeed,
  createQuotedNeed,
  postNeed,
  submitQuote,
} from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function listNeeds(client: TestUser): Promise<MyNeed[]> {
  return (await client.get('/me/needs').expect(200)).body.items;
}

async function createClientWithEveryGroup() {
  const { client } = await createDoneNeed(server);
  await createAwardedNeed(server, { client });
  await postNeed(client);
  await postNeed(client);
  await client.post(`/needs/${await postNeed(client)}/cancel`).expect(200);
  return client;
}

describe('GET /me/needs', () => {
  it('orders the groups with what waits for the client first', async () => {
    const needs = await listNeeds(await createClientWithEveryGroup());

    expect(needs.map(({ group, groupSize }) => [group, groupSize])).toEqual([
      ['waiting', 1],
      ['open', 2],
      ['open', 2],
      ['in_progress', 1],
      ['finished', 1],
    ]);
  });

  it('puts the newest need first within a group', async () => {
    const { client, needId: olderNeedId } = await createOpenNeed(server);
    const newerNeedId = await postNeed(client);

    expect((await listNeeds(client)).map(({ id }) => id)).toEqual([newerNeedId, olderNeedId]);
  });

  it('pages across groups without a gap or a repeat', async () => {
    const client = await createClientWithEveryGroup();
    const pagedNeeds: MyNeed[] = [];

    let cursor: string | null | undefined;
    do {
      const { body } = await client.get('/me/needs').query({ limit: 2, cursor });
      pagedNeeds.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);

    expect(pagedNeeds).toEqual(await listNeeds(client));
  });

  it('lists the active quote amounts, cheapest first', async () => {
    const { client, needId } = await createQuotedNeed(server, { amountCents: 25_000 });
    await submitQuote(server, await createVerifiedProvider(server), needId);

    expect(await listNeeds(client)).toMatchObject([{ quoteAmountsCents: [21_000, 25_000] }]);
  });

  it('names the awarded provider', async () => {
    const { client } = await createAwardedNeed(server);

    expect(await listNeeds(client)).toMatchObject([{ providerName: 'Νίκος Παππάς' }]);
  });

  it('groups a need past its deadline as finished before the expiry job has run', async () => {
    const { client } = await createOpenNeed(server);

    server.clock.advanceTime({ days: 4 });

    expect(await listNeeds(client)).toMatchObject([{ group: 'finished', status: 'expired' }]);
  });

  it("omits other clients' needs", async () => {
    await createOpenNeed(server);

    expect(await listNeeds(await createUser(server))).toEqual([]);
  });
});
