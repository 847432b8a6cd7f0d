import { screen, waitFor } from '@testing-library/react-native';

import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  fillInvoiceForm,
  launchInvoicedList,
  openInvoicedList,
  saveInvoice,
} from '../support/invoices';
import { chooseMenuAction, findMenuLabels } from '../support/menus';
import { openSaleAction } from '../support/sales';

const server = setUpTestServer();

async function createAwaitingSales(saleCount: number) {
  for (let index = 0; index < saleCount; index++) {
    await createTestSale(server, {
      status: 'Approved',
      approvedAmount: '100.10',
    });
  }
}

test('a sale approved offline is listed under Awaiting as pending', async () => {
  await createTestSale(server, { status: 'QuoteSent' });
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Record approval');
  await setAirplaneMode(device, true);
  await typeText('Approved amount', '380');
  await saveForm();

  await openTab('Invoices');

  expect(
    await screen.findByRole('button', { name: /^Winter Tale/ }),
  ).toHaveTextContent(/₺380\.00.*Approved.*Pending/);
});

test('Awaiting shows the sum of the approved amounts', async () => {
  await createAwaitingSales(3);
  await launchSignedIn(server, 'manager');

  await openTab('Invoices');

  expect(await screen.findByText('₺300.30')).toBeOnTheScreen();
});

test('Awaiting shows staff no total', async () => {
  await createAwaitingSales(2);
  await launchSignedIn(server, 'staff');

  await openTab('Invoices');

  await screen.findByText('To invoice');
  expect(screen.queryByText('₺200.20')).toBeNull();
});

test('Awaiting does not show the sum of its first page as the total', async () => {
  await createAwaitingSales(51);
  await launchSignedIn(server, 'manager');

  await openTab('Invoices');

  await screen.findByText('To invoice');
  expect(screen.queryByText('₺5,005.00')).toBeNull();
});

test('an awaiting sale opens Sale detail for staff', async () => {
  await createTestSale(server, { status: 'Returned' });
  await launchSignedIn(server, 'staff');
  await openTab('Invoices');

  await pressText('Winter Tale');

  expect(await screen.findByText('Quote total')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Invoice number')).toBeNull();
});

test('staff are not offered a correction', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  await launchInvoicedList(server, 'staff');

  await pressButton('Actions for invoice INV-1');

  expect(await findMenuLabels()).toEqual([
    'Open PDF',
    'Share PDF',
    'Go to sale',
  ]);
});

test('an invoice shows its amount, date, number and difference from the approved amount', async () => {
  const sale = await createTestSale(server, {
    status: 'Returned',
    approvedAmount: '350.00',
  });
  await advanceSale(server, sale, 'Invoiced', '300.00');

  await launchInvoicedList(server, 'staff');

  expect(
    await screen.findByRole('button', { name: /^Winter Tale/ }),
  ).toHaveTextContent(
    /₺300\.00.*INV-1.*1 Feb 2027.*₺50\.00 less than approved/,
  );
});

test('pressing an invoice opens its stored PDF', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  const device = await launchInvoicedList(server, 'staff');

  await pressText('INV-1');

  await waitFor(() =>
    expect(device.viewedFiles).toEqual([
      {
        fileName: 'Invoice_INV-1.pdf',
        contentType: 'application/pdf',
        content: createPdfBytes(),
      },
    ]),
  );
});

test('the PDF of a pending invoice opens offline after a restart', async () => {
  await createTestSale(server, { status: 'Returned' });
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Mark invoiced');
  await setAirplaneMode(device, true);
  await fillInvoiceForm(device, '2027/15');
  await saveInvoice(device);
  await restartApp(server, device);
  await openInvoicedList();

  await pressText('2027/15');

  await waitFor(() =>
    expect(device.viewedFiles).toMatchObject([
      { fileName: 'Invoice_2027-15.pdf', content: createPdfBytes() },
    ]),
  );
});

test('Go to sale opens the sale of an invoice', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  await launchInvoicedList(server, 'manager');
  await pressButton('Actions for invoice INV-1');

  await chooseMenuAction('Go to sale');

  expect(await screen.findByText('Quote total')).toBeOnTheScreen();
});
