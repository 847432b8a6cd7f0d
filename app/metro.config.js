const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The app appends request paths to the URL, so it cannot have a query or a fragment.
const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s?#]+$/;

const repositoryDirectory = path.dirname(__dirname);
const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.KULIS_API_URL ?? '';

function assertReleaseApiUrl() {
  if (!HTTPS_BASE_URL_PATTERN.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release bundle requires KULIS_API_URL to be an HTTPS URL such as https://kulis.example.com, but it is "${apiUrl}"`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // The app also imports domain/, the hoisted packages and the version in the root package.json.
  watchFolders: [repositoryDirectory],
  // Babel inlines KULIS_API_URL, and Metro's cache key ignores the environment.
  cacheVersion: `KULIS_API_URL=${apiUrl}`,
  transformer: {
    // This is the first hook that learns whether the bundle is for release.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
