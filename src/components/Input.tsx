import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '../theme/useTheme';

export interface InputProps extends TextInputProps {
  label: string;
  error?: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

function getBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-2 border-danger';
  return isFocused ? 'border-2 border-accent' : 'border border-inputBorder';
}

/** The bordered box that TextField and AmountField share. `className` styles the typed text. */
export function Input({
  label,
  error,
  prefix,
  suffix,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="flex-row items-center gap-2 px-3.5">
      {/* The border is a layer of its own, so that its width can change without moving the text. */}
      <View
        className={clsx(
          'absolute inset-0 rounded-control bg-surface',
          getBorderClassName(Boolean(error), isFocused),
        )}
      />
      {prefix}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        className={clsx('relative min-w-0 flex-1 px-0 text-text', className)}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix}
    </View>
  );
}
