import Constants from 'expo-constants';

import { nativeAdapters } from '../src/adapters/nativeAdapters';
import { defaultApiPort, type DevEnvironment } from './devEnvironment';

// The server runs on the computer from which the phone loaded this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const environment: DevEnvironment = {
  apiUrl: `http://${hostname}:${defaultApiPort}`,
  adapters: nativeAdapters,
};
