import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
}));

const addResponseListener = Notifications.addNotificationResponseReceivedListener as jest.Mock;
const getDeviceToken = Notifications.getDevicePushTokenAsync as jest.Mock;
const getLastResponse = Notifications.getLastNotificationResponse as jest.Mock;
const getPermissions = Notifications.getPermissionsAsync as jest.Mock;
const data = { needId: 'need-1' };
const tapResponse = { notification: { request: { content: { data } } } };
const listener = jest.fn();

beforeEach(() => {
  getPermissions.mockResolvedValue({ granted: true });
  getDeviceToken.mockResolvedValue({ data: 'device-token' });
  getLastResponse.mockReturnValue(null);
});

it('returns the device token', async () => {
  expect(await nativePush.getToken()).toBe('device-token');
});

it('returns no token without the permission', async () => {
  getPermissions.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await nativePush.getToken()).toBeNull();
});

it('returns no token in a build without a push service', async () => {
  getDeviceToken.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));
  expect(await nativePush.getToken()).toBeNull();
});

it.each([
  ['undetermined', true],
  ['denied', false],
])('reads the permission as %s when canAskAgain is %s', async (expectedPermission, canAskAgain) => {
  getPermissions.mockResolvedValue({ granted: false, canAskAgain });
  expect(await nativePush.getPermission()).toBe(expectedPermission);
});

it('creates a channel for the prompt on Android only', async () => {
  await nativePush.requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('reports a tap', () => {
  nativePush.subscribeToTaps(listener);
  addResponseListener.mock.calls[0][0](tapResponse);
  expect(listener).toHaveBeenCalledWith(data);
});

it('reports the tap that launched the app', () => {
  getLastResponse.mockReturnValue(tapResponse);
  nativePush.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith(data);
});

it('clears a reported tap', () => {
  getLastResponse.mockReturnValue(tapResponse);
  nativePush.subscribeToTaps(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
