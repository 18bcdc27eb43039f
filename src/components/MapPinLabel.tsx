import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapPin } from '../adapters/map';
import { Text } from './Text';

export function MapPinLabel({ pin }: { pin: MapPin }): ReactElement {
  const { label, count, isSelected } = pin;
  // The padding brings the touch target to 44.
  return (
    <View className="py-1.5">
      <View
        className={clsx(
          'h-8 flex-row items-center gap-1.5 rounded-full border px-2.5',
          isSelected ? 'border-primary bg-primary' : 'border-inputBorder bg-surface',
        )}
      >
        <Text
          variant="caption"
          weight="bold"
          color={isSelected ? 'white' : 'text'}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {label}
        </Text>
        {count > 1 && (
          <View className="-mr-1 rounded-full bg-primaryTint px-1.5 py-0.5">
            <Text variant="micro" weight="bold" color="accent" allowFontScaling={false}>
              {`+${count - 1}`}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
