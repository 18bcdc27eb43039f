import { onlineManager } from '@tanstack/react-query';

import type { TokenStorage } from '../adapters/tokenStorage';
import { createApiClient } from './apiClient';
import { hasErrorCode } from './apiError';

const signOutTimeoutMs = 5_000;

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates run one at a time, so that a removal cannot overwrite a concurrent addition. */
function updateSignedOutTokens(
  tokenStorage: TokenStorage,
  getNewTokens: (tokens: string[]) => string[],
): Promise<void> {
  const update = lastUpdate.then(async () =>
    tokenStorage.setSignedOutTokens(getNewTokens(await tokenStorage.getSignedOutTokens())),
  );
  lastUpdate = update.catch(() => undefined);
  return update;
}

/**
 * Revokes token and the push registration that was made with it. Resolves once the server no longer
 * accepts token. It uses a client of its own, so a 401 cannot end the current session.
 */
async function sendSignOut(apiUrl: string, token: string): Promise<void> {
  try {
    const api = createApiClient({ baseUrl: apiUrl, token });
    await api.post('/auth/sign-out', { timeoutMs: signOutTimeoutMs });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
}

/** Sends the sign-out of token, or stores token for sendPendingSignOuts if that is not possible. */
export async function sendOrStoreSignOut(
  apiUrl: string,
  tokenStorage: TokenStorage,
  token: string,
): Promise<void> {
  const storeToken = (): Promise<void> =>
    updateSignedOutTokens(tokenStorage, (tokens) => [...tokens, token]);
  await (onlineManager.isOnline() ? sendSignOut(apiUrl, token).catch(storeToken) : storeToken());
}

/** Rejects if a sign-out fails. Its token then stays stored for the next call. */
export async function sendPendingSignOuts(
  apiUrl: string,
  tokenStorage: TokenStorage,
): Promise<void> {
  for (const token of await tokenStorage.getSignedOutTokens()) {
    await sendSignOut(apiUrl, token);
    await updateSignedOutTokens(tokenStorage, (tokens) =>
      tokens.filter((otherToken) => otherToken !== token),
    );
  }
}
