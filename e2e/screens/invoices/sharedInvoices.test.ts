import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestInvoice } from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  openTab,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import {
  fillInvoiceForm,
  openInvoiceCorrection,
  openInvoicedList,
  saveInvoice,
  selectSegment,
} from '../support/invoices';

const server = setUpTestServer();

async function createSales(...statuses) {
  const sales = [];
  for (const status of statuses) {
    sales.push(await createTestSale(server, { status }));
  }
  return sales;
}

async function toggleSale(name: RegExp) {
  await fireEvent(await screen.findByRole('checkbox', { name }), 'click');
}

/** Opens the sale selection of a new invoice for sale #1. */
async function launchSaleSelection() {
  const device = await launchSignedIn(server, 'manager');
  await openTab('Invoices');
  await pressText('#1 · Işık Film');
  await pressText('Also covers');
  return device;
}

async function launchCorrection(invoiceNo: string) {
  const device = await launchSignedIn(server, 'manager');
  await openInvoicedList();
  await openInvoiceCorrection(invoiceNo);
  await pressText('Also covers');
  return device;
}

function expectInvoiceNumbers(sales, expectedNumbers) {
  return waitFor(async () => {
    const storedSales = await Promise.all(
      sales.map(({ id }) => fetchSale(server, id)),
    );
    expect(storedSales.map(sale => sale.invoice?.invoiceNo)).toEqual(
      expectedNumbers,
    );
  });
}

test('the sale selection offers the uninvoiced sales of the firm and sums the amount', async () => {
  await createSales('Returned', 'OnRent', 'Approved', 'Invoiced', 'QuoteSent');
  await createTestSale(server, { status: 'Approved', newFirmName: 'Ada' });
  await launchSaleSelection();

  await toggleSale(/All sales/);

  expect(screen.getByText('#2, #3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,050.00');
});

test('an invoice for several sales shows on each of them offline, and is sent as one', async () => {
  const sales = await createSales('Returned', 'Returned', 'OnRent');
  const device = await launchSaleSelection();
  await toggleSale(/All sales/);
  await waitUntilCached(device, sales[2].lines[0].id);
  await setAirplaneMode(device, true);
  await fillInvoiceForm(device, 'KLS-15');

  await saveInvoice(device);

  await screen.findByText('Nothing is waiting for an invoice');
  await selectSegment('Invoiced');
  await pressText('3 sales · Işık Film');
  await pressText(/^#3 · /);
  await screen.findByText('Quote total');
  expect(screen.getByText('KLS-15')).toBeOnTheScreen();
  await setAirplaneMode(device, false);
  await expectInvoiceNumbers(sales, ['KLS-15', 'KLS-15', 'KLS-15']);
});

test('after a colleague has invoiced its first sale, the invoice is saved for the others with its PDF', async () => {
  const sales = await createSales('Returned', 'Returned');
  const device = await launchSaleSelection();
  await toggleSale(/#2/);
  await setAirplaneMode(device, true);
  await fillInvoiceForm(device, 'KLS-15');
  await saveInvoice(device);
  await createTestInvoice(server, [sales[0]]);
  await setAirplaneMode(device, false);
  await pressText(/1 change not saved/);
  await screen.findByText(/They are marked in the form/);
  expect(screen.queryByText('Retry')).toBeNull();
  await pressButton(/^Edit/);

  await toggleSale(/Changed in the meantime/);
  await saveInvoice(device);

  await expectInvoiceNumbers(sales, ['KLS-1', 'KLS-15']);
});

test('moving the last sale of another invoice says that it is deleted', async () => {
  const sales = await createSales('Invoiced', 'Invoiced');
  const device = await launchCorrection('INV-1');
  await pressText('Move a sale from another invoice');
  await toggleSale(/#2/);

  await pressButtonWithoutWaiting('Save');

  expect((await findAlert(device)).message).toContain(
    'Invoice INV-2 for ₺350.00 is left without a sale and will be deleted.',
  );
  await pressAlertButton(device, 'Save invoice');
  await waitUntilTextDisappears('INV-2');
  await expectInvoiceNumbers(sales, ['INV-1', 'INV-1']);
});

test('unticking an Invoiced sale leads to a new invoice for it', async () => {
  const sales = await createSales('Returned', 'Returned');
  await createTestInvoice(server, sales);
  const device = await launchCorrection('KLS-1');

  await toggleSale(/#2/);
  await pressAlertButton(device, 'New invoice');
  await screen.findByText('#2 · Işık Film');
  await fillInvoiceForm(device, 'KLS-15');
  await pressButtonWithoutWaiting('Save');
  await pressAlertButton(device, 'Save invoice');

  await expectInvoiceNumbers(sales, ['KLS-1', 'KLS-15']);
});

test('unticking an OnRent sale takes it off the invoice', async () => {
  const sales = await createSales('OnRent', 'Returned');
  await createTestInvoice(server, sales, { isInterim: true });
  await launchCorrection('KLS-1');

  await toggleSale(/#1/);
  await pressButton('Save');

  await expectInvoiceNumbers(sales, [undefined, 'KLS-1']);
});

test('an interim invoice that is deleted offline leaves the list, and later its sales', async () => {
  const sales = await createSales('OnRent', 'OnRent');
  await createTestInvoice(server, sales, { isInterim: true });
  const device = await launchCorrection('KLS-1');
  await setAirplaneMode(device, true);

  await pressText('Delete invoice');
  await pressAlertButton(device, 'Delete');

  await screen.findByText('No invoices yet');
  await setAirplaneMode(device, false);
  await expectInvoiceNumbers(sales, [undefined, undefined]);
});

test('offline, a search finds an invoice by the project of any of its sales', async () => {
  await createSales('Invoiced');
  await createTestInvoice(server, [
    await createTestSale(server, { status: 'Approved' }),
    await createTestSale(server, {
      status: 'Approved',
      projectName: 'Çalıkuşu',
    }),
  ]);
  const device = await launchSignedIn(server, 'staff');
  await openInvoicedList();
  await screen.findByText('INV-1');
  await setAirplaneMode(device, true);

  await typeText('Number, firm or project', 'calikusu');

  await waitUntilTextDisappears('INV-1');
  expect(screen.getByText('KLS-2')).toBeOnTheScreen();
});
