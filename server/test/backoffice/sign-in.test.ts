import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';
import { createVerificationCase, sendSignIn, signInAgent } from '../support/agent-factories.js';

const server = useTestServer({
  environment: { GOOGLE_CLIENT_IDS: 'phone-client', TRUSTED_PROXIES: 'loopback' },
});

it('refuses a user who is not an agent', async () => {
  const response = await sendSignIn(server, (await createUser(server)).authSubject);

  expect(response.body.code).toBe('forbidden');
  expect(response.get('Set-Cookie')).toBeUndefined();
});

it('stores nothing about an unknown subject', async () => {
  await sendSignIn(server, 'unknown-subject');

  expect(await server.database.selectFrom('users').select('id').execute()).toEqual([]);
});

it('refuses a suspended agent', async () => {
  const agent = await createUser(server, { isAgent: true, suspensionReason: 'Fraud' });

  expect((await sendSignIn(server, agent.authSubject)).body.code).toBe('account_suspended');
});

it("refuses an ID token that was issued to the phone app's client id", async () => {
  const agent = await createUser(server, { isAgent: true });

  const response = await sendSignIn(server, agent.authSubject, { aud: 'phone-client' });

  expect(response.body.code).toBe('invalid_id_token');
});

it('sets an HttpOnly, Secure and SameSite cookie over HTTPS', async () => {
  const agent = await createUser(server, { isAgent: true });

  const response = await server.anonymous
    .post('/backoffice/api/sign-in', { idToken: await server.signIdToken(agent.authSubject) })
    .set('X-Forwarded-Proto', 'https');

  expect(String(response.get('Set-Cookie')).split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/backoffice/api']),
  );
});

it('refuses a sign-in that a cross-site form could send', async () => {
  const agent = await createUser(server, { isAgent: true });
  const idToken = await server.signIdToken(agent.authSubject);

  await server.anonymous.post('/backoffice/api/sign-in').type('form').send({ idToken }).expect(400);
});

it('refuses a decision without the CSRF header', async () => {
  const { path } = await createVerificationCase(server);
  const agent = await signInAgent(server);

  await agent.http.post(`${path}/decisions`).send({ action: 'approve_verification' }).expect(403);
});

it("refuses an agent's bearer token from the phone app", async () => {
  const agent = await createUser(server, { isAgent: true });

  await agent.get('/backoffice/api/me').expect(401);
});

it('revokes the cookie on sign-out', async () => {
  const agent = await signInAgent(server);

  await agent.post('/sign-out').expect(204);

  await agent.get('/me').expect(401);
});

it('expires the cookie after 12 hours', async () => {
  const agent = await signInAgent(server);

  server.clock.advanceTime({ hours: 12 });

  await agent.get('/me').expect(401);
});
