import type { Adapters } from './adapters';
import { unavailableBillingGateway } from './billing';
import { createNativeConnectivity } from './connectivity';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMap } from './NativeMap';
import { createNativePhotoForm, nativePhotoSource } from './photos';
import { nativePush } from './push';
import { shareNativeJsonFile } from './sharing';
import { createNativeSocket } from './socket';
import { secureTokenStorage } from './tokenStorage';

/** The adapters that need no configuration. Sign-in needs Google's client ids. */
export const nativeAdapters: Omit<Adapters, 'googleSignIn'> = {
  billing: unavailableBillingGateway,
  connectivity: createNativeConnectivity(),
  createPhotoForm: createNativePhotoForm,
  createSocket: createNativeSocket,
  DateTimePicker: NativeDateTimePicker,
  haptics: nativeHaptics,
  location: nativeLocation,
  Map: NativeMap,
  photoSource: nativePhotoSource,
  push: nativePush,
  shareJsonFile: shareNativeJsonFile,
  tokenStorage: secureTokenStorage,
};
