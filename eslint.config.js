const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const DEVELOPMENT_WORKSPACES = ['dev', 'e2e', 'bench'];
const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-vision-camera',
];

// Node and Chromium have these, so no test fails on them, and a dependency's typings can declare them to tsc.
const PROPERTIES_MISSING_IN_HERMES = [
  ...['formatRange', 'formatToParts', 'toSorted'].map(property => ({
    property,
  })),
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
];

function restrictImports(workspaces, libraries = []) {
  const patterns = [
    {
      regex: `^(@kulis/|(\\.\\./){2,})(${workspaces.join('|')})/`,
      message: `This workspace must not import ${workspaces.join(', ')}.`,
    },
    ...libraries.map(library => ({
      group: [library],
      message: 'Only app/src/device imports device libraries.',
    })),
  ];
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  { ignores: ['app/android/', 'app/ios/', '.data/', 'coverage/'] },
  ...reactNativeConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@kulis/domain', '^@kulis/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', '**.expect'] },
      ],
    },
  },
  {
    files: ['app/index.js', 'app/src/**', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map(restriction => ({
          ...restriction,
          message: 'Hermes lacks this API on iOS or Android.',
        })),
        {
          object: 'Intl',
          property: 'NumberFormat',
          message:
            'Hermes rounds a decimal string to a double. Use formatAmount.',
        },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    rules: restrictImports(['app', 'server', ...DEVELOPMENT_WORKSPACES]),
  },
  {
    files: ['server/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['app', ...DEVELOPMENT_WORKSPACES]),
  },
  {
    files: ['app/index.js', 'app/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      ['server', ...DEVELOPMENT_WORKSPACES],
      DEVICE_LIBRARIES,
    ),
  },
  {
    files: ['app/src/device/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['server', ...DEVELOPMENT_WORKSPACES]),
  },
];
