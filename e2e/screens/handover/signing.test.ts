import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import {
  exportSaleDocument,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { sendSignature } from '@kulis/dev/testing/signatures/signatureFactories';

import { pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { launchOfflineSale } from '../support/offlineSale';
import { openSale } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

async function openSignatureForm() {
  await pressText('Get a signature');
  await pressButton('Sign');
  await typeText('Full name', 'Truck driver');
}

async function drawSignature() {
  const pad = createGestureController('signaturePad');
  await act(() => {
    pad.begin({ x: 100, y: 100 });
    pad.activate();
    pad.update({ x: 300, y: 200 });
    pad.end();
  });
}

function addItems(rental) {
  return createTestSale(server, {
    projectName: 'Extras',
    followUp: { parentSaleId: rental.id, kind: 'AddItems' },
    lines: [{ itemName: 'Cane', quantity: 3, unitPrice: '5.00' }],
  });
}

test('an offline signature keeps the terms that the phone showed, on a sale cancelled meanwhile', async () => {
  await server.managerClient.patch('/company-profile').send({ terms: 'Old.' });
  const { sale, device } = await launchOfflineSale(server, {
    status: 'Approved',
  });
  await openSignatureForm();
  await drawSignature();
  await pressButton('Save');
  await screen.findByText('Signed by Truck driver');
  await server.managerClient.patch('/company-profile').send({ terms: 'New.' });
  await server.managerClient.post(`/sales/${sale.id}/cancel`);

  await setAirplaneMode(device, false);

  await expectServerSale(server, sale.id, {
    signatures: [{ path: 'M100 100L100 100L300 200' }],
  });
  const pdf = await exportSaleDocument(server, sale.id, 'handover-note');
  expect(await readPdfText(pdf)).toContain('Terms Old.');
});

test('a name without a drawing is not saved', async () => {
  await launchOfflineSale(server, { status: 'Approved' });
  await openSignatureForm();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/required/i);
});

test('a double tap on Save stores one signature', async () => {
  await launchOfflineSale(server, { status: 'Approved' });
  await openSignatureForm();
  await drawSignature();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await fireEvent(saveButton, 'click');
  await fireEvent(saveButton, 'click');

  expect(await screen.findAllByText('Signed by Truck driver')).toHaveLength(1);
});

test('a drawing that is restored after an app kill does not cover items added since', async () => {
  const rental = await createTestSale(server, { status: 'OnRent' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');
  await openSignatureForm();
  await drawSignature();
  await waitUntilCached(device, 'L300 200');
  await addItems(rental);
  await restartApp(server, device);
  await openSale('Winter Tale');

  await pressText('Get a signature');
  await pressButton('Save');

  expect(
    await screen.findByText('Not signed for: 1 line · 3 pieces'),
  ).toBeOnTheScreen();
});

test('added items are signed for alone, on their parent', async () => {
  const rental = await createTestSale(server, { status: 'OnRent' });
  await sendSignature(server, rental);
  const addedSale = await addItems(rental);
  await launchSignedIn(server);
  await openSale('Extras');
  await openSignatureForm();
  await drawSignature();

  await pressButton('Save');

  await expectServerSale(server, rental.id, {
    signatures: [
      {},
      { lines: [{ saleLineId: addedSale.lines[0].id, quantity: 3 }] },
    ],
  });
});
