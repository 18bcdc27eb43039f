import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../api/client';

const explainedCodes = [
  'case_already_decided',
  'agent_is_party',
  'account_suspended',
  'invalid_id_token',
  'not_found',
  'rate_limited',
] as const;

export function ErrorMessage({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const code = explainedCodes.find((explainedCode) => explainedCode === getProblemCode(error));
  return (
    <p className="notice tone-danger" role="alert">
      <CircleAlert />
      {t(`errors.${code ?? 'unknown'}`)}
    </p>
  );
}
