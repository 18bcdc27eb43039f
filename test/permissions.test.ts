import { execFileSync } from 'node:child_process';

import greek from '../locales/el.json';
import english from '../locales/en.json';

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: { permissions: string[] };
}

let config: NativeConfig;

// Introspection applies the config plugins as prebuild does, without writing the native projects.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  config = JSON.parse(output);
});

it.each([
  ['Greek', greek],
  ['English', english],
])('explains every iOS permission in %s', (_language, strings) => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(usageKeys.sort()).toEqual(Object.keys(strings.ios).sort());
});

it('lets no config plugin add an unexpected Android permission', () => {
  expect([...config.android.permissions].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});
