import type { ComponentType } from 'react';

import type { BillingGateway } from './billing';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { DeviceLocation } from './location';
import type { MapProps } from './map';
import type { CreatePhotoForm, PhotoSource } from './photos';
import type { Push } from './push';
import type { ShareJsonFile } from './sharing';
import type { CreateSocket } from './socket';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. The entry point passes it to App. */
export interface Adapters {
  billing: BillingGateway;
  connectivity: Connectivity;
  createPhotoForm: CreatePhotoForm;
  createSocket: CreateSocket;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  googleSignIn: GoogleSignIn;
  haptics: Haptics;
  location: DeviceLocation;
  Map: ComponentType<MapProps>;
  photoSource: PhotoSource;
  push: Push;
  shareJsonFile: ShareJsonFile;
  tokenStorage: TokenStorage;
}
