module.exports = {
  projects: ['<rootDir>/{domain,server,app,dev,e2e}/jest*.config.js'],
  testTimeout: 60_000,
};
