const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const PRODUCTION_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];
const UNIT_TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The directories of `src/` that each one may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'ui', 'domain', 'lib'],
  features: ['workflows', 'store', 'services', 'ui', 'domain', 'lib'],
  workflows: ['store', 'services', 'domain', 'lib'],
  store: ['services', 'domain', 'lib'],
  services: ['domain', 'lib'],
  device: ['services', 'domain', 'lib'],
  ui: ['lib'],
  domain: ['lib'],
  lib: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const NETWORK_MESSAGE = 'The app makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const networkImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  {
    name: 'expo-file-system',
    importNames: ['DownloadTask', 'UploadTask'],
    message: NETWORK_MESSAGE,
  },
  {
    name: 'expo-iap',
    importNames: ['verifyPurchase', 'verifyPurchaseWithProvider', 'kitApi', 'useIAP'],
    message: NETWORK_MESSAGE,
  },
];
const nativeModuleImports = {
  group: [
    '@capture-engine/*',
    '**/modules/capture-engine/**',
    'expo-battery',
    'expo-file-system',
    'expo-haptics',
    'expo-iap',
    'expo-image-picker',
    'expo-media-library',
    'expo-screen-orientation',
    'expo-sensors',
    'expo-sharing',
    'expo-sqlite',
    'expo-video',
  ],
  allowTypeImports: true,
  message: 'Only src/device imports values from a native module that Services covers.',
};
const frameworkImports = {
  regex: '^(react|react-native|expo)($|[-/])',
  message: 'This layer imports neither React nor Expo.',
};

function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { paths: networkImports, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/dist', '**/.expo', '**/.build', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(capture-engine)?/',
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: UNIT_TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/register-app.tsx', from: './src/device' },
            { target: '.', from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
      ],
      ...restrictImports([nativeModuleImports]),
    },
  },
  { files: ['src/device/**'], rules: restrictImports([]) },
  {
    files: ['src/domain/**', 'src/workflows/**'],
    ignores: UNIT_TEST_FILES,
    rules: restrictImports([nativeModuleImports, frameworkImports]),
  },
  {
    files: [...UNIT_TEST_FILES, 'test/{e2e,screenshots}/**/*.ts'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
]);
