import { describe, expect, it } from 'vitest';
import { createLocalIdTokens } from '../../dev/local-id-tokens.js';
import { createApiClient } from '../support/api-client.js';
import { authenticateToken } from '../../src/modules/auth/service.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, signIn } from '../support/user-factories.js';

const server = useTestServer();

describe('Google sign-in', () => {
  it('creates a user without a name on first sign-in', async () => {
    const response = await signIn(server, 'new-subject');

    expect(response.body.user).toMatchObject({ displayName: null, phone: null, isProvider: false });
  });

  it('finds the same user on the next sign-in', async () => {
    const firstResponse = await signIn(server, 'subject');
    const secondResponse = await signIn(server, 'subject');

    expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
  });

  it('returns a bearer token that identifies the user', async () => {
    const { body } = await signIn(server, 'subject');

    const response = await createApiClient(server.port, body.token).get('/me');

    expect(response.body).toEqual(body.user);
  });

  it('accepts the issuer without its scheme', async () => {
    const response = await signIn(server, 'subject', { iss: 'accounts.google.com' });

    expect(response.status).toBe(200);
  });

  it.each([
    ['the wrong audience', { aud: 'another-app' }],
    ['the wrong issuer', { iss: 'https://accounts.example.com' }],
    ['a past expiry', { exp: 1 }],
    ['no subject', { sub: undefined }],
  ])('rejects an ID token with %s', async (_description, claims) => {
    const response = await signIn(server, 'subject', claims);

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_id_token' });
  });

  it('rejects an ID token signed with another key', async () => {
    const otherIssuer = await createLocalIdTokens(server.clock);
    const idToken = await otherIssuer.signIdToken('subject');

    const response = await server.anonymous.post('/auth/google', { idToken });

    expect(response.body).toMatchObject({ status: 401, code: 'invalid_id_token' });
  });
});

describe('bearer tokens', () => {
  it('answers 401 without a token', async () => {
    const response = await server.anonymous.get('/me');

    expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('gives each token of a batch its own user', async () => {
    const [first, second] = [await createUser(server), await createUser(server)];

    const results = await Promise.allSettled(
      [second.token, 'unknown', first.token, second.token].map((token) =>
        authenticateToken(server.dependencies, token, 'app'),
      ),
    );

    expect(results).toMatchObject([
      { value: { id: second.id } },
      { status: 'rejected' },
      { value: { id: first.id } },
      { value: { id: second.id } },
    ]);
  });

  it('stores no token in clear', async () => {
    const user = await createUser(server);

    const { rows } = await server.pool.query('select token_hash from auth_tokens');

    expect(rows[0].token_hash.includes(user.token)).toBe(false);
  });

  it('rejects a token after 90 days', async () => {
    const user = await createUser(server);
    server.clock.advanceTime({ days: 90, seconds: 1 });

    expect((await user.get('/me')).status).toBe(401);
  });

  it('rejects a token after sign-out', async () => {
    const user = await createUser(server);
    await user.post('/auth/sign-out').expect(204);

    expect((await user.get('/me')).status).toBe(401);
  });

  it("keeps the user's other devices signed in after sign-out", async () => {
    const user = await createUser(server);
    const { body } = await signIn(server, user.authSubject);
    await user.post('/auth/sign-out').expect(204);

    expect((await createApiClient(server.port, body.token).get('/me')).status).toBe(200);
  });
});
