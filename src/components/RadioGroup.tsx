import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FieldError } from './FieldError';
import { RowContent, type RowContentProps } from './RowContent';
import { RowGroup } from './RowGroup';

interface RadioGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  /** Shown above the options. */
  title?: string;
  options: readonly (RowContentProps & { value: Value })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function RadioGroup<Value extends string>({
  label,
  title,
  options,
  value,
  onChange,
  error,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <RowGroup title={title}>
        {options.map(({ value: optionValue, ...contentProps }) => (
          <Pressable
            key={optionValue}
            role="radio"
            aria-checked={optionValue === value}
            onPress={() => onChange(optionValue)}
            className="active:bg-background"
          >
            <RowContent {...contentProps}>
              <View
                className={clsx(
                  'h-6 w-6 rounded-full',
                  optionValue === value
                    ? 'border-[7px] border-primary bg-white'
                    : 'border-2 border-inputBorder',
                )}
              />
            </RowContent>
          </Pressable>
        ))}
      </RowGroup>
      <FieldError message={error} />
    </View>
  );
}
