module.exports = {
  ...require('../jest.node'),
  displayName: 'server',
  globalSetup: '@kulis/dev/testing/server/globalSetup.ts',
  globalTeardown: '@kulis/dev/testing/server/globalTeardown.ts',
};
