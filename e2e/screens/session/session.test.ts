import { screen } from '@testing-library/react-native';

import { createTestUser } from '@kulis/dev/testing/accounts/testUsers';
import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from '../support/actions';
import {
  launchApp,
  launchSignedIn,
  restartApp,
  setAirplaneMode,
  submitCredentials,
} from '../support/app';

const server = setUpTestServer();
const EMPTY_SALES_TEXT = 'No sales yet – add your first rental';

test('a temporary password is replaced before Sales opens', async () => {
  await createTestUser(server, {
    username: 'trainee',
    mustChangePassword: true,
  });
  await launchApp(server);
  await submitCredentials('trainee');

  await typeText('New password', 'my own password');
  await pressButton('Save and continue');

  expect(await screen.findByText(EMPTY_SALES_TEXT)).toBeOnTheScreen();
});

test('a disabled account is told to contact the manager', async () => {
  await server.context.pool.query('UPDATE users SET active = false');
  await launchApp(server);

  await submitCredentials('staff');

  expect(
    await screen.findByText('Account disabled, contact your manager'),
  ).toBeOnTheScreen();
});

test('signing in offline says that a connection is needed', async () => {
  const device = await launchApp(server);
  await setAirplaneMode(device, true);

  await submitCredentials('staff');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('a restart after the access token expired stays signed in', async () => {
  const device = await launchSignedIn(server);
  server.clock.advanceMinutes(60);
  device.keyValueStorage.entries.clear();

  await restartApp(server, device);

  expect(await screen.findByText(EMPTY_SALES_TEXT)).toBeOnTheScreen();
});

test('an expired session returns to Sign in with the reason', async () => {
  const device = await launchSignedIn(server);
  server.clock.advanceMinutes(31 * 24 * 60);

  await restartApp(server, device);

  expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
});

test('the app follows a phone that is set to Turkish', async () => {
  const device = new FakeDevice();
  device.language = 'tr';

  await launchApp(server, device);

  expect(
    await screen.findByRole('button', { name: 'Giriş yap' }),
  ).toBeOnTheScreen();
});
