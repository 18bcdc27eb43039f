import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFieldRules, type FieldRules } from '../utils/fieldRules';
import { useFormatters } from './useFormatters';

export type { FieldRules };

/** Returns builders of zod field schemas whose messages are in the current language. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation('validation');
  const { formatMoney } = useFormatters();
  return useMemo(() => createFieldRules(t, formatMoney), [t, formatMoney]);
}
