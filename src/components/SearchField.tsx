import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-background pl-3">
      <Icon icon={Search} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        returnKeyType="search"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        className="min-h-11 min-w-0 flex-1 p-0 font-regular text-[15px] text-text"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('action.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
