import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { createGoogleSignIn } from './googleSignIn';

const mockPrompt = jest.fn();

jest.mock('expo-application', () => ({ applicationId: 'gr.timio.app' }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPrompt })),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));

const { requestIdToken } = createGoogleSignIn('client-id');

beforeEach(() => mockPrompt.mockResolvedValue({ type: 'success', params: { code: 'code' } }));

it('returns the ID token', async () => {
  expect(await requestIdToken()).toBe('id-token');
});

it('requests a code with PKCE and the redirect of the application id', async () => {
  await requestIdToken();
  expect(AuthRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      clientId: 'client-id',
      redirectUri: 'gr.timio.app:/oauthredirect',
      usePKCE: true,
    }),
  );
});

it('exchanges the code together with its verifier', async () => {
  await requestIdToken();
  expect(jest.mocked(exchangeCodeAsync).mock.calls[0]?.[0]).toMatchObject({
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('returns null for the result %j', async (result) => {
  mockPrompt.mockResolvedValue(result);
  expect(await requestIdToken()).toBeNull();
});

it('rejects after an authorization error', async () => {
  mockPrompt.mockResolvedValue({ type: 'error', params: {}, error: new Error('state_mismatch') });
  await expect(requestIdToken()).rejects.toThrow('state_mismatch');
});

it('rejects a token response without an ID token', async () => {
  (exchangeCodeAsync as jest.Mock).mockResolvedValueOnce({});
  await expect(requestIdToken()).rejects.toThrow('id_token');
});
