import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { languages } from '../../i18n/language';
import { languageNames } from '../../i18n/languageNames';
import { appearances, useAppearance } from '../../theme/useTheme';

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation('account');
  const { language, setLanguage } = useLanguage();
  const { appearance, setAppearance } = useAppearance();
  return (
    <Card>
      <View className="gap-2">
        <Text weight="semibold">{t('settings.language')}</Text>
        <SegmentedControl
          label={t('settings.language')}
          options={languages.map((value) => ({ value, label: languageNames[value].full }))}
          value={language}
          onChange={setLanguage}
        />
      </View>
      <View className="gap-2 pt-1">
        <Text weight="semibold">{t('settings.appearance')}</Text>
        <SegmentedControl
          label={t('settings.appearance')}
          options={appearances.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
      </View>
    </Card>
  );
}
