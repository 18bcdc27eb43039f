import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { languages } from '../../i18n/language';
import { languageNames } from '../../i18n/languageNames';

export function LanguageToggle(): ReactElement {
  const { t } = useTranslation('auth');
  const { language: selectedLanguage, setLanguage } = useLanguage();
  return (
    <View
      role="radiogroup"
      aria-label={t('welcome.language')}
      className="flex-row rounded-full bg-overlay"
    >
      {languages.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-label={languageNames[language].full}
            aria-checked={isSelected}
            onPress={() => setLanguage(language)}
            className="p-1 active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-9 min-w-11 items-center justify-center rounded-full px-2',
                isSelected ? 'bg-white' : 'bg-transparent',
              )}
            >
              <Text variant="caption" weight="semibold" color={isSelected ? 'primary' : 'white'}>
                {languageNames[language].short}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
