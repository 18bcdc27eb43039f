import './browser.css';

import { createNativeConnectivity } from '../src/adapters/connectivity';
import { nativeLocation, type DeviceLocation } from '../src/adapters/location';
import { nativePhotoSource } from '../src/adapters/photos';
import type { PushPermission } from '../src/adapters/push';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMap } from './BrowserMap';
import { defaultApiPort, type DevEnvironment } from './devEnvironment';

const tokenKey = 'timio.token';
const signedOutTokensKey = 'timio.signedOutTokens';
const pushPermissionKey = 'timio.pushPermission';
const locationPermissionKey = 'timio.locationPermission';
const apiPortKey = 'timio.apiPort';

/** Reads ?apiPort= and keeps it for this tab, because navigation rewrites the URL. */
function getApiPort(): string {
  const requestedPort = new URLSearchParams(location.search).get('apiPort');
  if (requestedPort && /^\d+$/.test(requestedPort)) {
    sessionStorage.setItem(apiPortKey, requestedPort);
  }
  return sessionStorage.getItem(apiPortKey) ?? String(defaultApiPort);
}

async function createPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', await (await fetch(uri)).blob(), 'photo.jpg');
  return form;
}

async function downloadJsonFile(fileName: string, data: unknown): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' }),
  );
  link.download = fileName;
  link.click();
}

function doNothing(): void {}

// In a browser expo-location never reports a permanent denial. A stored value previews it.
const isLocationBlocked = localStorage.getItem(locationPermissionKey) === 'blocked';
const blockedLocation: DeviceLocation = {
  getPermission: async () => 'blocked',
  getPosition: async () => ({ status: 'blocked' }),
};

export const environment: DevEnvironment = {
  apiUrl: `http://${location.hostname}:${getApiPort()}`,
  adapters: {
    // These libraries have browser implementations of their own.
    connectivity: createNativeConnectivity(),
    location: isLocationBlocked ? blockedLocation : nativeLocation,
    photoSource: nativePhotoSource,

    createPhotoForm,
    // A browser cannot set handshake headers. The dev server reads the token from the subprotocol.
    createSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    DateTimePicker: BrowserDateTimePicker,
    haptics: { notifySuccess: doNothing, notifyError: doNothing, notifySelection: doNothing },
    Map: BrowserMap,
    push: {
      // A browser has no pushes. A stored value previews the screens of another permission.
      getPermission: async () =>
        (localStorage.getItem(pushPermissionKey) as PushPermission | null) ?? 'unavailable',
      requestPermission: async () => 'unavailable',
      getToken: async () => null,
      subscribeToTaps: () => doNothing,
    },
    shareJsonFile: downloadJsonFile,
    tokenStorage: {
      getToken: async () => localStorage.getItem(tokenKey),
      setToken: async (token) => localStorage.setItem(tokenKey, token),
      removeToken: async () => localStorage.removeItem(tokenKey),
      getSignedOutTokens: async () =>
        JSON.parse(localStorage.getItem(signedOutTokensKey) ?? '[]') as string[],
      setSignedOutTokens: async (tokens) =>
        localStorage.setItem(signedOutTokensKey, JSON.stringify(tokens)),
    },
  },
};
