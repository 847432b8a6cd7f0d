module.exports = {
  ...require('../jest.node'),
  displayName: 'sync',
  testMatch: ['<rootDir>/sync/**/*.test.ts'],
  globalSetup: '@kulis/dev/testing/server/globalSetup.ts',
  globalTeardown: '@kulis/dev/testing/server/globalTeardown.ts',
  // uuid publishes ES modules only.
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
