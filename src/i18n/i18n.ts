import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { el } from './el';
import { en } from './en';
import { isLanguage, type Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const languageStorageKey = 'timio.language';

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { el, en },
  lng: getDeviceLanguage(),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

/** Applies the language that the user last chose, if any. */
export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(languageStorageKey).catch(() => null);
  if (isLanguage(storedLanguage)) {
    await i18n.changeLanguage(storedLanguage);
  }
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  void AsyncStorage.setItem(languageStorageKey, language);
}
