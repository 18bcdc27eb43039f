import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Adapters } from '../src/adapters/adapters';
import type { DateTimePickerProps } from '../src/adapters/dateTimePicker';
import type { Socket } from '../src/adapters/socket';
import type { TokenStorage } from '../src/adapters/tokenStorage';
import { createFakeBilling } from './fakeBilling';
import { FakeMap } from './FakeMap';

function FakeDateTimePicker({
  isVisible,
  title,
  value,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactElement | null {
  function confirmValue(): void {
    onConfirm(value);
    onClose();
  }
  return isVisible ? (
    <Pressable role="button" aria-label={`Confirm ${title}`} onPress={confirmValue} />
  ) : null;
}

/** A socket that never finishes connecting. */
function createIdleSocket(): Socket {
  return {
    send: jest.fn(),
    close: jest.fn(),
    onopen: null,
    onmessage: null,
    onclose: null,
  };
}

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  let signedOutTokens: string[] = [];
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    removeToken: async () => {
      storedToken = null;
    },
    getSignedOutTokens: async () => signedOutTokens,
    setSignedOutTokens: async (tokens) => {
      signedOutTokens = tokens;
    },
  };
}

export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  let photoCount = 0;

  return {
    billing: createFakeBilling(),
    connectivity: { subscribe: jest.fn(() => jest.fn()), refresh: jest.fn() },
    createPhotoForm: jest.fn(async () => new FormData()),
    createSocket: jest.fn(createIdleSocket),
    DateTimePicker: FakeDateTimePicker,
    googleSignIn: { requestIdToken: jest.fn(async () => 'google-id-token') },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    location: {
      getPermission: jest.fn(async () => 'undetermined'),
      getPosition: jest.fn(async () => ({
        status: 'located' as const,
        lat: 35.3387,
        lng: 25.1442,
      })),
    },
    Map: FakeMap,
    photoSource: {
      pickPhotos: jest.fn(async () => ({
        status: 'picked' as const,
        uris: [`file:///photo-${++photoCount}.jpg`],
      })),
      getPendingPhotos: jest.fn(async () => []),
    },
    push: {
      getPermission: jest.fn(async () => 'unavailable'),
      requestPermission: jest.fn(async () => 'unavailable'),
      getToken: jest.fn(async () => null),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    shareJsonFile: jest.fn(async () => undefined),
    tokenStorage: createMemoryTokenStorage(),
    ...overrides,
  };
}
