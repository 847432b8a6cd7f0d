module.exports = {
  ...require('../jest.node'),
  displayName: 'server',
  globalSetup: '@kulis/dev/testing/globalSetup.ts',
  globalTeardown: '@kulis/dev/testing/globalTeardown.ts',
};
