import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
} from '../support/actions';
import { launchOfflineSale } from '../support/offlineSale';
import { launchPhotoSale } from '../support/photoSale';
import {
  createRental,
  launchReturnCheck,
  photographLine,
} from '../support/returns';

const server = setUpTestServer();

async function openFormAboveCamera() {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await pressButton('Camera');
  await photographLine('Oil lamp');
  await pressButton('Damaged');
  await screen.findByLabelText('Note');
  return device;
}

/** Delays captures until the returned function is called. As on a phone, a capture fails once the camera has stopped. */
function suspendCaptures({ camera }) {
  const capturePhoto = camera.capturePhoto.bind(camera);
  let resumeCaptures;
  const resumption = new Promise(resolve => {
    resumeCaptures = resolve;
  });
  camera.capturePhoto = async () => {
    await resumption;
    if (!camera.previewState?.isActive) {
      throw new Error('The camera session is closed');
    }
    return capturePhoto();
  };
  return resumeCaptures;
}

test('a form that covers the camera releases its session', async () => {
  const device = await openFormAboveCamera();

  expect(device.camera.previewState).toBeNull();
});

test('the camera starts again when the form above it closes', async () => {
  const device = await openFormAboveCamera();

  await pressButton('Cancel');

  await waitFor(() => expect(device.camera.previewState?.isActive).toBe(true));
});

test.each(['Close', 'Done'])(
  '%s right after the shutter keeps the photo',
  async buttonName => {
    const { device } = await launchPhotoSale(server);
    const resumeCaptures = suspendCaptures(device);
    await pressButton('Take photo');

    await pressButton(buttonName);
    await act(() => resumeCaptures());

    await waitFor(() => expect(device.camera.previewState).toBeNull());
    expect(await screen.findByText('1 photo to name')).toBeOnTheScreen();
  },
);

describe("Done in a form's camera", () => {
  let device;

  /** Delays the calls of a device method until the returned function is called. */
  function suspendMethod(service, methodName) {
    const callMethod = service[methodName].bind(service);
    let resumeCalls;
    const resumption = new Promise(resolve => {
      resumeCalls = resolve;
    });
    service[methodName] = (...parameters) =>
      resumption.then(() => callMethod(...parameters));
    return resumeCalls;
  }

  async function finishCamera() {
    await pressButton('Done');
    await waitFor(() => expect(device.camera.previewState).toBeNull());
  }

  beforeEach(async () => {
    ({ device } = await launchOfflineSale(server));
    await pressText('Add a note or photo');
    await pressButton('Camera');
  });

  test('keeps a photo that is still being taken', async () => {
    const resumeCaptures = suspendCaptures(device);
    await pressButton('Take photo');

    await pressButton('Done');
    await act(() => resumeCaptures());

    await waitFor(() => expect(device.camera.previewState).toBeNull());
    expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
  });

  test.each([
    ['Take photo', 'fileStore', 'importFile'],
    ['Choose from gallery', 'gallery', 'pickPhotos'],
  ])(
    'after %s disables Save until the photo is imported',
    async (buttonName, serviceName, methodName) => {
      device.gallerySelection = [await createPhotoBytes()];
      const resumeImport = suspendMethod(device[serviceName], methodName);
      await pressButtonWithoutWaiting(buttonName);

      await finishCamera();

      expect(screen.getByLabelText('Save')).toBeDisabled();
      await act(() => resumeImport());
      await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
      expect(screen.getByLabelText('Remove photo')).toBeOnTheScreen();
    },
  );
});
