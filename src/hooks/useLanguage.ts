import { useTranslation } from 'react-i18next';

import { setLanguage } from '../i18n/i18n';
import { isLanguage, type Language } from '../i18n/language';

interface LanguagePreference {
  language: Language;
  setLanguage: (language: Language) => void;
}

export function useLanguage(): LanguagePreference {
  const { i18n } = useTranslation();
  return { language: isLanguage(i18n.language) ? i18n.language : 'en', setLanguage };
}
