import '@testing-library/react-native/dont-cleanup-after-each';
// It replaces requestAnimationFrame as it loads, so it must load before the replacement below.
import 'react-native-worklets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { i18n } from '../src/i18n/i18n';
import { takeUnhandledRequests } from './fakeApi';

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive on a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

// So does FlashList's first layout, which ends in an animation frame.
global.requestAnimationFrame = (callback) =>
  Number(setTimeout(() => void act(() => callback(performance.now()))));

beforeEach(async () => {
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});

// The automatic cleanup first waits a tick, in which the test's pending updates run outside act().
afterEach(cleanupAsync);

afterEach(() => {
  const requests = takeUnhandledRequests();
  if (requests.length > 0) {
    throw new Error(`The fake API has no handler for: ${requests.join(', ')}`);
  }
});
