module.exports = {
  ...require('../jest.native')('ios'),
  displayName: 'app',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
};
