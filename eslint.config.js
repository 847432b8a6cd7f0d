const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const importRestrictions = require('./eslint.imports');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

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
  ...importRestrictions,
];
