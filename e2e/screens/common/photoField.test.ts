import { screen } from '@testing-library/react-native';

import {
  createPhotoBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressAlertButton, pressButton, pressText } from '../support/actions';
import { saveForm } from '../support/forms';
import { launchEditLines } from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

async function openLineForm(photoKey?: string) {
  const launchResult = await launchEditLines(server, {
    lines: [{ itemName: 'Fez', quantity: 1, unitPrice: '10.00', photoKey }],
  });
  await pressText('Fez');
  return launchResult;
}

test('an optional photo can be removed', async () => {
  const { sale } = await openLineForm(await uploadTestPhoto(server));

  await pressButton('Remove photo');
  await saveForm();

  await expectSavedLines(server, sale.id, [{ photoKey: null }]);
});

test('a denied camera falls back to the gallery and closes', async () => {
  const { device } = await openLineForm();
  device.camera.isPermissionGranted = false;
  device.gallerySelection = [await createPhotoBytes()];
  await pressButton('Camera');
  await screen.findByText('Camera access is off');

  await pressButton('Choose from gallery');

  expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test('an unreadable gallery photo does not become the value', async () => {
  const { device } = await openLineForm();
  device.gallerySelection = [Buffer.from('not a photo')];

  await pressButton('Gallery');
  await pressAlertButton(device, 'OK');

  expect(screen.queryByLabelText('Remove photo')).toBeNull();
});
