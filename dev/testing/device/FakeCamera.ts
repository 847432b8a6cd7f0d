import { useEffect, useImperativeHandle } from 'react';

import type {
  Camera,
  CameraPreviewProps,
} from '@kulis/app/src/device/deviceServices';

import { createPhotoBytes } from '../media/mediaFactories';
import type { FakeFileStore } from './FakeFileStore';

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  hasOpenedSettings = false;
  /** The image that the next capture returns; a plain red one by default. */
  scene: Buffer | undefined;
  /** The props of the mounted preview; null while none is mounted. */
  previewState: Pick<CameraPreviewProps, 'isActive' | 'isTorchOn'> | null =
    null;
  readonly Preview = createPreview(this);

  constructor(private readonly fileStore: FakeFileStore) {}

  hasPermission(): boolean {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  async capturePhoto(): Promise<string> {
    return this.fileStore.createTemporaryFile(
      this.scene ?? (await createPhotoBytes()),
    );
  }
}

function createPreview(camera: FakeCamera): Camera['Preview'] {
  return function FakeCameraPreview({ ref, isActive, isTorchOn, onReady }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: () => camera.capturePhoto(),
    }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    useEffect(() => {
      camera.previewState = { isActive, isTorchOn };
      return () => {
        camera.previewState = null;
      };
    }, [isActive, isTorchOn]);
    return null;
  };
}
