import { screen } from '@testing-library/react-native';

import { readPdfText } from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { suspendRequests } from '../../sync/support/networkFaults';
import {
  findAlert,
  openTab,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { openSaleAction } from '../support/sales';
import { openFirmForm, openSetting } from '../support/settings';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();
let sale;
let device;

beforeEach(async () => {
  sale = await createTestSale(server, { status: 'QuoteSent' });
  device = await launchSignedIn(server, 'manager');
});

async function saveFieldOffline(label, text) {
  await typeText(label, text);
  await setAirplaneMode(device, true);
  await saveForm();
}

/** Goes online and exports the quote while the queued request to path is still under way. */
async function exportDuringRequest(path) {
  const resumeRequests = suspendRequests(device, path);
  await setAirplaneMode(device, false);
  await waitUntilTextDisappears(/Offline/);
  await openTab('Sales');
  await openSaleAction('Winter Tale', 'Quote as PDF');
  await screen.findByText('Preparing the file…');
  expect(device.network.requests.map(request => request.path)).not.toContain(
    `/sales/${sale.id}/quote`,
  );
  resumeRequests();
  const [file] = await findSharedFiles(device);
  return readPdfText(file.content);
}

test('a quote has the queued VAT rate', async () => {
  await openSetting('Company profile');
  await saveFieldOffline('VAT rate (%)', '20');

  const text = await exportDuringRequest('/company-profile');

  expect(text).toContain('VAT (20%) ₺80.20');
});

test('a quote has the queued tax number of its firm', async () => {
  await openFirmForm('Işık Film');
  await saveFieldOffline('Tax number', '1234567890');

  const text = await exportDuringRequest(`/firms/${sale.firmId}`);

  expect(text).toContain('Tax no.: 1234567890');
});

test('a rejected profile change stops the export', async () => {
  await openSetting('Company profile');
  await saveFieldOffline('VAT rate (%)', '20');
  await server.managerClient.patch('/company-profile').send({ vatRate: '10' });
  await setAirplaneMode(device, false);
  await openTab('Sales');
  await waitUntilTextDisappears(/Offline/);

  await openSaleAction('Winter Tale', 'Quote as PDF');

  expect((await findAlert(device)).message).toMatch(
    /^The document would lack changes/,
  );
});
