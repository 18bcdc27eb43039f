import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapProps } from '../src/adapters/map';

export function FakeMap({ accessibilityLabel, pins, onSelectPin }: MapProps): ReactElement {
  return (
    <View aria-label={accessibilityLabel}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          onPress={() => onSelectPin(pin.id)}
        />
      ))}
    </View>
  );
}
