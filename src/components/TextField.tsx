import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFooter } from './FieldFooter';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  hint?: string;
  /** Shows a counter. Longer text is kept, and refused by the form's validation. */
  characterLimit?: number;
}

export function TextField({ hint, characterLimit, ...inputProps }: TextFieldProps): ReactElement {
  const { label, error, value, multiline } = inputProps;
  return (
    <View className="gap-1.5">
      <Text aria-hidden weight="semibold">
        {label}
      </Text>
      <Input
        textAlignVertical={multiline ? 'top' : 'center'}
        {...inputProps}
        className={clsx(
          'font-regular text-[16px]',
          multiline ? 'max-h-56 min-h-32 py-3.5 leading-[22px]' : 'min-h-[52px] py-2',
        )}
      />
      <FieldFooter error={error} hint={hint} value={value} characterLimit={characterLimit} />
    </View>
  );
}
