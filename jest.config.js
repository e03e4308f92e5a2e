const { availableParallelism } = require('node:os');

const preset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = 'tinybase|@formatjs|@shopify/flash-list';
/** Babel takes most of a run with a cold cache, and these files are already CommonJS. */
const COMMON_JS_PATTERNS = [
  String.raw`/node_modules/react-native-(paper|screens|svg)/lib/commonjs/.*\.js$`,
  // The testing library needs Babel to hoist its `jest.mock` calls.
  String.raw`/node_modules/expo-router/build/(?!testing-library/).*\.js$`,
];
// Babel would inline this value in expo-router.
process.env.EXPO_OS = 'ios';

/** Tests that import neither React Native nor Expo, and so skip their setup. */
const HEADLESS_TEST_PATTERNS = [
  String.raw`/src/(domain|lib|store|workflows)/.*\.test\.ts$`,
  String.raw`/test/(contract|fakes|faults|modes)/.*\.test\.ts$`,
  String.raw`/plugins/[\w-]+\.test\.ts$`,
];

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/support/setup/fail-on-console-output.ts'],
  modulePathIgnorePatterns: ['/\\.build/', '<rootDir>/(ios|android|dist)/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@capture-engine/(.*)$': '<rootDir>/modules/capture-engine/src/$1',
    // The preset does not transform the .mjs files that this package exports for React Native.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    ...preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    ...COMMON_JS_PATTERNS,
  ],
  // Each lookup of a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number', 'String', 'JSON'],
};

module.exports = {
  // With a cold cache, the first renderRouter call transforms every route import.
  testTimeout: 300_000,
  // Jest's default on two cores is no worker, and one process would keep every test file in memory.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'headless',
      testRegex: HEADLESS_TEST_PATTERNS,
      transform: preset.transform,
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', ...HEADLESS_TEST_PATTERNS],
      resolver: '<rootDir>/test/support/setup/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/support/setup/mock-reanimated.ts',
      ],
    },
  ],
};
