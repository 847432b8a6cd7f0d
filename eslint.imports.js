const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEVELOPMENT_WORKSPACES = ['dev', 'e2e', 'bench'];
const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-vision-camera',
];

// A feature imports only the features before it in its list.
const APP_FEATURES = [
  'directory',
  'companyProfile',
  'sales',
  'salePricing',
  'saleHistory',
  'documents',
  'items',
  'suggestions',
  'saleLines',
  'catalog',
  'photoSale',
  'photoSearch',
  'photoViewer',
  'saleNotes',
  'signatures',
  'returns',
  'invoices',
  'purchases',
  'expenses',
  'summary',
  'projects',
  'firmDetail',
  'loadingList',
  'rescheduling',
  'saleForm',
  'saleDetail',
  'saleList',
  'syncStatus',
  'session',
  'settings',
];
const SERVER_FEATURES = [
  'accounts',
  'media',
  'backups',
  'health',
  'imports',
  'directory',
  'firmImport',
  'companyProfile',
  'sales',
  'saleHistory',
  'saleNotes',
  'signatures',
  'saleLines',
  'returns',
  'invoices',
  'purchases',
  'expenses',
  'summary',
  'saleWorkflow',
  'projects',
  'documents',
  'items',
  'itemImport',
  'suggestions',
];

/** The only app files outside features/ that import features. They hand them to the shared code. */
const APP_COMPOSITION_FILES = [
  'app/index.js',
  'app/src/App.tsx',
  'app/src/i18n/namespaces.ts',
  'app/src/navigation/{TabNavigator.tsx,modalScreens.ts,tabStackScreens.ts,RootNavigator.tsx}',
  'app/src/services/*',
];

function forbidWorkspaces(workspaces) {
  return {
    regex: `^(@kulis/|(\\.\\./){2,})(${workspaces.join('|')})(/|$)`,
    message: `This workspace must not import ${workspaces.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictFeatureImports(
  featuresDirectory,
  orderedFeatures,
  commonPatterns,
) {
  return readdirSync(path.join(__dirname, featuresDirectory))
    .filter(name => !name.startsWith('.'))
    .map(feature => {
      const index = orderedFeatures.indexOf(feature);
      if (index < 0) {
        throw new Error(
          `${featuresDirectory}/${feature} is missing from the feature order in eslint.imports.js`,
        );
      }
      const patterns = orderedFeatures.slice(index + 1).map(laterFeature => ({
        regex: `(/features|^[./]*\\.\\.)/${laterFeature}/`,
        message: `${laterFeature} comes after ${feature} in the feature order of eslint.imports.js.`,
      }));
      return restrictImports(
        [`${featuresDirectory}/${feature}/**`],
        [...commonPatterns, ...patterns],
      );
    });
}

const serverWorkspaces = forbidWorkspaces(['app', ...DEVELOPMENT_WORKSPACES]);
const appWorkspaces = forbidWorkspaces(['server', ...DEVELOPMENT_WORKSPACES]);
const deviceLibraries = {
  group: DEVICE_LIBRARIES,
  message: 'Only app/src/device imports device libraries.',
};
const features = {
  regex: '/features/',
  message: 'Shared code must not import a feature; hand it in from services/.',
};
const composition = {
  regex:
    '/(services/(appServices|userServices|writeHandlers|draftHandlers|prefetchPlan)|App|(Root|Tab)Navigator|(modal|tabStack)Screens)$',
  allowTypeImports: true,
  message:
    'This file imports the features; take what it assembles from services/contexts.',
};

module.exports = [
  restrictImports(
    ['domain/src/**'],
    [forbidWorkspaces(['app', 'server', ...DEVELOPMENT_WORKSPACES])],
  ),
  restrictImports(['server/src/**'], [serverWorkspaces]),
  ...restrictFeatureImports('server/src/features', SERVER_FEATURES, [
    serverWorkspaces,
  ]),
  restrictImports(
    ['app/index.js', 'app/src/**'],
    [appWorkspaces, deviceLibraries, features, composition],
  ),
  restrictImports(APP_COMPOSITION_FILES, [appWorkspaces, deviceLibraries]),
  restrictImports(
    ['app/src/device/**'],
    [appWorkspaces, features, composition],
  ),
  ...restrictFeatureImports('app/src/features', APP_FEATURES, [
    appWorkspaces,
    deviceLibraries,
    composition,
  ]),
];
