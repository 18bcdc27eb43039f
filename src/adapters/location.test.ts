import * as Location from 'expo-location';

import { nativeLocation, positionTimeoutMs } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const getPermissions = Location.getForegroundPermissionsAsync as jest.Mock;
const hasServicesEnabled = Location.hasServicesEnabledAsync as jest.Mock;
const requestPermissions = Location.requestForegroundPermissionsAsync as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  hasServicesEnabled.mockResolvedValue(true);
  requestPermissions.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

it('returns the position', async () => {
  getCurrentPosition.mockResolvedValue({ coords: { latitude: 35.3, longitude: 25.1 } });
  expect(await nativeLocation.getPosition()).toEqual({ status: 'located', lat: 35.3, lng: 25.1 });
});

it.each([
  ['denied', true],
  ['blocked', false],
])('reports %s when canAskAgain is %s', async (status, canAskAgain) => {
  requestPermissions.mockResolvedValue({ granted: false, canAskAgain });
  expect(await nativeLocation.getPosition()).toEqual({ status });
});

it('reports that location services are off', async () => {
  hasServicesEnabled.mockResolvedValue(false);
  expect(await nativeLocation.getPosition()).toEqual({ status: 'disabled' });
});

it('times out when no position arrives', async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  const result = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(positionTimeoutMs);
  expect(await result).toEqual({ status: 'timeout' });
});

it('reports a native failure', async () => {
  getCurrentPosition.mockRejectedValue(new Error('kCLErrorLocationUnknown'));
  expect(await nativeLocation.getPosition()).toEqual({ status: 'failed' });
});

it.each([
  ['granted', { status: 'granted', canAskAgain: true }],
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false }],
])('reads the permission %s', async (expectedPermission, response) => {
  getPermissions.mockResolvedValue(response);
  expect(await nativeLocation.getPermission()).toBe(expectedPermission);
});
