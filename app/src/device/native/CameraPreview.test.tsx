import { createRef, useImperativeHandle } from 'react';
import { act, render } from '@testing-library/react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import { CameraPreview } from './CameraPreview';
import { logger } from './logger';

jest.mock('./logger', () => ({ logger: { warn: jest.fn() } }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function startSession() {
  return act(() => getCameraProps().onStarted());
}

async function renderPreview({ hasTorch = true, isTorchOn = false } = {}) {
  const setTorchMode = jest.fn().mockResolvedValue(undefined);
  const capturePhotoToFile = jest.fn();
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  Camera.mockImplementation(function MockCamera({ ref }) {
    useImperativeHandle(ref, () => ({
      controller: { device: { hasTorch }, setTorchMode },
    }));
    return null;
  });
  const props = {
    ref: createRef(),
    isActive: true,
    isTorchOn,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  const { rerender } = await render(<CameraPreview {...props} />);
  return { props, rerender, setTorchMode, capturePhotoToFile };
}

test('photos are captured as JPEG', async () => {
  await renderPreview();

  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});

test.each([true, false])(
  'a started session reports hasTorch %s',
  async hasTorch => {
    const { props } = await renderPreview({ hasTorch });

    await startSession();

    expect(props.onReady.mock.calls).toEqual([[{ hasTorch }]]);
  },
);

test('a session error reaches onError', async () => {
  const { props } = await renderPreview();
  const error = new Error('No CameraDevice exists at position "back"!');

  getCameraProps().onError(error);

  expect(props.onError).toHaveBeenCalledWith(error);
});

test('the session stops when the preview becomes inactive', async () => {
  const { props, rerender } = await renderPreview();

  await rerender(<CameraPreview {...props} isActive={false} />);

  expect(getCameraProps().isActive).toBe(false);
});

test('a capture does not wait for the previous one', async () => {
  const { props, capturePhotoToFile } = await renderPreview();
  capturePhotoToFile
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce({ filePath: '/tmp/2.jpg' });
  props.ref.current.capturePhoto();

  const uri = await props.ref.current.capturePhoto();

  expect(uri).toBe('file:///tmp/2.jpg');
});

test('a failed capture rejects', async () => {
  const { props, capturePhotoToFile } = await renderPreview();
  capturePhotoToFile.mockRejectedValue(new Error('Camera is closed.'));

  await expect(props.ref.current.capturePhoto()).rejects.toThrow(
    'Camera is closed.',
  );
});

test('the torch follows isTorchOn', async () => {
  const { props, rerender, setTorchMode } = await renderPreview();
  await startSession();

  await rerender(<CameraPreview {...props} isTorchOn />);

  expect(setTorchMode.mock.calls).toEqual([['off'], ['on']]);
});

test('the torch is switched on again when the session restarts', async () => {
  const { setTorchMode } = await renderPreview({ isTorchOn: true });
  await startSession();
  await act(() => getCameraProps().onStopped());

  await startSession();

  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('the torch mode is not set on a camera without a torch', async () => {
  const { setTorchMode } = await renderPreview({ hasTorch: false });

  await startSession();

  expect(setTorchMode).not.toHaveBeenCalled();
});

test('a torch failure is logged instead of failing the session', async () => {
  const { props, setTorchMode } = await renderPreview({ isTorchOn: true });
  setTorchMode.mockRejectedValue(new Error('Torch is unavailable'));

  await startSession();

  expect(props.onError).not.toHaveBeenCalled();
  expect(logger.warn).toHaveBeenCalledWith(
    'setTorchMode failed',
    new Error('Torch is unavailable'),
  );
});
