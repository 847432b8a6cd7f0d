module.exports = {
  ...require('../server/jest.config'),
  displayName: 'dev',
};
