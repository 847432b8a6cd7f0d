import { act, render, screen } from '@testing-library/react-native';

import { App } from '@kulis/app/src/App';
import {
  DOUBLE_TAP_INTERVAL_MS,
  DoubleTapIntervalContext,
} from '@kulis/app/src/components/TapGuard';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from './actions';

const HOUR_MS = 3_600_000;

function createAppElement(
  server: TestServer,
  device: FakeDevice,
  doubleTapIntervalMs: number,
) {
  return (
    <DoubleTapIntervalContext value={doubleTapIntervalMs}>
      <App deviceServices={device} apiBaseUrl={server.url} />
    </DoubleTapIntervalContext>
  );
}

export async function launchApp(server: TestServer, device = new FakeDevice()) {
  await render(createAppElement(server, device, DOUBLE_TAP_INTERVAL_MS));
  return device;
}

/**
 * Makes the next two presses a double tap, however slow the machine is. An active TapGuard stays active,
 * so wait until the control is enabled first.
 */
export function extendDoubleTapInterval(
  server: TestServer,
  device: FakeDevice,
) {
  return screen.rerender(createAppElement(server, device, HOUR_MS));
}

/** Keeps only what the app has persisted on the device. */
export async function restartApp(server: TestServer, device: FakeDevice) {
  await device.network.waitUntilIdle();
  await screen.unmount();
  await launchApp(server, device);
  await device.network.waitUntilIdle();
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

/** Waits for the prefetch, so that every run of a test starts with the same cache. */
export async function launchSignedIn(
  server: TestServer,
  username = 'staff',
  device = new FakeDevice(),
) {
  await launchApp(server, device);
  await signIn(username);
  await device.network.waitUntilIdle();
  return device;
}

export async function setAirplaneMode(device: FakeDevice, isEnabled: boolean) {
  await device.network.waitUntilIdle();
  await act(() => device.connectivity.setValue(!isEnabled));
}

export async function setForeground(device: FakeDevice, isForeground: boolean) {
  await act(() => device.appLifecycle.setValue(isForeground));
}
