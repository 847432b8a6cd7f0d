import { screen } from '@testing-library/react-native';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
} from '../support/actions';
import { launchPhotoSale } from '../support/photoSale';

const server = setUpTestServer();

const UNUSABLE_PHOTOS = [
  ['cannot be decoded', Buffer.from('not a photo')],
  ['is only in the cloud', null],
];

test.each(UNUSABLE_PHOTOS)(
  'a photo that %s is reported as unreadable',
  async (_description, content) => {
    const { device } = await launchPhotoSale(server);
    device.gallerySelection = [content, await createPhotoBytes()];

    await pressButton('Choose from gallery');

    expect(await findAlert(device)).toMatchObject({
      title: '1 photo was not added',
      message: expect.stringMatching(/^A photo cannot be read/),
    });
  },
);

test.each(UNUSABLE_PHOTOS)(
  'a photo that %s is skipped, and the rest of the selection is kept',
  async (_description, content) => {
    const { device } = await launchPhotoSale(server);
    const photo = await createPhotoBytes();
    device.gallerySelection = [photo, content, photo];

    await pressButton('Choose from gallery');
    await pressAlertButton(device, 'OK');

    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  },
);

test('the cause of each skipped photo is logged', async () => {
  const { device } = await launchPhotoSale(server);
  device.gallerySelection = [Buffer.from('not a photo'), null];

  await pressButton('Choose from gallery');
  await findAlert(device);

  expect(await device.logger.readText()).toMatch(
    /Compressing photo .* failed[^]*The gallery returned no file/,
  );
});

test('a full phone is reported once for the whole selection', async () => {
  const { device } = await launchPhotoSale(server);
  device.gallerySelection = Array(3).fill(await createPhotoBytes());
  device.fileStore.isFull = true;

  await pressButton('Choose from gallery');

  await findAlert(device);
  expect(device.alerts.openAlerts).toMatchObject([
    {
      title: '3 photos were not added',
      message: expect.stringMatching('storage is full'),
    },
  ]);
});

test('a selection shows its progress above the first photo', async () => {
  const { device } = await launchPhotoSale(server);
  device.gallerySelection = Array(3).fill(await createPhotoBytes());
  device.imageResizer.compressPhoto = jest
    .fn(() => new Promise(() => {}))
    .mockImplementationOnce(device.imageResizer.compressPhoto);

  await pressButtonWithoutWaiting('Choose from gallery');

  await screen.findByText('Photo 1 of 1');
  expect(await screen.findByText('Adding photo 2 of 3')).toBeOnTheScreen();
});
