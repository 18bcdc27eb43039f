import { describe, expect, it } from 'vitest';
import { needInput } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

function postWithKey(client: TestUser, fields: object = {}) {
  return client.post('/needs', { ...needInput, ...fields }).set('Idempotency-Key', 'submission-1');
}

describe('Idempotency-Key', () => {
  it('returns the first response to a repeated request', async () => {
    const client = await createUser(server);
    const firstResponse = await postWithKey(client).expect(201);

    expect((await postWithKey(client)).body).toEqual(firstResponse.body);
  });

  it('writes once for simultaneous requests', async () => {
    const client = await createUser(server);

    await Promise.all(Array.from({ length: 5 }, () => postWithKey(client).expect(201)));

    expect(await server.database.selectFrom('needs').select('id').execute()).toHaveLength(1);
  });

  it('refuses the key for a different body', async () => {
    const client = await createUser(server);
    await postWithKey(client).expect(201);

    const response = await postWithKey(client, { budgetCents: 40_000 });

    expect(response.body).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('frees the key of a refused request', async () => {
    const client = await createUser(server);
    await postWithKey(client, { lat: 51.5, lng: 0 }).expect(422);

    expect((await postWithKey(client)).status).toBe(201);
  });

  it("keeps each user's keys apart", async () => {
    const firstResponse = await postWithKey(await createUser(server));
    const secondResponse = await postWithKey(await createUser(server)).expect(201);

    expect(secondResponse.body.id).not.toBe(firstResponse.body.id);
  });
});
