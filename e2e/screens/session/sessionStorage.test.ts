import { screen } from '@testing-library/react-native';

import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { findAlert } from '../support/actions';
import {
  launchSignedIn,
  restartApp,
  setAirplaneMode,
  setForeground,
} from '../support/app';

const server = setUpTestServer();

function launchWithFailingKeystore() {
  const device = new FakeDevice();
  device.secureStorage.isFailing = true;
  return launchSignedIn(server, 'staff', device);
}

test('the user is told when the session cannot be stored', async () => {
  const device = await launchWithFailingKeystore();

  expect(await findAlert(device)).toMatchObject({
    title: 'This phone could not save your sign-in',
  });
});

test('a session is stored again when the app leaves the foreground', async () => {
  const device = await launchWithFailingKeystore();
  device.secureStorage.isFailing = false;
  await setAirplaneMode(device, true);

  await setForeground(device, false);
  await restartApp(server, device);

  expect(await screen.findByTestId('SalesTab')).toBeOnTheScreen();
});

test('a session that cannot be read leads to Sign in and is logged', async () => {
  const device = await launchSignedIn(server, 'staff');
  device.secureStorage.getItem = () =>
    Promise.reject(new Error('Decryption key invalidated'));

  await restartApp(server, device);

  expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  expect(await device.logger.readText()).toContain(
    'Reading the session failed\nError: Decryption key invalidated',
  );
});
