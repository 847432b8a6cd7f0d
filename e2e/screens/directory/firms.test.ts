import { screen } from '@testing-library/react-native';

import {
  archiveRecord,
  createTestFirm,
} from '@kulis/dev/testing/directory/firmFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import { expectServerItems } from '../support/serverState';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function launchOnFirms() {
  const device = await launchSignedIn(server, 'manager');
  await openSetting('Firms');
  return device;
}

test('a new firm is saved with its details', async () => {
  await launchOnFirms();
  await pressButton('New firm');

  await typeText('Firm name', 'Işık Film');
  await typeText('Tax office', 'Şişli');
  await typeText('Tax number', '1234567890');
  await typeText('Phone', '0212 555 00 00');
  await typeText('Email', 'muhasebe@example.com');
  await saveForm();

  await expectServerItems(server, '/firms', [
    {
      name: 'Işık Film',
      taxOffice: 'Şişli',
      taxNo: '1234567890',
      phone: '0212 555 00 00',
      email: 'muhasebe@example.com',
    },
  ]);
});

test('a firm can be renamed to another spelling of its own name', async () => {
  await createTestFirm(server, { name: 'IŞIK FİLM' });
  await launchOnFirms();
  await pressText('IŞIK FİLM');
  await pressButton('Edit firm');

  await typeText('Firm name', 'Işık Film');
  await saveForm();

  await expectServerItems(server, '/firms', [{ name: 'Işık Film' }]);
});

test('search works after an offline start on a phone that never opened Firms', async () => {
  await createTestFirm(server, { name: 'IŞIK FİLM', taxNo: '1234567890' });
  await createTestFirm(server, { name: 'Ada Yapım' });
  const device = await launchSignedIn(server, 'manager');
  await waitUntilCached(device, '1234567890');
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openSetting('Firms');

  await typeText('Name or tax number', 'isik');

  expect(await screen.findByText('IŞIK FİLM')).toBeOnTheScreen();
  expect(screen.queryByText('Ada Yapım')).not.toBeOnTheScreen();
});

test('a name that the phone knows is rejected on its field offline', async () => {
  await createTestFirm(server, { name: 'IŞIK FİLM' });
  const device = await launchOnFirms();
  await screen.findByText('IŞIK FİLM');
  await setAirplaneMode(device, true);
  await pressButton('New firm');

  await typeText('Firm name', 'ışık  film ');
  await pressButton('Save');

  expect(await screen.findByText('Already in use')).toBeOnTheScreen();
});

test('a name that only the server knows is rejected on its field', async () => {
  await launchOnFirms();
  await pressButton('Add a firm');
  await typeText('Firm name', 'Işık Film');
  await createTestFirm(server, { name: 'IŞIK FİLM' });

  await pressButton('Save');

  expect(await screen.findByText('Already in use')).toBeOnTheScreen();
});

test('deleting a firm that has sales archives it, as the confirmation says', async () => {
  await createTestSale(server, { newFirmName: 'Ada Yapım' });
  const device = await launchOnFirms();
  await pressText('Ada Yapım');
  await pressButton('Edit firm');

  await pressButton('Delete firm');
  const { message } = await findAlert(device);
  await pressAlertButton(device, 'Delete');

  expect(message).toMatch(/archived instead/);
  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('Restore returns an archived firm to the active ones', async () => {
  const firm = await createTestFirm(server, { name: 'Ada Yapım' });
  await archiveRecord(server, `/firms/${firm.id}`);
  await launchOnFirms();

  await pressButton('Restore');

  await expectServerItems(server, '/firms', [
    { id: firm.id, isArchived: false },
  ]);
});
