import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/apiError';

/** Returns a function that translates any error into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    // A newer server may send a code that this version has no translation for.
    (error) => (error instanceof ApiError ? t([error.code, 'unknown']) : t('unknown')),
    [t],
  );
}
