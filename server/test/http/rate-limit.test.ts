import { describe, expect, it, onTestFinished } from 'vitest';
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
