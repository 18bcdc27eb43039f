import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

import { MapPinLabel } from '../components/MapPinLabel';
import { useColorSchemeName, useThemeColors } from '../theme/useTheme';
import {
  getKmPerLongitudeDegree,
  KM_PER_DEGREE,
  RADII_IN_VIEW,
  type MapPin,
  type MapProps,
} from './map';

interface NativeMapProps extends MapProps {
  /** 'platform' is Apple Maps on iOS and Google Maps on Android. */
  provider?: 'google' | 'platform';
}

const markerRenderTimeMs = 500;
const circleFillAlpha = '1a';

function PinMarker({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactElement {
  // Google Maps copies a marker's view to a bitmap on every frame while it tracks changes.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), markerRenderTimeMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={pin.isSelected ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={pin.accessibilityLabel}
      stopPropagation
      onPress={onPress}
    >
      <MapPinLabel pin={pin} />
    </Marker>
  );
}

function RadiusMap({
  provider = 'google',
  accessibilityLabel,
  center,
  radiusKm,
  pins,
  bottomInset,
  onSelectPin,
  onScaleChange,
}: NativeMapProps): ReactElement {
  const colors = useThemeColors();
  const schemeName = useColorSchemeName();
  const { width } = useWindowDimensions();
  const [isReady, setIsReady] = useState(false);
  const coordinate = { latitude: center.lat, longitude: center.lng };
  const kmPerLongitudeDegree = getKmPerLongitudeDegree(center.lat);
  const latitudeDelta = (radiusKm * RADII_IN_VIEW) / KM_PER_DEGREE;
  const longitudeDelta = (radiusKm * RADII_IN_VIEW) / kmPerLongitudeDegree;

  return (
    <MapView
      provider={provider === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      userInterfaceStyle={schemeName}
      initialRegion={{ ...coordinate, latitudeDelta, longitudeDelta }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      // Android applies the padding to its GoogleMap, which is null until the map is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onSelectPin(null);
      }}
      onRegionChangeComplete={(region) =>
        onScaleChange((region.longitudeDelta * kmPerLongitudeDegree) / width)
      }
    >
      <Circle
        center={coordinate}
        radius={radiusKm * 1000}
        strokeWidth={2}
        strokeColor={colors.accent}
        fillColor={`${colors.accent}${circleFillAlpha}`}
      />
      {pins.map((pin) => (
        <PinMarker
          // A new key redraws the marker's bitmap.
          key={[pin.id, pin.label, pin.count, pin.isSelected].join()}
          pin={pin}
          onPress={() => onSelectPin(pin.id)}
        />
      ))}
    </MapView>
  );
}

export function NativeMap(props: NativeMapProps): ReactElement {
  // Android reads the colour scheme only when it creates the map.
  return <RadiusMap key={useColorSchemeName()} {...props} />;
}
