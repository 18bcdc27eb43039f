import type { Language } from '../i18n/language';

export interface NumberFormatters {
  /** 1.250 € or €1,250. Cents appear only when there are some. */
  formatMoney: (cents: number) => string;
  /** Always with cents, as on a receipt. */
  formatExactMoney: (cents: number) => string;
  /** The text of an amount field: no currency sign and no grouping. */
  formatAmountInput: (cents: number) => string;
  formatRating: (average: number) => string;
  formatNumber: (value: number) => string;
  /** Whole kilometres, at least 1, because a need's point is rounded to about 1 km. */
  formatDistance: (distanceKm: number) => string;
}

const localeTags: Record<Language, string> = { el: 'el-GR', en: 'en-GB' };
const euroOptions: Intl.NumberFormatOptions = { style: 'currency', currency: 'EUR' };
const kilometreUnits: Record<Language, string> = { el: 'χλμ.', en: 'km' };

export function createNumberFormatters(language: Language): NumberFormatters {
  const createFormat = (
    digitCount: number,
    options?: Intl.NumberFormatOptions,
  ): Intl.NumberFormat =>
    new Intl.NumberFormat(localeTags[language], {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
      ...options,
    });
  const createAmountFormatter = (
    options: Intl.NumberFormatOptions,
  ): ((cents: number) => string) => {
    const wholeFormat = createFormat(0, options);
    const fractionalFormat = createFormat(2, options);
    return (cents) => (cents % 100 === 0 ? wholeFormat : fractionalFormat).format(cents / 100);
  };
  const exactMoneyFormat = createFormat(2, euroOptions);
  const integerFormat = createFormat(0);
  const ratingFormat = createFormat(1);

  return {
    formatMoney: createAmountFormatter(euroOptions),
    formatExactMoney: (cents) => exactMoneyFormat.format(cents / 100),
    formatAmountInput: createAmountFormatter({ useGrouping: false }),
    formatRating: (average) => ratingFormat.format(average),
    formatNumber: (value) => integerFormat.format(value),
    formatDistance: (distanceKm) =>
      `${integerFormat.format(Math.max(1, distanceKm))} ${kilometreUnits[language]}`,
  };
}
