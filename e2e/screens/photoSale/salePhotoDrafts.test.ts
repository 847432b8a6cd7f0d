import { screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { takePhotoDrafts } from '../support/photoSale';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

async function openSaleWithPhotoDrafts() {
  const sale = await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Photo sale');
  await takePhotoDrafts(device, ['red', 'blue']);
  await pressButton('Close');
  await screen.findByText('Name photos');
  return { sale, device };
}

function countStoredPhotoDrafts(device: FakeDevice) {
  const storageKeys = [...device.keyValueStorage.entries.keys()];
  return storageKeys.filter(key => key.includes('photoDraft/')).length;
}

test('an export warns about the photos without a name', async () => {
  const { device } = await openSaleWithPhotoDrafts();

  await chooseSaleAction('Quote as PDF');

  expect((await findAlert(device)).title).toBe('2 photos to name');
  await pressAlertButton(device, 'Export anyway');
  await findSharedFiles(device);
});

test('deleting a sale counts its photos without a name and deletes them', async () => {
  const { device } = await openSaleWithPhotoDrafts();
  await chooseSaleAction('Delete sale');
  const { message } = await findAlert(device);

  await pressAlertButton(device, 'Delete');

  expect(message).toContain('2 unnamed photos are deleted too');
  await waitFor(() => expect(countStoredPhotoDrafts(device)).toBe(0));
});

test('a rejected deletion keeps the photos', async () => {
  const { sale, device } = await openSaleWithPhotoDrafts();
  await chooseSaleAction('Delete sale');
  await advanceSale(server, sale, 'QuoteSent');

  await pressAlertButton(device, 'Delete');

  expect((await findAlert(device)).message).toMatch(/status has changed/);
  expect(countStoredPhotoDrafts(device)).toBe(2);
});

test('a deletion that was queued offline and is rejected later keeps the photos', async () => {
  const { sale, device } = await openSaleWithPhotoDrafts();
  await setAirplaneMode(device, true);
  await chooseSaleAction('Delete sale');
  await pressAlertButton(device, 'Delete');
  await screen.findByText(/No sales yet/);
  await advanceSale(server, sale, 'QuoteSent');

  await setAirplaneMode(device, false);

  await openSale('Winter Tale');
  expect(await screen.findByText('2 photos to name')).toBeOnTheScreen();
});

test('after approval the photos move to a linked Draft', async () => {
  const { sale, device } = await openSaleWithPhotoDrafts();
  await chooseSaleAction('Mark sent');
  await advanceSale(server, sale, 'QuoteSent');
  await advanceSale(server, sale, 'Approved');
  // The response tells this phone about the approval.
  await pressAlertButton(device, 'Mark sent anyway');

  await pressText('Move or discard the photos');
  await pressButton('Move to a new draft');

  await screen.findByText('Original sale #1');
  expect(screen.getByText('2 photos to name')).toBeOnTheScreen();
  expect(countStoredPhotoDrafts(device)).toBe(2);
});

test('the photos of a sale that was cancelled offline can be moved after a reconnect', async () => {
  const { device } = await openSaleWithPhotoDrafts();
  await setAirplaneMode(device, true);
  await chooseSaleAction('Cancel sale');
  await pressAlertButton(device, 'Cancel sale');
  await screen.findByText(/once your changes are sent/);

  await setAirplaneMode(device, false);

  expect(
    await screen.findByText('Move or discard the photos'),
  ).toBeOnTheScreen();
});
