import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './src/adapters/googleSignIn';
import { nativeAdapters } from './src/adapters/nativeAdapters';
import { App } from './src/App';
import { parseReleaseSettings } from './src/releaseSettings';

const { apiUrl, googleClientId } = parseReleaseSettings({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  googleClientId: Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }),
});
const adapters = { ...nativeAdapters, googleSignIn: createGoogleSignIn(googleClientId) };

registerRootComponent(() => createElement(App, { apiUrl, adapters }));
