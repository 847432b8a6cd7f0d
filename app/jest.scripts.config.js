module.exports = {
  ...require('../jest.node'),
  displayName: 'app-scripts',
  rootDir: 'scripts',
};
