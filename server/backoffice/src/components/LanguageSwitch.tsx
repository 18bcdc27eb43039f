import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLanguage, languageNames } from '../i18n';
import { Segments } from './Segments';

export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Segments
      label={t('navigation.language')}
      options={['el', 'en']}
      value={i18n.language === 'el' ? 'el' : 'en'}
      renderOption={(language) => <span lang={language}>{languageNames[language]}</span>}
      onChange={changeLanguage}
    />
  );
}
