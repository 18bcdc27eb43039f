import type { Language } from './language';

/** Each language is named in itself, so that it can be found from the other one. */
export const languageNames: Record<Language, { full: string; short: string }> = {
  el: { full: 'Ελληνικά', short: 'ΕΛ' },
  en: { full: 'English', short: 'EN' },
};
