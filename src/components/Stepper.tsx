import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  valueLabel: string;
  caption?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  valueLabel,
  caption,
}: StepperProps): ReactElement {
  const { t } = useTranslation('common');
  const [wasStepped, setWasStepped] = useState(false);
  useAnnouncement(wasStepped ? valueLabel : null);

  function stepTo(nextValue: number): void {
    setWasStepped(true);
    onChange(nextValue);
  }
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={Minus}
        label={t('action.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => stepTo(Math.max(min, value - step))}
      />
      <View accessible className="flex-1">
        <Text variant="heading" className="text-center">
          {valueLabel}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondary" className="text-center">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={Plus}
        label={t('action.increase', { label })}
        isDisabled={value >= max}
        onPress={() => stepTo(Math.min(max, value + step))}
      />
    </View>
  );
}
