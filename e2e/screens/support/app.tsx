import { act, render, screen } from '@testing-library/react-native';

import { App } from '@kulis/app/src/App';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from './actions';

export async function launchApp(server: TestServer, device = new FakeDevice()) {
  await render(<App deviceServices={device} apiBaseUrl={server.url} />);
  return device;
}

/** Keeps only what the app has persisted on the device. */
export async function restartApp(server: TestServer, device: FakeDevice) {
  await screen.unmount();
  await launchApp(server, device);
}

export async function submitCredentials(
  username: string,
  password = TEST_PASSWORD,
) {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export async function signIn(username: string) {
  await submitCredentials(username);
  await screen.findByTestId('SalesTab');
}

export async function launchSignedIn(
  server: TestServer,
  username = 'staff',
  device = new FakeDevice(),
) {
  await launchApp(server, device);
  await signIn(username);
  return device;
}

export async function setAirplaneMode(device: FakeDevice, isEnabled: boolean) {
  await act(() => device.connectivity.setValue(!isEnabled));
}

export async function setForeground(device: FakeDevice, isForeground: boolean) {
  await act(() => device.appLifecycle.setValue(isForeground));
}
