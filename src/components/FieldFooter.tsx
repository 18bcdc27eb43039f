import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countCodePoints } from '../utils/text';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldFooterProps {
  error?: string;
  hint?: string;
  value?: string;
  characterLimit?: number;
}

/** The line under a field: its error or else its hint, and the character counter. */
export function FieldFooter({
  error,
  hint,
  value = '',
  characterLimit,
}: FieldFooterProps): ReactElement | null {
  if (!error && !hint && characterLimit === undefined) return null;
  const characterCount = countCodePoints(value);
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <FieldError message={error} />
        {hint && !error ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {characterLimit !== undefined && (
        <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'secondary'}>
          {`${characterCount} / ${characterLimit}`}
        </Text>
      )}
    </View>
  );
}
