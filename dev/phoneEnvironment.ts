import Constants from 'expo-constants';

import { nativeAdapters } from '../src/adapters/nativeAdapters';
import { defaultApiPort, type DevEnvironment } from './devEnvironment';
import { ExpoGoMap } from './ExpoGoMap';

// The server runs on the computer from which the phone loaded this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const environment: DevEnvironment = {
  apiUrl: `http://${hostname}:${defaultApiPort}`,
  adapters: { ...nativeAdapters, Map: ExpoGoMap },
};
