import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Schemas } from '../api/types';
import { el } from './el';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type Language = Schemas['Locale'];

const STORAGE_KEY = 'timio.backoffice.language';

export const languageNames: Record<Language, string> = { el: 'Ελληνικά', en: 'English' };

export function initializeI18n(): void {
  const preferredLanguage = localStorage.getItem(STORAGE_KEY) ?? navigator.language;
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  void i18next.use(initReactI18next).init({
    resources: { el: { translation: el }, en: { translation: en } },
    lng: preferredLanguage.startsWith('el') ? 'el' : 'en',
    interpolation: { escapeValue: false },
  });
}

export function changeLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}
