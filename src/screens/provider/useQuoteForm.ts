import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldRules } from '../../hooks/useFieldRules';
import { useFormatters } from '../../hooks/useFormatters';
import type { Quote } from '../../hooks/useQuotes';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { getAthensToday } from '../../utils/calendarDate';

type QuoteFields<Amount> = { amountCents: Amount; message: string; startDate: string };

/** An earlier quote or a stored draft can hold a start date that has passed. */
export function clampToToday(calendarDate: string): string {
  const today = getAthensToday();
  return calendarDate > today ? calendarDate : today;
}

/** A form prefilled from `previousQuote`, which is the active quote or a withdrawn one. */
export function useQuoteForm(
  budgetCents: number,
  previousQuote: Quote | null,
): ZodForm<QuoteFields<string>, QuoteFields<number>> {
  const { t } = useTranslation('provider');
  const { formatMoney, formatAmountInput } = useFormatters();
  const rules = useFieldRules();

  return useZodForm(
    z.object({
      amountCents: rules.amount({
        min: limits.quoteAmountCents.min,
        max: budgetCents,
        maxMessage: t('quoteForm.aboveBudget', { amount: formatMoney(budgetCents) }),
      }),
      message: rules.text(limits.quoteMessageLength),
      startDate: z.string().transform(clampToToday),
    }),
    {
      amountCents: previousQuote ? formatAmountInput(previousQuote.amountCents) : '',
      message: previousQuote?.message ?? '',
      startDate: previousQuote?.startDate ?? getAthensToday(),
    },
  );
}
