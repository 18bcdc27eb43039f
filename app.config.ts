import type { ExpoConfig } from 'expo/config';

import english from './locales/en.json';

const applicationId = 'gr.timio.app';
const brandColor = '#4f46e5';

const config: ExpoConfig = {
  name: 'Timio',
  slug: 'timio',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Google redirects to the application id after sign-in.
  scheme: ['timio', applicationId],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { el: './locales/el.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    // The offline cache holds addresses and messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brandColor,
    },
    // The template declares these, and Timio uses neither. WRITE_EXTERNAL_STORAGE stays, because
    // the camera needs it below Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: brandColor },
    ],
    ['expo-localization', { supportedLocales: ['el', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/splash-icon.png', color: brandColor, defaultChannel: 'default' },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
  ],
};

export default config;
