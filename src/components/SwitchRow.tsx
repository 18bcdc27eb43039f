import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '../theme/useTheme';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...contentProps }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <RowContent {...contentProps}>
      <Switch
        aria-label={contentProps.label}
        value={value}
        onValueChange={onValueChange}
        hitSlop={8}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.white}
      />
    </RowContent>
  );
}
