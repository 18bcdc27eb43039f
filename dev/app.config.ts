import type { ExpoConfig } from 'expo/config';

// Expo Go and the browser read no native settings, so those stay in the root configuration.
const config: ExpoConfig = {
  name: 'Timio (dev)',
  slug: 'timio',
  platforms: ['ios', 'android', 'web'],
  scheme: 'timio',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
