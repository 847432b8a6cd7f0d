module.exports = require('./screens/support/createScreenTestConfig')(
  'android',
  ['acceptance'],
);
