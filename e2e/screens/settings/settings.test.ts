import { screen, within } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import {
  launchSignedIn,
  restartApp,
  setAirplaneMode,
  submitCredentials,
} from '../support/app';
import { saveForm } from '../support/forms';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

/** Returns the words of each button outside the tab bar. */
function listButtonTexts() {
  return screen
    .getAllByRole('button')
    .filter(button => !button.props.testID?.endsWith('Tab'))
    .map(button => within(button).getAllByText(/\w/)[0].props.children);
}

async function submitPasswordChange(currentPassword) {
  await openSetting('Change password');
  await typeText('Current password', currentPassword);
  await typeText('New password', 'another-password');
  await pressButton('Save');
}

test('a manager has no option to sign up or create an account', async () => {
  await launchSignedIn(server, 'manager');

  await openTab('Settings');

  await screen.findByText('manager · Manager');
  expect(listButtonTexts()).toEqual([
    'Warehouses',
    'Firms',
    'Company profile',
    'Language',
    'Pending changes',
    'Share diagnostics',
    'Change password',
    'Sign out',
  ]);
});

test('staff have only the settings of their phone and account', async () => {
  await launchSignedIn(server, 'staff');

  await openTab('Settings');

  await screen.findByText('staff · Staff');
  expect(listButtonTexts()).toEqual([
    'Language',
    'Pending changes',
    'Share diagnostics',
    'Change password',
    'Sign out',
  ]);
});

test('a chosen language takes effect at once', async () => {
  await launchSignedIn(server);
  await openSetting('Language');

  await pressText('Türkçe');

  expect(await screen.findByText('Çıkış yap')).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  const device = await launchSignedIn(server);
  await openSetting('Language');
  await pressText('Türkçe');

  await restartApp(server, device);

  expect(await screen.findByText('Ayarlar')).toBeOnTheScreen();
});

test('the language can follow the phone again', async () => {
  await launchSignedIn(server);
  await openSetting('Language');
  await pressText('Türkçe');

  await pressText('Dil');
  await pressText('Telefonun dili');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

test('Pending changes shows the number of unsent changes', async () => {
  const device = await launchSignedIn(server, 'manager');
  await openSetting('Company profile');
  await typeText('Legal name', 'Kulis Ltd.');
  await setAirplaneMode(device, true);

  await saveForm();

  const row = await screen.findByRole('button', { name: /Pending changes/ });
  expect(within(row).getByText('1')).toBeOnTheScreen();
});

test('a changed password signs in', async () => {
  const device = await launchSignedIn(server);
  await submitPasswordChange(TEST_PASSWORD);
  await pressAlertButton(device, 'OK');
  await pressText('Sign out');

  await submitCredentials('staff', 'another-password');

  expect(await screen.findByTestId('SalesTab')).toBeOnTheScreen();
});

test('a wrong current password is shown on its field', async () => {
  await launchSignedIn(server);

  await submitPasswordChange('wrong-password');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('a password change offline says that it needs a connection', async () => {
  const device = await launchSignedIn(server);
  await setAirplaneMode(device, true);

  await submitPasswordChange(TEST_PASSWORD);

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});
