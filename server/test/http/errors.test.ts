import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

describe('error responses', () => {
  it('answers an unknown route with problem+json', async () => {
    const response = await server.anonymous.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('answers 400 to malformed JSON', async () => {
    const response = await server.anonymous.post('/auth/google').type('json').send('{"idToken":');

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it('answers 400 to an id that is not a UUID', async () => {
    const user = await createUser(server);

    expect((await user.get('/needs/42')).body).toMatchObject({
      status: 400,
      errors: [{ field: 'id', code: 'invalid' }],
    });
  });

  it('answers 400 to a cursor that the server did not issue', async () => {
    const user = await createUser(server);

    expect((await user.get('/me/needs?cursor=abc')).body).toMatchObject({
      status: 400,
      errors: [{ field: 'cursor', code: 'invalid' }],
    });
  });

  it('answers 400 to a page of more than 50 rows', async () => {
    const user = await createUser(server);

    expect((await user.get('/me/needs?limit=51')).body).toMatchObject({
      errors: [{ field: 'limit', code: 'too_big' }],
    });
  });

  it('answers 413 to a body above 64 KB', async () => {
    const response = await server.anonymous.post('/auth/google', { idToken: 'x'.repeat(65_536) });

    expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
  });
});
