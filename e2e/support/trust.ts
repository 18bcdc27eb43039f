import type { APIRequestContext } from '@playwright/test';

import { uploadPhoto } from './photos';
import type { Account, TestServer } from './server';

export async function openDispute(
  party: Account,
  needId: string,
  photos: string[] = [],
): Promise<string> {
  const description = 'Ο νέος θερμοσίφωνας στάζει από τη σύνδεση από την πρώτη μέρα.';
  const dispute = await party.api.post('/needs/{id}/disputes', {
    path: { id: needId },
    body: { reason: 'quality', description, photos },
  });
  return dispute.id;
}

export async function submitDocuments(provider: Account): Promise<void> {
  const idPhoto = await uploadPhoto(provider);
  const certificatePhotos = [await uploadPhoto(provider, 30)];
  await provider.api.post('/me/verification', { body: { idPhoto, certificatePhotos } });
}

type Queue = 'disputes' | 'reports' | 'verifications';

export interface AgentApi {
  getOldestCaseId(queue: Queue): Promise<string>;
  decideCase(queue: Queue, caseId: string, action: string, reason?: string): Promise<void>;
}

/** Signs a new support agent in. `request` keeps the cookie. */
export async function createAgentApi(
  server: TestServer,
  request: APIRequestContext,
): Promise<AgentApi> {
  const apiUrl = `${server.url}/backoffice/api`;
  const options = { failOnStatusCode: true, headers: { 'X-Requested-With': 'e2e' } };
  const { authSubject: subject } = await server.createAccount({ isAgent: true });
  const tokenResponse = await request.post(`${server.url}/dev/id-token`, { data: { subject } });
  await request.post(`${apiUrl}/sign-in`, { ...options, data: await tokenResponse.json() });

  return {
    async getOldestCaseId(queue) {
      const response = await request.get(`${apiUrl}/${queue}`, options);
      return (await response.json()).items[0].id;
    },
    async decideCase(queue, caseId, action, reason) {
      const url = `${apiUrl}/${queue}/${caseId}/decisions`;
      await request.post(url, { ...options, data: { action, reason } });
    },
  };
}
