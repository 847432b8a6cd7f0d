import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../deviceServices';
import { convertPathToUri } from './filePaths';
import { logger } from './logger';

export function CameraPreview({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // iOS defaults to HEIC.
    containerFormat: 'jpeg',
    // 5 megapixels exceed PHOTO_LONG_EDGE_PIXELS and are less work than the default 12.
    targetResolution: CommonResolutions.QHD_4_3,
    // Only some Android cameras accept "speed". There, "balanced" is CameraX's minimum latency mode.
    qualityPrioritization: Platform.OS === 'ios' ? 'speed' : 'balanced',
  });

  useImperativeHandle(
    ref,
    () => ({
      // AVFoundation and CameraX both queue overlapping captures.
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off' },
          {},
        );
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  // The torchMode prop reports to onError when the torch is absent, busy or set before the session runs.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => logger.warn('setTorchMode failed', error));
    }
  }, [isRunning, isTorchOn]);

  function handleStarted(): void {
    setIsRunning(true);
    onReady({
      hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false,
    });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
