import { readFileSync } from 'node:fs';
import supertest from 'supertest';
import { AGENT_COOKIE_NAME, CSRF_HEADER_NAME } from '../../src/http/access.js';
import { issueToken } from '../../src/modules/auth/service.js';
import type { TestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/user-factories.js';
import type { Users } from './scenarios.js';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type OperationObject = { operationId: string; parameters?: { name: string; in: string }[] };

export type Operation = (typeof operations)[number];

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const paths: Record<string, Record<Method, OperationObject>> = document.paths;

export const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters = [] }]) => ({
    operationId,
    method: method as Method,
    path,
    queryNames: parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
  })),
);

/** A request that succeeds for the caller who is entitled to it. */
export interface ValidRequest {
  params?: Record<string, unknown>;
  query?: object;
  body?: object;
  image?: Buffer;
}

export const callers = [
  'anonymous',
  'unrelatedUser',
  'otherProvider',
  'party',
  'suspendedParty',
  'agent',
] as const;
export type Caller = (typeof callers)[number];
export type Expectations = Record<Caller, 'allowed' | 401 | 403 | 404 | 409 | 422>;

export interface OperationCase {
  expectations: Expectations;
  prepare(server: TestServer): Promise<ValidRequest & { party: TestUser; otherProvider: TestUser }>;
}

export function defineCase<Scenario extends Users>(
  expectations: Expectations,
  createScenario: (server: TestServer) => Promise<Scenario>,
  partyRole: 'client' | 'provider',
  createRequest: (
    scenario: Scenario,
    server: TestServer,
  ) => ValidRequest | Promise<ValidRequest> = () => ({}),
): OperationCase {
  return {
    expectations,
    async prepare(server) {
      const scenario = await createScenario(server);
      const request = await createRequest(scenario, server);
      return { ...request, party: scenario[partyRole], otherProvider: scenario.otherProvider };
    },
  };
}

export function createUserHeaders(user: TestUser): Record<string, string> {
  return { Authorization: `Bearer ${user.token}` };
}

/** An agent with both credentials: the app's token and the back office's cookie. */
export async function createAgentHeaders(server: TestServer): Promise<Record<string, string>> {
  const agent = await createUser(server, { isAgent: true });
  const cookieToken = await issueToken(
    server.database,
    agent.id,
    'backoffice',
    server.clock.getTime(),
  );
  return {
    ...createUserHeaders(agent),
    Cookie: `${AGENT_COOKIE_NAME}=${cookieToken}`,
  };
}

export function sendRequest(
  server: TestServer,
  { method, path }: Operation,
  { params = {}, query = {}, body, image }: Omit<ValidRequest, 'body'> & { body?: object | string },
  headers: Record<string, string>,
) {
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) => String(params[name] ?? ''));
  const client = supertest(`http://127.0.0.1:${server.port}`);
  const request = client[method](url)
    .set({ ...headers, [CSRF_HEADER_NAME]: 'test' })
    .query(query);
  return image ? request.attach('photo', image, 'photo.jpg') : request.send(body);
}
