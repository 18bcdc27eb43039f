import type { Language } from '../i18n/language';
import { createDateFormatters, type DateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters, type NumberFormatters } from '../utils/numberFormatters';
import { useLanguage } from './useLanguage';

export type Formatters = NumberFormatters & DateFormatters;

// Built once: constructing an Intl format is too slow to repeat for every list row.
const formattersByLanguage: Record<Language, Formatters> = {
  el: { ...createNumberFormatters('el'), ...createDateFormatters('el') },
  en: { ...createNumberFormatters('en'), ...createDateFormatters('en') },
};

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage().language];
}
