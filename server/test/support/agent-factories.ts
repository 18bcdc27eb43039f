import supertest from 'supertest';
import { uploadPhoto } from './photo-factories.js';
import type { TestServer } from './test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from './user-factories.js';

const reason = 'Ελέγξαμε τα στοιχεία της υπόθεσης.';

export async function sendSignIn(server: TestServer, subject: string, claims?: object) {
  const idToken = await server.signIdToken(subject, { ...claims });
  return server.anonymous.post('/backoffice/api/sign-in', { idToken });
}

type TestAgent = Awaited<ReturnType<typeof signInAgent>>;

/** Paths are relative to /backoffice/api. */
export async function signInAgent(server: TestServer, user?: TestUser) {
  const { id, authSubject } =
    user ?? (await createUser(server, { isAgent: true, displayName: 'Δήμητρα Αλεξίου' }));
  const response = await sendSignIn(server, authSubject);
  const [cookie] = String(response.get('Set-Cookie')).split(';');
  const http = supertest
    .agent(`http://127.0.0.1:${server.port}/backoffice/api`)
    .set('Cookie', cookie);
  const post = (path: string, body?: object) =>
    http.post(path).set('X-Requested-With', 'test').send(body);
  return {
    id,
    http,
    post,
    get: (path: string) => http.get(path),
    decide: (casePath: string, action: string) => post(`${casePath}/decisions`, { action, reason }),
  };
}

export async function createVerificationCase(server: TestServer, userColumns: object = {}) {
  server.clock.advanceTime({ minutes: 1 });
  const provider = await createVerifiedProvider(server, { verification: 'none' }, userColumns);
  const idPhoto = await uploadPhoto(provider);
  await provider.post('/me/verification', { idPhoto }).expect(201);
  const { id } = await server.database
    .selectFrom('verifications')
    .select('id')
    .where('userId', '=', provider.id)
    .executeTakeFirstOrThrow();
  return { provider, idPhoto, id, path: `/verifications/${id}` };
}

export async function listIds(agent: TestAgent, path: string): Promise<string[]> {
  const response = await agent.get(path).expect(200);
  return response.body.items.map((item: { id: string }) => item.id);
}

export async function listAuditActions(agent: TestAgent, query = ''): Promise<string[]> {
  const response = await agent.get(`/audit-log${query}`).expect(200);
  return response.body.items.map((entry: { action: string }) => entry.action);
}
