import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../deviceServices';
import { CameraPreview } from './CameraPreview';

export const camera: Camera = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  // Android reports "denied" after a dismissed prompt too, so the system decides whether to prompt.
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
