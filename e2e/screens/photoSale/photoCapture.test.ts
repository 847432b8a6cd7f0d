import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { suspendRequests } from '../../sync/support/networkFaults';
import {
  findAlert,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { setForeground } from '../support/app';
import { launchPhotoSale } from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

async function pressShutterThreeTimes() {
  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Take photo');
}

function launchWithoutPermission() {
  const device = new FakeDevice();
  device.camera.isPermissionGranted = false;
  return launchPhotoSale(server, {}, device);
}

test('the shutter does not wait for compression', async () => {
  const { device } = await launchPhotoSale(server);
  device.imageResizer.compressPhoto = () => new Promise(() => {});

  await pressShutterThreeTimes();

  expect(await screen.findByLabelText('3 photos to name')).toBeOnTheScreen();
});

test.each(['/media', '/suggest/item-name'])(
  'the shutter does not wait for a request to %s',
  async path => {
    const { device } = await launchPhotoSale(server);
    const resumeRequests = suspendRequests(device, path);
    await pressButton('Take photo');
    await waitFor(() =>
      expect(device.network.requests).toContainEqual(
        expect.objectContaining({ path }),
      ),
    );

    await pressShutterThreeTimes();

    expect(await screen.findByLabelText('4 photos to name')).toBeOnTheScreen();
    resumeRequests();
  },
);

test('a 4000 px photo is uploaded at 1600 px', async () => {
  const { sale, device } = await launchPhotoSale(server);
  device.camera.scene = await createPhotoBytes({ width: 4000, height: 3000 });
  const uploadFile = jest.spyOn(device.network, 'uploadFile');

  await pressButton('Take photo');
  await pressText('Top hat');
  await pressButton('Add line');

  await expectSavedLines(server, sale.id, [{ itemName: 'Top hat' }]);
  const uploadedBytes = device.fileStore.readFile(
    uploadFile.mock.calls[0][0].file,
  );
  expect(await sharp(uploadedBytes).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test('photos chosen together in the gallery are shown from the first', async () => {
  const { device } = await launchPhotoSale(server);
  device.gallerySelection = Array(3).fill(await createPhotoBytes());

  await pressButton('Choose from gallery');

  expect(await screen.findByText('Photo 1 of 3')).toBeOnTheScreen();
});

test('naming a photo shows the one after it', async () => {
  const { device } = await launchPhotoSale(server);
  device.gallerySelection = Array(3).fill(await createPhotoBytes());
  await pressButton('Choose from gallery');
  await screen.findByText('Photo 1 of 3');
  await pressButton('Next photo');

  await typeText('Item name', 'Wooden sword');
  await pressButton('Add line');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('a photo that does not fit on the phone is reported', async () => {
  const { device } = await launchPhotoSale(server);
  device.fileStore.isFull = true;

  await pressButton('Take photo');

  expect((await findAlert(device)).message).toMatch('storage is full');
});

test('photos are ordered by the shutter, not by the end of their capture', async () => {
  const { device } = await launchPhotoSale(server);
  const slowPhotoUri = await device.camera.capturePhoto();
  let finishSlowCapture;
  jest.spyOn(device.camera, 'capturePhoto').mockReturnValueOnce(
    new Promise(resolve => {
      finishSlowCapture = () => resolve(slowPhotoUri);
    }),
  );
  await pressButton('Take photo');
  await pressButton('Take photo');
  await typeText('Item name', 'Second shot');

  await act(() => finishSlowCapture());
  await pressButton('2 photos to name');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Second shot');
});

test('with the permission denied, Done opens the line list', async () => {
  await launchWithoutPermission();
  await screen.findByText('Camera access is off');

  await pressButton('Done');

  expect(await screen.findByTestId('runningTotal')).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const { device } = await launchWithoutPermission();
  await screen.findByText('Camera access is off');

  await pressButton('Open settings');

  expect(device.camera.hasOpenedSettings).toBe(true);
});

test('with the permission denied, a photo from the gallery becomes a line', async () => {
  const { sale, device } = await launchWithoutPermission();
  device.gallerySelection = [await createPhotoBytes()];
  await screen.findByText('Camera access is off');

  await pressButton('Choose from gallery');
  await typeText('Item name', 'Wooden sword');
  await pressButton('Add line');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Wooden sword', photoKey: expect.any(String) },
  ]);
});

test('with the permission denied, the line of the last photo can be undone', async () => {
  const { device } = await launchWithoutPermission();
  device.gallerySelection = [await createPhotoBytes()];
  await screen.findByText('Camera access is off');
  await pressButton('Choose from gallery');
  await typeText('Item name', 'Wooden sword');
  await pressButton('Add line');

  await pressButton('Undo');

  expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen();
});

test('the camera opens after the permission is granted in the system settings', async () => {
  const { device } = await launchWithoutPermission();
  await screen.findByText('Camera access is off');

  await setForeground(device, false);
  device.camera.isPermissionGranted = true;
  await setForeground(device, true);

  expect(await screen.findByLabelText('Take photo')).toBeEnabled();
});

test('the torch switches on', async () => {
  const { device } = await launchPhotoSale(server);

  await fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

  expect(device.camera.previewState.isTorchOn).toBe(true);
});

test('the camera stops in the background', async () => {
  const { device } = await launchPhotoSale(server);
  await waitFor(() => expect(device.camera.previewState?.isActive).toBe(true));

  await setForeground(device, false);

  expect(device.camera.previewState.isActive).toBe(false);
});
