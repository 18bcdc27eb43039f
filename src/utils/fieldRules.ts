import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmountCents } from './amount';
import { parseGreekPhone } from './phone';
import { countCodePoints } from './text';

interface LengthLimits {
  min?: number;
  max: number;
}

interface AmountLimits {
  min: number;
  max: number;
  maxMessage?: string;
}

export interface FieldRules {
  /** Trimmed text, with its length in code points. */
  text: (limits: LengthLimits) => z.ZodType<string, string>;
  /** A typed amount, parsed to cents. The limits are in cents. */
  amount: (limits: AmountLimits) => z.ZodType<number, string>;
  /** A Greek phone number, parsed to E.164. */
  phone: () => z.ZodType<string, string>;
  /** One of options. The field holds null until the user chooses. */
  choice: <Option extends string>(
    options: readonly Option[],
    message?: string,
  ) => z.ZodType<Option, Option | null>;
}

export function createFieldRules(
  t: TFunction<'validation'>,
  formatMoney: (cents: number) => string,
): FieldRules {
  return {
    text: ({ min = 0, max }) =>
      z
        .string()
        .trim()
        .refine((text) => min === 0 || text !== '', t('required'))
        .refine((text) => countCodePoints(text) >= min, t('tooShort', { min }))
        .refine((text) => countCodePoints(text) <= max, t('tooLong', { max })),
    amount: ({ min, max, maxMessage }) =>
      z
        .string()
        .transform(parseAmountCents)
        .pipe(
          z
            .number(t('amountInvalid'))
            .min(min, t('amountTooLow', { amount: formatMoney(min) }))
            .max(max, maxMessage ?? t('amountTooHigh', { amount: formatMoney(max) })),
        ),
    phone: () =>
      z
        .string()
        .transform(parseGreekPhone)
        .pipe(z.string(t('phoneInvalid'))),
    choice: <Option extends string>(options: readonly Option[], message = t('choiceRequired')) =>
      z.custom<Option | null>().pipe(z.literal(options, message)),
  };
}
