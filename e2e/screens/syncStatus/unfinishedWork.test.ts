import { screen } from '@testing-library/react-native';

import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, restartApp } from '../support/app';
import { startClockAt } from '../support/clock';
import { launchPhotoSale, takePhotoDrafts } from '../support/photoSale';
import {
  createRental,
  findLineCheckbox,
  launchReturnCheck,
  toggleLine,
} from '../support/returns';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function launchWithUnsavedSale() {
  await createTestWarehouse(server);
  const device = await launchSignedIn(server);
  await pressButton('New sale');
  await typeText('Project name', 'Pilot');
  await restartApp(server, device);
  return device;
}

async function launchWithUnnamedPhoto() {
  const { device } = await launchPhotoSale(server);
  await takePhotoDrafts(device, ['red']);
  await restartApp(server, device);
  return device;
}

test('Pending changes opens an unsaved form instead of saying that everything has been sent', async () => {
  await launchWithUnsavedSale();
  await openSetting('Pending changes');
  await screen.findByText('Not finished');
  expect(screen.queryByText('Everything has been sent')).toBeNull();

  await pressText('Pilot');

  expect(await screen.findByDisplayValue('Pilot')).toBeOnTheScreen();
});

test('Pending changes opens an unnamed photo', async () => {
  await launchWithUnnamedPhoto();
  await openSetting('Pending changes');

  await pressText('Photos to name');

  expect(await screen.findByLabelText('1 photo to name')).toBeOnTheScreen();
});

test('Pending changes opens an unsaved return', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');
  await restartApp(server, device);
  await openSetting('Pending changes');

  await pressText('Return check');

  expect(await findLineCheckbox('Oil lamp')).toBeChecked();
});

test('discarding the last unfinished entry leaves nothing pending', async () => {
  const device = await launchWithUnsavedSale();
  await openSetting('Pending changes');

  await pressButton('Discard Pilot');
  await pressAlertButton(device, 'Discard');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('the Sales list marks a sale with unfinished work', async () => {
  await launchWithUnnamedPhoto();

  expect(await screen.findByText('Unfinished')).toBeOnTheScreen();
});

test('the Sales list leads to an unsaved new sale', async () => {
  await launchWithUnsavedSale();

  await pressText('A new sale is not saved yet');

  expect(await screen.findByDisplayValue('Pilot')).toBeOnTheScreen();
});

test('signing out warns about unfinished work', async () => {
  const device = await launchWithUnnamedPhoto();

  await openSetting('Sign out');

  expect((await findAlert(device)).message).toMatch(
    /1 unfinished entry is not saved/,
  );
});

test('a sale form restored on a later day keeps its untouched delivery date', async () => {
  startClockAt('2026-12-30T09:00:00Z');
  const device = await launchWithUnsavedSale();
  jest.setSystemTime(Date.parse('2027-01-02T09:00:00Z'));

  await restartApp(server, device);
  await pressButton('New sale');

  expect(await screen.findByText('30 Dec 2026')).toBeOnTheScreen();
});
