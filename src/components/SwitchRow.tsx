import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '../theme/useTheme';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <RowContent {...contentProps}>
      <Switch
        aria-label={contentProps.label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        hitSlop={8}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.white}
      />
    </RowContent>
  );
}
