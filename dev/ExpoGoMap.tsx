import type { ReactElement } from 'react';

import type { MapProps } from '../src/adapters/map';
import { NativeMap } from '../src/adapters/NativeMap';

/** Expo Go on iOS has no Google Maps SDK, and throws when a map asks for it. */
export function ExpoGoMap(props: MapProps): ReactElement {
  return <NativeMap {...props} provider="platform" />;
}
