import { readServerConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/kulis',
  MEDIA_DIRECTORY: 'media',
};

test('optional variables have defaults', () => {
  expect(readServerConfig(REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    BUSINESS_TIME_ZONE: 'Europe/Istanbul',
    TRUSTED_PROXY_COUNT: 0,
    LOG_LEVEL: 'info',
  });
});

test('one error names every missing variable', () => {
  expect(() => readServerConfig({})).toThrow(
    'Invalid configuration. DATABASE_URL: is required; MEDIA_DIRECTORY: is required',
  );
});

test('an empty variable counts as unset', () => {
  expect(readServerConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/kulis', 'must be a postgres:// URL'],
  [
    'DATABASE_URL',
    'postgres://kulis:pass#word@localhost/kulis',
    'must be a postgres:// URL',
  ],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['BUSINESS_TIME_ZONE', 'Istanbul', 'must be an IANA time zone'],
  ['BUSINESS_TIME_ZONE', '+03:00', 'must be an IANA time zone'],
  ['TRUSTED_PROXY_COUNT', 'true', 'must be a non-negative integer'],
  ['LOG_LEVEL', 'verbose', 'Invalid option'],
])('%s=%s is rejected', (name, value, message) => {
  expect(() =>
    readServerConfig({ ...REQUIRED_VARIABLES, [name]: value }),
  ).toThrow(`${name}: ${message}`);
});
