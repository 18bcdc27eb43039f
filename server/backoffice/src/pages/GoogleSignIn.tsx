import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import { CircleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../components/QueryView';
import { useGoogleClientId } from '../hooks/use-agent';
import type { SignInControlProps } from './SignInPage';

export function GoogleSignIn({ onIdToken }: SignInControlProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const clientIdQuery = useGoogleClientId();
  const handleError = (): void => setHasFailed(true);

  return (
    <QueryView query={clientIdQuery}>
      {(clientId) => (
        <GoogleOAuthProvider
          clientId={clientId}
          locale={i18n.language}
          onScriptLoadError={handleError}
        >
          {hasFailed && (
            <p className="notice tone-danger" role="alert">
              <CircleAlert />
              {t('signIn.googleFailed')}
            </p>
          )}
          <GoogleLogin
            size="large"
            shape="pill"
            containerProps={{ className: 'google-button' }}
            onSuccess={({ credential }) => credential && onIdToken(credential)}
            onError={handleError}
          />
        </GoogleOAuthProvider>
      )}
    </QueryView>
  );
}
