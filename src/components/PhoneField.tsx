import type { ReactElement } from 'react';
import { formatWithMask, type Mask } from 'react-native-mask-input';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

const NATIONAL_MASK: Mask = [/\d/, /\d/, /\d/, ' ', /\d/, /\d/, /\d/, ' ', /\d/, /\d/, /\d/, /\d/];
const NATIONAL_NUMBER = /^\d{0,10}$/;

function removeFormatting(text: string): string {
  return text.replace(/[^\d+]/g, '').replace(/^(\+|00)30/, '');
}

/** The mask would cut a foreign or overlong number down to one that may be valid, so it is skipped. */
function applyMask(number: string): string {
  return NATIONAL_NUMBER.test(number)
    ? formatWithMask({ text: number, mask: NATIONAL_MASK }).masked
    : number;
}

interface PhoneFieldProps extends TextFieldProps {
  value: string;
  /** Receives the digits without the +30. */
  onChangeText: (number: string) => void;
}

export function PhoneField({ value, onChangeText, ...fieldProps }: PhoneFieldProps): ReactElement {
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      textContentType="telephoneNumber"
      prefix={
        <Text variant="subheading" weight="medium" color="secondary">
          +30
        </Text>
      }
      value={applyMask(removeFormatting(value))}
      onChangeText={(text) => onChangeText(removeFormatting(text))}
      {...fieldProps}
    />
  );
}
