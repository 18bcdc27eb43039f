import { decodeJwt } from 'jose';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../api/client';
import { Brand } from '../components/Brand';
import { ErrorMessage } from '../components/ErrorMessage';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { useSignIn } from '../hooks/use-agent';

export interface SignInControlProps {
  onIdToken(idToken: string): void;
}

/** Shows the subject that `npm run agent -- grant` takes. */
function AccessRequest({ idToken }: { idToken: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="notice tone-warning access-request" role="alert">
      <strong>{t('signIn.notAgentTitle')}</strong>
      {t('signIn.notAgentMessage')}
      <code>{decodeJwt(idToken).sub}</code>
    </div>
  );
}

export function SignInPage({
  SignInControl,
}: {
  SignInControl: ComponentType<SignInControlProps>;
}): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  return (
    <main className="centered-page">
      <title>{`${t('signIn.title')} · Timio`}</title>
      <div className="card sign-in">
        <Brand />
        <div>
          <h1>{t('signIn.title')}</h1>
          <p className="secondary-text">{t('signIn.message')}</p>
        </div>
        {signIn.isError && getProblemCode(signIn.error) === 'forbidden' ? (
          <AccessRequest idToken={signIn.variables} />
        ) : (
          <ErrorMessage error={signIn.error} />
        )}
        <SignInControl onIdToken={signIn.mutate} />
        {signIn.isPending && (
          <p className="secondary-text" role="status">
            {t('signIn.pending')}
          </p>
        )}
      </div>
      <LanguageSwitch />
    </main>
  );
}
