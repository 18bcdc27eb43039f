import supertest from 'supertest';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(port: number, token?: string) {
  const agent = supertest.agent(`http://127.0.0.1:${port}`);
  if (token) agent.auth(token, { type: 'bearer' });
  return {
    get: (path: string) => agent.get(path),
    post: (path: string, body?: object) => agent.post(path).send(body),
    put: (path: string, body?: object) => agent.put(path).send(body),
    patch: (path: string, body?: object) => agent.patch(path).send(body),
    delete: (path: string) => agent.delete(path),
  };
}
