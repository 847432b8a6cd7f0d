import { screen, waitFor } from '@testing-library/react-native';

import { formatTimestamp } from '@kulis/domain';
import {
  backUpServer,
  eraseAndRestoreServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setServerTime } from '@kulis/dev/testing/server/testServer';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';

import { launchPhone } from '../../sync/support/TestPhone';
import {
  openTab,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { launchOnPreparedPhone } from '../support/preparedPhone';
import { openSetting } from '../support/settings';

const RESTORE_NOTICE = /Server restored/;

const server = setUpBackupTestServer();

describe('Last backup', () => {
  async function openSettingsAt(serverTime) {
    await server.context.pool.query(
      "INSERT INTO backups (created_at, directory) VALUES ('2027-02-02T00:30:00Z', '/backup')",
    );
    await setServerTime(server, serverTime);
    await launchSignedIn(server, 'manager');
    await openTab('Settings');
  }

  test('shows a recent backup in the business time zone, unmarked', async () => {
    await openSettingsAt('2027-02-02T09:00:00Z');

    expect(await screen.findByText('2 Feb 2027, 03:30')).toBeOnTheScreen();
    expect(screen.queryByText('Over two days old')).toBeNull();
  });

  test('marks a backup that is over two days old', async () => {
    await openSettingsAt('2027-02-04T09:00:00Z');

    expect(await screen.findByText('Over two days old')).toBeOnTheScreen();
  });

  test('marks a missing backup', async () => {
    await launchSignedIn(server, 'manager');

    await openTab('Settings');

    expect(await screen.findByText('No backup')).toBeOnTheScreen();
  });

  test('says that it could not be checked offline', async () => {
    await setAirplaneMode(await launchSignedIn(server, 'manager'), true);

    await openTab('Settings');

    expect(
      await screen.findByText('Could not be checked just now.'),
    ).toBeOnTheScreen();
  });

  test('is hidden from staff', async () => {
    await launchSignedIn(server, 'staff');

    await openTab('Settings');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Last backup')).toBeNull();
  });
});

describe('after a restore', () => {
  async function restoreWhileOffline(device) {
    await setAirplaneMode(device, true);
    await eraseAndRestoreServer(server);
    await setAirplaneMode(device, false);
  }

  async function launchAndRestore() {
    await createTestSale(server);
    const device = await launchSignedIn(server);
    await screen.findByText(/Winter Tale/);
    await backUpServer(server);
    await restoreWhileOffline(device);
    return device;
  }

  test("a notice names the backup's time", async () => {
    await launchAndRestore();

    const { backupCreatedAt } = server.context.lastRestore;
    expect(await screen.findByText(RESTORE_NOTICE)).toHaveTextContent(
      `Check your work since ${formatTimestamp(backupCreatedAt, 'en', 'Europe/Istanbul')}.`,
      { exact: false },
    );
  });

  test('the notice outlasts Later and a restart', async () => {
    const device = await launchAndRestore();

    await pressButtonWithoutWaiting(RESTORE_NOTICE);
    await pressAlertButton(device, 'Later');
    await restartApp(server, device);

    expect(await screen.findByText(RESTORE_NOTICE)).toBeOnTheScreen();
  });

  test('a confirmed notice does not come back', async () => {
    const device = await launchAndRestore();

    await pressButtonWithoutWaiting(RESTORE_NOTICE);
    await pressAlertButton(device, 'I have checked');
    await waitUntilTextDisappears(RESTORE_NOTICE);
    await createTestSale(server, { projectName: 'New project' });
    await restartApp(server, device);

    await screen.findByText(/New project/);
    expect(screen.queryByText(RESTORE_NOTICE)).toBeNull();
  });

  test('a new phone shows no notice', async () => {
    await createTestSale(server);
    await backUpServer(server);
    await eraseAndRestoreServer(server);

    await launchSignedIn(server);

    await screen.findByText(/Winter Tale/);
    expect(screen.queryByText(RESTORE_NOTICE)).toBeNull();
  });

  test('the open sales list drops a lost sale', async () => {
    const device = await launchSignedIn(server);
    await backUpServer(server);
    await createTestSale(server, { status: 'Invoiced' });
    await restartApp(server, device);
    await screen.findByText(/Winter Tale/);

    await restoreWhileOffline(device);

    await screen.findByText(RESTORE_NOTICE);
    await waitFor(() => expect(screen.queryByText(/Winter Tale/)).toBeNull());
  });

  test('the queued line of a lost sale moves to a new draft with its photo', async () => {
    await createTestSale(server, { lines: [] });
    const phone = await launchPhone(server);
    await backUpServer(server);
    const sale = await createTestSale(server, { lines: [] });
    const photoKey = await phone.takePhoto();
    await phone.sendQueue();
    await phone.updateCache();
    phone.setOnline(false);
    await phone.saveOperation(buildLineAddition(sale.id, 'Top hat', photoKey));
    await restoreWhileOffline(await launchOnPreparedPhone(server, phone));

    await openSetting('Pending changes');
    await pressButton(/^Move to a new/);

    await waitFor(async () => {
      const { rows } = await server.context.pool.query(
        'SELECT item_name, photo_key FROM sale_lines',
      );
      expect(rows).toEqual([{ item_name: 'Top hat', photo_key: photoKey }]);
    });
  });
});
