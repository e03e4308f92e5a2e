const preset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = 'tinybase|@formatjs|@shopify/flash-list|fast-check|pure-rand';
const DOMAIN_DIRECTORY = '<rootDir>/src/domain/';
const FAULTS_DIRECTORY = '<rootDir>/test/faults/';

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console-error.ts'],
  modulePathIgnorePatterns: ['/\\.build/', '<rootDir>/(ios|android|dist)/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@capture-engine/(.*)$': '<rootDir>/modules/capture-engine/src/$1',
    // The preset does not transform the .mjs files that this package exports for React Native.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

const appConfig = {
  ...sharedConfig,
  preset: 'jest-expo/ios',
  // Without this resolver, expo-router's testing library replaces Reanimated with an empty object.
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/test/support/mock-shared-value-listeners.ts',
  ],
};

module.exports = {
  // With a cold cache, the first renderRouter call transforms every route import.
  testTimeout: 300_000,
  projects: [
    {
      // Domain code imports neither React nor Expo, so its tests skip React Native's slow setup.
      ...sharedConfig,
      displayName: 'domain',
      testMatch: [`${DOMAIN_DIRECTORY}**/*.test.ts`],
      transform: preset.transform,
    },
    {
      ...appConfig,
      displayName: 'app',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', DOMAIN_DIRECTORY, FAULTS_DIRECTORY],
    },
    {
      // These tests launch the app thousands of times, and each global lookup is slow in a sandbox.
      ...appConfig,
      displayName: 'faults',
      testMatch: [`${FAULTS_DIRECTORY}*.test.ts`],
      sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number', 'String', 'JSON', 'Infinity'],
    },
  ],
};
