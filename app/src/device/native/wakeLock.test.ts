import { wakeLock } from './wakeLock';

let mockIsScreenKeptOn = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsScreenKeptOn = true),
  deactivateKeepAwake: () => (mockIsScreenKeptOn = false),
}));

test('the screen is kept on until the last holder releases the lock', () => {
  const releaseForCamera = wakeLock.acquire();
  const releaseForSending = wakeLock.acquire();

  releaseForCamera();
  expect(mockIsScreenKeptOn).toBe(true);

  releaseForSending();
  expect(mockIsScreenKeptOn).toBe(false);
});
