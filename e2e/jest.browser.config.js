module.exports = {
  ...require('../jest.node'),
  displayName: 'browser',
  testMatch: ['<rootDir>/browser/**/*.test.ts'],
  globalSetup: '<rootDir>/browser/support/globalSetup.ts',
  globalTeardown: '<rootDir>/browser/support/globalTeardown.ts',
};
