import { readDevelopmentConfig } from './config';

test('the development servers listen on loopback by default', () => {
  const config = readDevelopmentConfig({});

  expect(config.HOST).toBe('127.0.0.1');
});
