import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { suspendRequests } from '../../sync/support/networkFaults';
import {
  findAlert,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { chooseMenuAction } from '../support/menus';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { deleteRemoteLine } from '../support/serverState';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

test('exporting offline says that a connection is needed', async () => {
  await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await setAirplaneMode(device, true);

  await chooseSaleAction('Quote as PDF');

  expect((await findAlert(device)).message).toMatch(/needs a connection/);
  expect(device.sharedFiles).toEqual([]);
});

test('an export shows progress until the pending edit is sent, and includes it', async () => {
  const sale = await createTestSale(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Edit sale');
  await typeText('Project name', 'Summer Tale');
  await setAirplaneMode(device, true);
  await pressButton('Save');
  await screen.findByText('Summer Tale');
  const resumeRequests = suspendRequests(device, `/sales/${sale.id}`);
  await setAirplaneMode(device, false);
  await waitUntilTextDisappears(/Offline/);

  await chooseSaleAction('Quote as Excel');
  await screen.findByText('Preparing the file…');
  resumeRequests();

  const [file] = await findSharedFiles(device);
  expect(file.fileName).toMatch(/Summer-Tale/);
});

test('an export whose response is lost still shows the new status', async () => {
  await createTestSale(server);
  const device = await launchSignedIn(server);
  device.network.interceptRequest = async (request, forwardRequest) => {
    const response = await forwardRequest();
    return request.path.endsWith('/quote')
      ? new Response('Gateway Timeout', { status: 504 })
      : response;
  };

  await openSaleAction('Winter Tale', 'Quote as PDF');

  expect(await screen.findByText('Quote sent')).toBeOnTheScreen();
});

test('an earlier revision is shared again unchanged', async () => {
  const sale = await createTestSale(server);
  const quotePath = `/sales/${sale.id}/quote`;
  const { body: firstFile } = await server.staffClient
    .post(quotePath)
    .query({ format: 'pdf' });
  await deleteRemoteLine(server, sale.lines[1]);
  await server.staffClient.post(quotePath).query({ format: 'xlsx' });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Earlier quote files');
  await screen.findByText('Revision 2');

  await pressText('PDF · English');

  const [file] = await findSharedFiles(device);
  const storedFile = await server.staffClient.get(`/media/${firstFile.key}`);
  expect(file.fileName).toMatch(/R1/);
  expect(file.content.equals(storedFile.body)).toBe(true);
});

test.each([
  ['Handover note', 'Handover-Note-1_Isik-Film_Winter-Tale.pdf'],
  ['Return report', 'Return-Report-1_Isik-Film_Winter-Tale.pdf'],
])('%s opens the share sheet with a PDF', async (label, fileName) => {
  await createTestSale(server, { status: 'Returned' });
  const device = await launchSignedIn(server);

  await openSaleAction('Winter Tale', label);

  const [file] = await findSharedFiles(device);
  expect(file).toMatchObject({ fileName, contentType: 'application/pdf' });
});

test('each document can be exported in the other language', async () => {
  await createTestSale(server, { status: 'Returned' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  const labels = ['Quote as Excel', 'Handover note', 'Return report'];

  for (const [index, label] of labels.entries()) {
    await chooseSaleAction('In Turkish…');
    await chooseMenuAction(label);
    await findSharedFiles(device, index + 1);
  }

  expect(device.sharedFiles.map(file => file.fileName)).toEqual([
    'Fiyat-Teklifi-1-R1_Isik-Film_Winter-Tale.xlsx',
    'Teslim-Tutanagi-1_Isik-Film_Winter-Tale.pdf',
    'Iade-Raporu-1_Isik-Film_Winter-Tale.pdf',
  ]);
});
