const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

/** Every test runs as each phone platform. */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = preset.transform['\\.[jt]sx?$'];

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.ts' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

// The users' zone, which is ahead of UTC, so that a date converted through UTC fails a test.
process.env.TZ = 'Europe/Athens';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for loading React Native.
  testTimeout: 60_000,
};
