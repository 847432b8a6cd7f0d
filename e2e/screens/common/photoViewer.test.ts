import { screen, within } from '@testing-library/react-native';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { openSale } from '../support/sales';

const server = setUpTestServer();

async function openSaleWithThumbnail() {
  const photoKey = await uploadTestPhoto(server);
  await createTestSale(server, {
    lines: [{ itemName: 'Oil lamp', quantity: 1, unitPrice: '5.00', photoKey }],
  });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await within(await screen.findByLabelText('Photo of Oil lamp')).findByTestId(
    'photo',
  );
  return device;
}

async function findPhotoUri(testId: string) {
  return (await screen.findByTestId(testId)).props.source.uri;
}

test('a thumbnail opens its original', async () => {
  await openSaleWithThumbnail();

  await pressButton('Photo of Oil lamp');

  expect(await findPhotoUri('originalPhoto')).toMatch(/original\.jpg$/);
});

test('offline, the thumbnail stands in for an original that was never loaded', async () => {
  const device = await openSaleWithThumbnail();
  await setAirplaneMode(device, true);

  await pressButton('Photo of Oil lamp');

  expect(await findPhotoUri('previewPhoto')).toMatch(/thumbnail\.jpg$/);
  expect(await screen.findByText(/^Showing a small copy/)).toBeOnTheScreen();
});

test('an original that was viewed once opens offline after a restart', async () => {
  const device = await openSaleWithThumbnail();
  await pressButton('Photo of Oil lamp');
  await screen.findByTestId('originalPhoto');
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openSale('Winter Tale');

  await pressButton('Photo of Oil lamp');

  expect(await findPhotoUri('originalPhoto')).toMatch(/original\.jpg$/);
});

test('offline, the viewer names the author of a photo that was never opened', async () => {
  const device = await openSaleWithThumbnail();
  await waitUntilCached(device, 'prefetchedPhotoDetails');
  await setAirplaneMode(device, true);

  await pressButton('Photo of Oil lamp');

  expect(await screen.findByText('Added by Test Staff')).toBeOnTheScreen();
});
