import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText, typeText } from '../support/actions';
import {
  launchApp,
  launchSignedIn,
  restartApp,
  signIn,
  submitCredentials,
} from '../support/app';
import { openSetting } from '../support/settings';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

async function shareDiagnostics(device) {
  await openSetting('Share diagnostics');
  const [{ content }] = await findSharedFiles(device);
  return content.toString();
}

test('diagnostics start with the version and the system', async () => {
  const device = await launchSignedIn(server);

  expect(await shareDiagnostics(device)).toMatch(/^Kulis \d+\.\d+\.\d+ on ios/);
});

test('a rejected sign-in is logged without the password or a token', async () => {
  const device = await launchApp(server);
  await submitCredentials('staff', 'yanlış-şifre');
  await screen.findByText(/username or password/i);
  await signIn('staff');
  const { accessToken, refreshToken } = JSON.parse(
    device.secureStorage.entries.get('session.v1'),
  );

  const diagnostics = await shareDiagnostics(device);

  expect(diagnostics).toContain('ApiError: 401 invalid_credentials');
  for (const secret of ['yanlış', TEST_PASSWORD, accessToken, refreshToken]) {
    expect(diagnostics).not.toContain(secret);
  }
});

test('a write that was rejected before a restart is logged without its text', async () => {
  await createTestWarehouse(server, 'Beykoz');
  const device = await launchSignedIn(server, 'manager');
  await openSetting('Warehouses');
  await pressText('Beykoz');
  device.network.interceptRequest = async ({ method }, forwardRequest) => {
    if (method === 'PATCH') {
      await createTestWarehouse(server, 'Maslak');
    }
    return forwardRequest();
  };
  await typeText('Warehouse name', 'Maslak');
  await pressButton('Save');
  await waitFor(() => expect(device.hapticEvents).toContain('error'));
  await restartApp(server, device);

  const diagnostics = await shareDiagnostics(device);

  expect(diagnostics).toMatch(/Sending updateWarehouse failed\nApiError: 4/);
  expect(diagnostics).not.toContain('Maslak');
});

test('a double tap opens the share sheet once', async () => {
  const device = await launchSignedIn(server);
  await openTab('Settings');
  const row = await screen.findByText('Share diagnostics');
  let resolveLog;
  const logText = new Promise(resolve => (resolveLog = resolve));
  jest.spyOn(device.logger, 'readText').mockReturnValue(logText);

  await fireEvent.press(row);
  await fireEvent.press(row);
  resolveLog('');

  expect(await findSharedFiles(device)).toMatchObject([
    { fileName: 'kulis-diagnostics.txt', contentType: 'text/plain' },
  ]);
});
