import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  launchApp,
  launchSignedIn,
  submitCredentials,
} from '../screens/support/app';

const server = setUpTestServer();

test('check 1: signing in without data shows the empty state of Sales', async () => {
  await launchSignedIn(server);

  expect(
    await screen.findByText('No sales yet – add your first rental'),
  ).toBeOnTheScreen();
});

test('check 1: Sign in offers no sign-up option', async () => {
  await launchApp(server);

  const buttons = await screen.findAllByRole('button');

  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
    'Show password',
    'Sign in',
  ]);
});

test('check 2: a wrong password shows the error and stays on Sign in', async () => {
  await launchApp(server);

  await submitCredentials('staff', 'wrong-password');

  expect(
    await screen.findByText('Wrong username or password'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
