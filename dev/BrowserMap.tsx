import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import {
  getOffsetKm,
  RADII_IN_VIEW,
  type MapPin,
  type MapPoint,
  type MapProps,
} from '../src/adapters/map';
import { IconButton } from '../src/components/IconButton';
import { MapPinLabel } from '../src/components/MapPinLabel';
import { useThemeColors } from '../src/theme/useTheme';

const maxZoom = 16;

/** Draws the radius and the pins on a grid. It has no panning: a tap centres a pin. */
export function BrowserMap(props: MapProps): ReactElement {
  const { accessibilityLabel, center, radiusKm, pins, bottomInset, onSelectPin, onScaleChange } =
    props;
  const colors = useThemeColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [focus, setFocus] = useState<MapPoint>(center);
  const kmPerPoint = (radiusKm * RADII_IN_VIEW) / Math.max(1, Math.min(width, height)) / zoom;

  useEffect(() => {
    if (width > 0) onScaleChange(kmPerPoint);
  }, [width, kmPerPoint, onScaleChange]);

  function projectPoint(point: MapPoint): { left: number; top: number } {
    const { east, north } = getOffsetKm(focus, point);
    return {
      left: width / 2 + east / kmPerPoint,
      top: (height - bottomInset) / 2 - north / kmPerPoint,
    };
  }

  function selectPin(pin: MapPin | null): void {
    onSelectPin(pin?.id ?? null);
    if (pin || zoom === 1) setFocus(pin ?? center);
  }

  const { left: cx, top: cy } = projectPoint(center);
  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      className="absolute bottom-0 left-0 right-0 top-0 overflow-hidden"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => selectPin(null)}>
        <Svg width={width} height={height}>
          <Defs>
            <Pattern id="grid" width={40} height={40} patternUnits="userSpaceOnUse">
              <Path d="M40 0H0V40" fill="none" stroke={colors.border} />
            </Pattern>
          </Defs>
          <Rect width={width} height={height} fill="url(#grid)" />
          <Circle
            cx={cx}
            cy={cy}
            r={radiusKm / kmPerPoint}
            fill={colors.accent}
            fillOpacity={0.1}
            stroke={colors.accent}
            strokeWidth={2}
          />
        </Svg>
      </Pressable>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          style={[styles.pin, projectPoint(pin)]}
          onPress={() => selectPin(pin)}
        >
          <MapPinLabel pin={pin} />
        </Pressable>
      ))}
      <View className="absolute right-3 top-16 rounded-full bg-surface">
        <IconButton
          icon={Plus}
          label="Zoom in"
          variant="plain"
          isDisabled={zoom === maxZoom}
          onPress={() => setZoom(zoom * 2)}
        />
        <IconButton
          icon={Minus}
          label="Zoom out"
          variant="plain"
          isDisabled={zoom === 1}
          onPress={() => setZoom(zoom / 2)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
