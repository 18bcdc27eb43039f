import { randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import type { Insertable } from 'kysely';
import { HERAKLION } from '../../dev/accounts.js';
import type { ProviderProfiles, Users } from '../../src/database/generated/schema.js';
import { issueToken } from '../../src/modules/auth/service.js';
import { createApiClient, type ApiClient } from './api-client.js';
import type { TestServer } from './test-server.js';

export interface TestUser extends ApiClient {
  id: string;
  token: string;
  authSubject: string;
}

export async function createUser(
  server: TestServer,
  columns: Partial<Insertable<Users>> = {},
): Promise<TestUser> {
  const now = server.clock.getTime();
  const authSubject = columns.authSubject ?? randomUUID();
  const { id } = await server.database
    .insertInto('users')
    .values({
      authSubject,
      displayName: 'Ελένη Μαρκάκη',
      phone: '+306912345678',
      createdAt: now,
      ...columns,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await issueToken(server.database, id, 'app', now);
  return { id, token, authSubject, ...createApiClient(server.port, token) };
}

/** A technical provider based in Heraklion, with a radius of 30 km. */
export async function createVerifiedProvider(
  server: TestServer,
  profileColumns: Partial<Insertable<ProviderProfiles>> = {},
  userColumns: Partial<Insertable<Users>> = {},
): Promise<TestUser> {
  const provider = await createUser(server, {
    displayName: 'Νίκος Παππάς',
    phone: '+306987654321',
    isProvider: true,
    ...userColumns,
  });
  await server.database
    .insertInto('providerProfiles')
    .values({
      userId: provider.id,
      categories: ['technical'],
      bio: 'Υδραυλικά και θέρμανση από το 2009.',
      baseLat: HERAKLION.lat,
      baseLng: HERAKLION.lng,
      radiusKm: 30,
      verification: 'verified',
      ...profileColumns,
    })
    .execute();
  return provider;
}

export async function signIn(server: TestServer, subject: string, claims?: JWTPayload) {
  const idToken = await server.signIdToken(subject, claims);
  return server.anonymous.post('/auth/google', { idToken });
}
