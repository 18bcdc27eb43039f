import { useMemo, useState, type ReactElement } from 'react';

import type { Adapters } from '../src/adapters/adapters';
import { App } from '../src/App';
import { AccountPicker } from './AccountPicker';
import type { DevEnvironment } from './devEnvironment';
import { useFakeStore } from './useFakeStore';

interface SignInRequest {
  resolve: (idToken: string | null) => void;
}

/** The app with an account picker in place of Google and a fake store. */
export function DevApp({ apiUrl, adapters }: DevEnvironment): ReactElement {
  const [signInRequest, setSignInRequest] = useState<SignInRequest | null>(null);
  const { billing, storeSheet } = useFakeStore();

  const devAdapters = useMemo<Adapters>(
    () => ({
      ...adapters,
      billing,
      googleSignIn: {
        requestIdToken: () => new Promise((resolve) => setSignInRequest({ resolve })),
      },
    }),
    [adapters, billing],
  );

  return (
    <App apiUrl={apiUrl} adapters={devAdapters}>
      {signInRequest && (
        <AccountPicker
          apiUrl={apiUrl}
          onFinish={(idToken) => {
            setSignInRequest(null);
            signInRequest.resolve(idToken);
          }}
        />
      )}
      {storeSheet}
    </App>
  );
}
