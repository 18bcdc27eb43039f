import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { FieldFooter } from './FieldFooter';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export function AmountField({ hint, ...inputProps }: InputProps & { hint?: string }): ReactElement {
  const { language } = useLanguage();
  const euroSign = (
    <Text aria-hidden variant="title" color="secondary">
      €
    </Text>
  );
  return (
    <View className="gap-2">
      <Text aria-hidden variant="subheading">
        {inputProps.label}
      </Text>
      <Input
        inputMode="decimal"
        autoCorrect={false}
        maxFontSizeMultiplier={1.2}
        {...(language === 'el' ? { suffix: euroSign } : { prefix: euroSign })}
        {...inputProps}
        className="min-h-[68px] py-2 font-bold text-[32px]"
      />
      <FieldFooter error={inputProps.error} hint={hint} />
    </View>
  );
}
