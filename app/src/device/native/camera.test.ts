import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('./logger', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('with status %s, hasPermission returns %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.hasPermission()).toBe(expected);
});

test.each([true, false])(
  'requestPermission resolves to the answer %s',
  async isGranted => {
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

    expect(await camera.requestPermission()).toBe(isGranted);
  },
);

test('openSettings opens the system settings', async () => {
  await camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
