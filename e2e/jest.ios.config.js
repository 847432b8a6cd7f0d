module.exports = require('./screens/support/createScreenTestConfig')('ios', [
  'acceptance',
  'screens',
]);
