import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

export interface GoogleSignIn {
  /** Resolves to a Google ID token, or to null if the user cancels. */
  requestIdToken: () => Promise<string | null>;
}

const googleEndpoints = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Signs in with the authorization code flow and PKCE, as the OAuth client of this platform. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;

  async function requestIdToken(): Promise<string | null> {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'profile'],
      usePKCE: true,
      extraParams: { prompt: 'select_account' },
    });
    const result = await request.promptAsync(googleEndpoints);
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw result.error ?? new Error('Google authorization failed without an error code');
    }
    if (result.type !== 'success') {
      return null;
    }

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      googleEndpoints,
    );
    if (!idToken) {
      throw new Error('Google token response has no id_token');
    }
    return idToken;
  }

  return { requestIdToken };
}
