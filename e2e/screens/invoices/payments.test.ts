import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createTestInvoice,
  fetchInvoice,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pickDate,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  launchFilledInvoiceForm,
  launchInvoicedList,
  saveInvoice,
} from '../support/invoices';

const server = setUpTestServer();

/** 1,000.00 plus 20% VAT, long overdue. */
async function createUnpaidInvoice() {
  const sale = await createTestSale(server, { status: 'Returned' });
  return createTestInvoice(server, [sale], {
    invoiceDate: '2025-01-10',
    dueDate: '2025-02-10',
    vatRate: '20',
  });
}

async function launchInvoiceDetail() {
  const device = await launchInvoicedList(server);
  await pressText('KLS-1');
  await screen.findByText('Payments');
  return device;
}

function expectPayments({ id }, expectedPayments) {
  return waitFor(async () =>
    expect((await fetchInvoice(server, id)).payments).toMatchObject(
      expectedPayments,
    ),
  );
}

test('the due date is the invoice date plus the payment term', async () => {
  await server.managerClient
    .patch('/company-profile')
    .send({ paymentTermDays: 30 });
  const { sale, device } = await launchFilledInvoiceForm(server);

  await pickDate(device, 'Invoice date', '2026-12-15');
  await saveInvoice(device);

  await waitFor(async () =>
    expect((await fetchSale(server, sale.id)).invoice.dueDate).toBe(
      '2027-01-14',
    ),
  );
});

test('a part payment recorded offline lowers the unpaid total at once', async () => {
  const invoice = await createUnpaidInvoice();
  const device = await launchInvoicedList(server);
  await pressButton('Unpaid');
  await screen.findByText('Unpaid (incl. VAT)');
  await setAirplaneMode(device, true);
  await pressText(/days overdue/);
  await pressText('Record a payment');

  await typeText('Amount received', '500,50');
  await saveForm();
  await openTab('Invoices');

  await screen.findByText('Unpaid (incl. VAT)');
  // The total, its overdue part, the firm and the invoice.
  expect(screen.getAllByText('₺699.50')).toHaveLength(4);
  await setAirplaneMode(device, false);
  await expectPayments(invoice, [{ amount: '500.50', isFinal: false }]);
});

test('a final payment closes the remainder', async () => {
  const invoice = await createUnpaidInvoice();
  await launchInvoiceDetail();
  await pressText('Record a payment');
  await typeText('Amount received', '1100');

  await pressText(/^₺100.00 will not be collected/);
  await saveForm();

  expect(await screen.findByText('Closed remainder')).toBeOnTheScreen();
  await expectPayments(invoice, [
    { amount: '1100.00', closedAmount: '100.00' },
  ]);
});

test('a double tap on Paid in full queues one payment', async () => {
  await createUnpaidInvoice();
  const device = await launchInvoiceDetail();
  await setAirplaneMode(device, true);
  const { onClick } = screen.getByRole('button', {
    name: 'Paid in full',
  }).props;

  await act(() => {
    onClick();
    onClick();
  });

  expect(await screen.findByText(/1 change/)).toBeOnTheScreen();
});

test('Paid in full is rejected when a colleague has recorded it meanwhile', async () => {
  const invoice = await createUnpaidInvoice();
  const device = await launchInvoiceDetail();
  await setAirplaneMode(device, true);
  await pressButton('Paid in full');
  await postPayment(server, invoice.id, { amount: '1200' }).expect(201);

  await setAirplaneMode(device, false);
  await pressText('A change to this invoice was not saved.');

  expect(
    await screen.findByText(/recorded the payment already/),
  ).toBeOnTheScreen();
  await expectPayments(invoice, [{ amount: '1200.00' }]);
});

test('deleting a payment makes the invoice unpaid again', async () => {
  const invoice = await createUnpaidInvoice();
  await postPayment(server, invoice.id, { amount: '1200' });
  const device = await launchInvoiceDetail();

  await pressButtonWithoutWaiting('Delete the payment of ₺1,200.00');
  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  await expectPayments(invoice, []);
});

test('staff see neither the Unpaid filter nor whether an invoice is paid', async () => {
  await createUnpaidInvoice();

  await launchInvoicedList(server, 'staff');

  await screen.findByText('KLS-1');
  expect(screen.queryByText(/paid|overdue/i)).toBeNull();
});

test('without a payment term, the empty Unpaid list leads to setting one', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  await launchInvoicedList(server);
  await pressText('Unpaid');

  await pressButton('Set a payment term');
  await typeText('Payment term (days)', '30');
  await saveForm();

  expect(await screen.findByText('Nothing is unpaid')).toBeOnTheScreen();
});
