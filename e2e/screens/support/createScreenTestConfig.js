const createNativeConfig = require('../../../jest.native');

/** Returns the configuration that runs the real app on `platform` against a real server. */
module.exports = function createScreenTestConfig(platform, directories) {
  return {
    ...createNativeConfig(platform),
    displayName: platform,
    testMatch: directories.map(
      directory => `<rootDir>/${directory}/**/*.test.{ts,tsx}`,
    ),
    globalSetup: '@kulis/dev/testing/server/globalSetup.ts',
    globalTeardown: '@kulis/dev/testing/server/globalTeardown.ts',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/screens/support/setup.ts'],
  };
};
