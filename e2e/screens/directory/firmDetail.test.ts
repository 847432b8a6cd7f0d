import { screen } from '@testing-library/react-native';

import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { readPdfText } from '@kulis/dev/testing/documents/documentReaders';
import { createTestInvoice } from '@kulis/dev/testing/invoices/invoiceRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { launchPrefetchedOffline } from '../support/items';
import { chooseMenuAction } from '../support/menus';
import { openSale } from '../support/sales';
import { expectServerItems } from '../support/serverState';
import { openFirm } from '../support/settings';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

/** The firm owes 1,200.00 with VAT. */
async function createFirmWithDebt(fields) {
  const firm = await createTestFirm(server, fields);
  const sale = await createTestSale(server, {
    firmId: firm.id,
    status: 'Returned',
  });
  await createTestInvoice(server, [sale], {
    dueDate: '2027-03-12',
    vatRate: '20',
  });
  return firm;
}

async function chooseMergeTarget(name) {
  await pressButton('More actions');
  await chooseMenuAction('Merge into another firm…');
  await pressText(name);
}

test("a sale leads to its firm's details and figures after an offline start", async () => {
  const firm = await createFirmWithDebt({
    name: 'Işık Yapım',
    billingAddress: 'Moda Cd. 5',
  });
  await createFirmWithDebt({ name: 'Ada Film' });
  await createTestSale(server, {
    firmId: firm.id,
    projectName: 'Spring',
    status: 'OnRent',
  });
  await launchPrefetchedOffline(server, 'manager');
  await openSale('Spring');

  await pressButton('Işık Yapım');

  for (const text of [
    'Moda Cd. 5',
    '₺350.00',
    'Unpaid · 1',
    'Not invoiced yet · 1',
    'Still out · 1',
    'Projects · 2',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the statement is shared in the chosen language', async () => {
  await createFirmWithDebt({ name: 'Işık Yapım' });
  const device = await launchSignedIn(server, 'manager');
  await openFirm('Işık Yapım');

  await pressButton('Share statement');
  await chooseMenuAction('In Turkish…');
  await chooseMenuAction('Statement (PDF)');

  const [file] = await findSharedFiles(device);
  expect(await readPdfText(file.content)).toContain(
    'Ödenmemiş (KDV dahil) ₺1.200,00',
  );
});

test('a double tap on the target asks once, naming both firms and their tax numbers', async () => {
  await createTestFirm(server, { name: 'Işık Yapım', taxNo: '1234567890' });
  await createTestFirm(server, {
    name: 'Isik Yapim A.S.',
    taxNo: '9876543210',
  });
  const device = await launchSignedIn(server, 'manager');
  await openFirm('Isik Yapim A.S.');

  await chooseMergeTarget('Işık Yapım');
  await pressText('Işık Yapım');

  await findAlert(device);
  expect(device.alerts.openAlerts).toMatchObject([
    {
      title: 'Merge “Isik Yapim A.S.” into “Işık Yapım”?',
      message: expect.stringContaining('differ: 9876543210 and 1234567890'),
    },
  ]);
});

test("an offline merge shows both firms' debt at once, and is sent later", async () => {
  await createFirmWithDebt({ name: 'Işık Yapım' });
  await createFirmWithDebt({ name: 'Isik Yapim A.S.' });
  const device = await launchSignedIn(server, 'manager');
  await openFirm('Isik Yapim A.S.');
  await screen.findByText('Unpaid · 1');
  await setAirplaneMode(device, true);

  await chooseMergeTarget('Işık Yapım');
  await pressAlertButton(device, 'Merge');

  expect(await screen.findByText('₺2,400.00')).toBeOnTheScreen();
  await setAirplaneMode(device, false);
  await expectServerItems(server, '/firms', [{ name: 'Işık Yapım' }]);
});

test("an offline merge lists both firms' projects at once", async () => {
  await createFirmWithDebt({ name: 'Işık Yapım' });
  const duplicateFirm = await createFirmWithDebt({ name: 'Isik Yapim A.S.' });
  await createTestSale(server, {
    firmId: duplicateFirm.id,
    projectName: 'Spring',
  });
  const device = await launchSignedIn(server, 'manager');
  await openFirm('Isik Yapim A.S.');
  await screen.findByText('Projects · 2');
  await setAirplaneMode(device, true);

  await chooseMergeTarget('Işık Yapım');
  await pressAlertButton(device, 'Merge');

  await screen.findByRole('heading', { name: 'Işık Yapım' });
  expect(screen.getByText('Projects · 2')).toBeOnTheScreen();
});
