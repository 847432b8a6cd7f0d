import { TurboModuleRegistry } from 'react-native';

import { getApiBaseUrl } from './apiBaseUrl';

afterEach(() => jest.restoreAllMocks());

test('a configured URL is used without its trailing slash', () => {
  expect(getApiBaseUrl('https://kulis.example.com/api/')).toBe(
    'https://kulis.example.com/api',
  );
});

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:3000',
  ],
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
  ['file:///Kulis.app/main.jsbundle', 'http://localhost:3000'],
])('a debug bundle from %s defaults to %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(getApiBaseUrl(undefined)).toBe(expectedUrl);
});
