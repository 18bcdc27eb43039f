import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { i18n } from '../src/i18n/i18n';
import { takeUnhandledRequests } from './fakeApi';

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive on a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});

afterEach(() => {
  const requests = takeUnhandledRequests();
  if (requests.length > 0) {
    throw new Error(`The fake API has no handler for: ${requests.join(', ')}`);
  }
});
