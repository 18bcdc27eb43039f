import { describe, expect, it, onTestFinished } from 'vitest';
import { enforceUserLimit } from '../../src/modules/rate-limits/service.js';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const environment = { REQUESTS_PER_MINUTE: '3' };
const server = useTestServer({ environment });

async function createUserAtLimit() {
  const user = await createUser(server);
  for (let count = 0; count < 3; count += 1) await user.get('/me').expect(200);
  return user;
}

describe('the request limit', () => {
  it('answers 429 with Retry-After past the limit', async () => {
    const user = await createUserAtLimit();

    const response = await user.get('/me');

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('says when the minute ends', async () => {
    const user = await createUserAtLimit();
    server.clock.advanceTime({ seconds: 45 });

    const response = await user.get('/me');

    // The clock keeps running, so this allows a difference of under five seconds.
    expect(Number(response.headers['retry-after'])).toBeCloseTo(15, -1);
  });

  it('starts again after a minute', async () => {
    const user = await createUserAtLimit();
    server.clock.advanceTime({ minutes: 1 });

    expect((await user.get('/me')).status).toBe(200);
  });

  it('limits the next minute too', async () => {
    const user = await createUserAtLimit();
    server.clock.advanceTime({ minutes: 1 });
    for (let count = 0; count < 3; count += 1) await user.get('/me').expect(200);

    expect((await user.get('/me')).status).toBe(429);
  });

  it('admits exactly the limit of concurrent requests to two instances', async () => {
    const secondInstance = await server.startInstance({ environment });
    onTestFinished(() => secondInstance.stop());
    const user = await createUser(server);
    const clients = [user, createApiClient(secondInstance.port, user.token)];

    const responses = await Promise.all(
      clients.flatMap((client) => Array.from({ length: 10 }, () => client.get('/me'))),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
  });

  it('admits the first requests of a batch that crosses the limit', async () => {
    const user = await createUser(server);

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => enforceUserLimit(server.dependencies, user.id)),
    );

    expect(results.map(({ status }) => status)).toEqual([
      'fulfilled',
      'fulfilled',
      'fulfilled',
      'rejected',
    ]);
  });

  it('accepts a forwarded address that is too long for a key', async () => {
    const proxiedInstance = await server.startInstance({
      environment: { TRUSTED_PROXIES: 'loopback' },
    });
    onTestFinished(() => proxiedInstance.stop());

    const response = await createApiClient(proxiedInstance.port)
      .post('/auth/google', { idToken: 'invalid' })
      .set('X-Forwarded-For', 'x'.repeat(300));

    expect(response.status).toBe(401);
  });

  it('holds across instances', async () => {
    const secondInstance = await server.startInstance({ environment });
    onTestFinished(() => secondInstance.stop());
    const user = await createUserAtLimit();

    const response = await createApiClient(secondInstance.port, user.token).get('/me');

    expect(response.status).toBe(429);
  });

  it('does not count against another user at the same address', async () => {
    await createUserAtLimit();
    const otherUser = await createUser(server);

    expect((await otherUser.get('/me')).status).toBe(200);
  });

  it('allows an IP address ten times as many sign-in attempts', async () => {
    const attemptSignIn = () => server.anonymous.post('/auth/google', { idToken: 'invalid' });
    for (let count = 0; count < 30; count += 1) await attemptSignIn().expect(401);

    expect((await attemptSignIn()).status).toBe(429);
  });
});
