import axios, { AxiosError } from 'axios';

import { createFakeApi, type FakeApi } from '../../test/fakeApi';
import { createUser } from '../../test/factories';
import { createApiClient, type ApiClient } from './apiClient';

const onUnauthorized = jest.fn();
const onNetworkError = jest.fn();
let api: FakeApi;

function createClient(): ApiClient {
  return createApiClient({
    baseUrl: 'https://api.timio.test',
    token: 'secret',
    onUnauthorized,
    onNetworkError,
  });
}

beforeEach(() => {
  api = createFakeApi();
  axios.defaults.adapter = api.adapter;
});

it('sends the token as a bearer header', async () => {
  api.on('get', '/me', createUser());
  await createClient().get('/me');
  expect(api.getRequests('get', '/me')[0]?.headers.Authorization).toBe('Bearer secret');
});

it('escapes a path parameter', async () => {
  api.on('get', '/photos/{id}', undefined);
  await createClient().get('/photos/{id}', { path: { id: '../me' } });
  expect(api.getRequests('get', '/photos/{id}')[0]?.path.id).toBe('..%2Fme');
});

it('rejects with the code and field errors of a problem', async () => {
  const errors = [{ field: 'phone', code: 'invalid_phone' }];
  api.fail('patch', '/me', { status: 400, code: 'validation_failed', errors });
  await expect(createClient().patch('/me', { body: { phone: '1' } })).rejects.toMatchObject({
    code: 'validation_failed',
    status: 400,
    fieldErrors: errors,
  });
});

it('rejects with the code unknown for an error page of a proxy', async () => {
  axios.defaults.adapter = (config) => {
    const response = { config, status: 502, statusText: '', headers: {}, data: '<html>' };
    return Promise.reject(new AxiosError('Bad Gateway', undefined, config, undefined, response));
  };
  await expect(createClient().get('/me')).rejects.toMatchObject({ code: 'unknown', status: 502 });
});

it('reports a 401', async () => {
  api.fail('get', '/me', { status: 401, code: 'unauthenticated' });
  await expect(createClient().get('/me')).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('reports a request without a response', async () => {
  api.drop('get', '/me');
  await expect(createClient().get('/me')).rejects.toMatchObject({ code: 'network' });
  expect(onNetworkError).toHaveBeenCalledTimes(1);
});

it('does not report a cancelled request as a network error', async () => {
  await expect(createClient().get('/me', { signal: AbortSignal.abort() })).rejects.toThrow();
  expect(onNetworkError).not.toHaveBeenCalled();
});

it('uses TLS for the socket of an https address', () => {
  expect(createClient().socketUrl).toBe('wss://api.timio.test/ws');
});
