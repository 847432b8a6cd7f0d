import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';

import { suspendRequests } from '../../sync/support/networkFaults';
import { launchOfflinePhone } from '../../sync/support/TestPhone';
import {
  findAlert,
  openTab,
  pressAlertButton,
  pressText,
  waitUntilTextDisappears,
} from '../support/actions';
import { setAirplaneMode, signIn } from '../support/app';
import { launchOnPreparedPhone } from '../support/preparedPhone';

const server = setUpTestServer();

async function launchWithTwoUnsentPhotos() {
  const sale = await createTestSale(server);
  const phone = await launchOfflinePhone(server);
  for (const itemName of ['Top hat', 'Cane']) {
    await phone.saveOperation(
      buildLineAddition(sale.id, itemName, await phone.takePhoto()),
    );
  }
  return launchOnPreparedPhone(server, phone);
}

async function pressSignOut() {
  await openTab('Settings');
  await pressText('Sign out');
}

test('offline, the banner counts the photos and the changes that are only on this phone', async () => {
  await launchWithTwoUnsentPhotos();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(
    screen.getByText('2 photos and 2 changes only on this phone'),
  ).toBeOnTheScreen();
});

test('after a reconnect, the banner shows Sending until the queue is empty', async () => {
  const device = await launchWithTwoUnsentPhotos();
  const resumeUploads = suspendRequests(device, '/media');

  await setAirplaneMode(device, false);

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
  resumeUploads();
  await waitUntilTextDisappears('Sending');
});

test('signing out offline warns about the unsent work and the connection', async () => {
  const device = await launchWithTwoUnsentPhotos();

  await pressSignOut();

  expect((await findAlert(device)).message).toBe(
    '2 photos and 2 changes will stay only on this phone until you sign in on it again.\n\n' +
      'You are offline. Signing in again needs a connection.',
  );
});

test('Sign in says whose changes are waiting', async () => {
  const device = await launchWithTwoUnsentPhotos();

  await pressSignOut();
  await pressAlertButton(device, 'Sign out');

  expect(
    await screen.findByText(/^Test Staff has 2 photos and 2 changes waiting/),
  ).toBeOnTheScreen();
});

test('the next user sees the sale without the previous user’s pending lines', async () => {
  const device = await launchWithTwoUnsentPhotos();
  await screen.findByText('₺420.99');
  await pressSignOut();
  await pressAlertButton(device, 'Sign out');
  await setAirplaneMode(device, false);

  await signIn('manager');

  expect(await screen.findByText('₺400.99')).toBeOnTheScreen();
});
