import './fakeCamera.css';

import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
} from 'react';
import scenes from 'virtual:camera-scenes';

import type {
  Camera,
  CameraPreviewProps,
} from '@kulis/app/src/device/deviceServices';

import { getSettings, updateSettings } from '../settings';
import { alerts } from './alerts';
import { pickFiles } from './filePickers';
import { createTemporaryFile } from './fileStore';
import { convertToJpeg } from './imageResizer';

interface CameraImage {
  content: Blob;
  url: string;
}

const CAPTURE_OPTIONS = { maxEdgePixels: 4032, quality: 0.92 };
const DRAWINGS = scenes.map(svg =>
  createCameraImage(new Blob([svg], { type: 'image/svg+xml' })),
);

const listeners = new Set<() => void>();
/** The first image is the one in the viewfinder. */
let imageQueue = DRAWINGS;

function createCameraImage(content: Blob): CameraImage {
  return { content, url: URL.createObjectURL(content) };
}

function setImageQueue(images: CameraImage[]): void {
  imageQueue = images;
  listeners.forEach(listener => listener());
}

function subscribeToImageQueue(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setCameraImages(images: Blob[]): void {
  setImageQueue(images.length > 0 ? images.map(createCameraImage) : DRAWINGS);
}

async function pickCameraImages(): Promise<void> {
  const files = await pickFiles({ accept: 'image/*', multiple: true });
  if (files.length > 0) {
    setCameraImages(files);
  }
}

async function capturePhoto(): Promise<string> {
  const [image, ...nextImages] = imageQueue;
  setImageQueue([...nextImages, image]);
  return createTemporaryFile(
    await convertToJpeg(image.content, CAPTURE_OPTIONS),
  );
}

function FakeCameraPreview({
  ref,
  isActive,
  isTorchOn,
  onReady,
}: CameraPreviewProps): ReactElement {
  const image = useSyncExternalStore(
    subscribeToImageQueue,
    () => imageQueue[0],
  );
  useImperativeHandle(ref, () => ({ capturePhoto }), []);

  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  useEffect(() => {
    if (isActive) {
      reportReady();
    }
  }, [isActive]);

  return (
    <button
      className="viewfinder"
      title="Load camera images"
      data-torch={isTorchOn}
      onClick={pickCameraImages}
    >
      <img src={image.url} alt="" />
    </button>
  );
}

function hasPermission(): boolean {
  return getSettings().cameraPermission === 'granted';
}

async function promptForPermission(): Promise<void> {
  const choice = await alerts.showAlert({
    title: 'Allow “Kulis” to use the camera?',
    buttons: [
      { choice: 'denied', label: 'Don’t Allow' },
      { choice: 'granted', label: 'Allow' },
    ],
  });
  updateSettings({ cameraPermission: choice ?? 'denied' });
}

export const fakeCamera: Camera = {
  Preview: FakeCameraPreview,
  hasPermission,
  async requestPermission() {
    if (getSettings().cameraPermission === 'prompt') {
      await promptForPermission();
    }
    return hasPermission();
  },
  async openSettings() {
    await promptForPermission();
    // On a phone, the app returns to the foreground from the system settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
