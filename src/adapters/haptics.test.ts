import { notificationAsync, selectionAsync } from 'expo-haptics';

import { nativeHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(),
}));

it.each([
  ['notifySuccess', 'success'],
  ['notifyError', 'error'],
] as const)('%s plays the %s pattern', (method, expectedType) => {
  nativeHaptics[method]();
  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});

it('ignores a device without haptics', () => {
  jest.mocked(selectionAsync).mockRejectedValueOnce(new Error('Haptics are unavailable'));
  expect(nativeHaptics.notifySelection).not.toThrow();
});
