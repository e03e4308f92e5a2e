const preset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = 'tinybase|@formatjs|@shopify/flash-list|fast-check|pure-rand';

module.exports = {
  preset: 'jest-expo/ios',
  // Without this resolver, expo-router's testing library replaces Reanimated with an empty object.
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console-error.ts'],
  // With a cold cache, the first renderRouter call transforms every route import.
  testTimeout: 300_000,
  testMatch: ['**/*.test.ts?(x)'],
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
