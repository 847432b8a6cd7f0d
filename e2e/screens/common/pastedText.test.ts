import { screen } from '@testing-library/react-native';

import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pickDate,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, restartApp } from '../support/app';
import { saveForm } from '../support/forms';
import {
  fillInvoiceForm,
  openInvoicedList,
  pickPdf,
  saveInvoice,
  selectSegment,
} from '../support/invoices';
import { addLine, launchEditLines } from '../support/photoSale';
import {
  expectSavedLines,
  expectServerItems,
  expectServerResponse,
} from '../support/serverState';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function openFirmPicker() {
  await createTestWarehouse(server);
  await createTestFirm(server, { name: 'Mavi Yapım' });
  await launchSignedIn(server);
  await pressButton('New sale');
  await pressButton('Firm');
}

test('a firm name with an invisible character offers only the existing firm', async () => {
  await openFirmPicker();

  await typeText('Search or type a new firm', 'Mavi Yapım\ufe0d');

  expect(await screen.findByText('Mavi Yapım')).toBeOnTheScreen();
  expect(screen.queryByText(/as a new firm/)).not.toBeOnTheScreen();
});

test('an address from Word keeps its line break', async () => {
  await openFirmPicker();
  await pressText('Mavi Yapım');
  await typeText('Project name', 'Winter Tale');

  await typeText('Delivery address', 'Deneme Sok. 5\u000bBeykoz');
  await saveForm();

  await expectServerItems(server, '/sales', [
    { deliveryAddress: 'Deneme Sok. 5\nBeykoz' },
  ]);
});

test.each([
  ['Already in use', 'Mavi Yapım\u061c'],
  ['Required', '\u200c'],
])(
  'the firm form shows %j despite an invisible character',
  async (expectedError, name) => {
    await createTestFirm(server, { name: 'Mavi Yapım' });
    await launchSignedIn(server, 'manager');
    await openSetting('Firms');
    await pressButton('New firm');

    await typeText('Firm name', name);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  },
);

test('a pasted item name, quantity and price are saved like typed ones', async () => {
  const { sale } = await launchEditLines(server, { lines: [] });

  await addLine('Vazo\u001f', '2\u200c', '1.250,00.-TL\u200c');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Vazo', quantity: 2, unitPrice: '1250.00' },
  ]);
});

test.each(['1.250,-', '1.250.-TL'])(
  'the price %s is saved as 1250.00 in Turkish',
  async typedPrice => {
    const sale = await createTestSale(server);
    const device = await launchSignedIn(server);
    device.language = 'tr';
    await restartApp(server, device);
    await pressText('Winter Tale');
    await pressText('Oil lamp');

    await typeText('Birim fiyat', typedPrice);
    await pressButton('Kaydet');

    await expectSavedLines(server, sale.id, [{}, { unitPrice: '1250.00' }]);
  },
);

test('an IBAN pasted with its label is saved', async () => {
  await launchSignedIn(server, 'manager');
  await openSetting('Company profile');

  await typeText('IBAN', 'IBAN TR33 0006 1005 1978 6457 8413 26\u200c');
  await saveForm();

  await expectServerResponse(server, '/company-profile', {
    iban: 'TR330006100519786457841326',
  });
});

test('a used invoice number with an invisible character is rejected on its field', async () => {
  const { invoice } = await createTestSale(server, { status: 'Invoiced' });
  await createTestSale(server, {
    projectName: 'Night Train',
    status: 'Returned',
  });
  const device = await launchSignedIn(server, 'manager');
  await openInvoicedList();
  await screen.findByText(invoice.invoiceNo, { exact: false });
  await selectSegment('Awaiting');
  await pressText('Night Train');

  await fillInvoiceForm(device, `${invoice.invoiceNo}\u200c`);
  await pickDate(device, 'Invoice date', invoice.invoiceDate);
  await pressButton('Save');

  expect(await screen.findByText(/Already/)).toBeOnTheScreen();
});

test('an invoice PDF after a binary header is stored unchanged', async () => {
  const content = Buffer.concat([Buffer.alloc(128), createPdfBytes()]);
  const sale = await createTestSale(server, { status: 'Returned' });
  const device = await launchSignedIn(server, 'manager');
  await openTab('Invoices');
  await pressText('Winter Tale');
  await typeText('Invoice number', 'KLS-15');

  await pickPdf(device, 'fatura.pdf', content);
  await screen.findByText('fatura.pdf');
  await saveInvoice(device);

  await expectServerItems(server, '/invoices', [{ invoiceNo: 'KLS-15' }]);
  const { invoice } = await fetchSale(server, sale.id);
  const response = await server.managerClient.get(`/media/${invoice.pdfKey}`);
  expect(response.body).toEqual(content);
});
