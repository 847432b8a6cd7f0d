import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pickDate,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import {
  fillInvoiceForm,
  openInvoiceCorrection,
  openInvoicedList,
  saveInvoice,
  selectSegment,
} from '../support/invoices';

const server = setUpTestServer();

async function launchWithAwaitingSale() {
  const sale = await createTestSale(server, {
    status: 'Returned',
    projectName: 'Night Train',
    approvedAmount: '1250.50',
  });
  const device = await launchSignedIn(server, 'manager');
  await openTab('Invoices');
  await screen.findByText('Night Train');
  return { sale, device };
}

async function launchWithInvoice() {
  const sale = await createTestSale(server, { status: 'Invoiced' });
  const device = await launchSignedIn(server, 'manager');
  await openInvoicedList();
  await screen.findByText('INV-1');
  return { sale, device };
}

/** INV-1 of 2027-02-01 is the invoice of the first test sale. */
async function fillUsedNumber(device: FakeDevice, invoiceDate: string) {
  await pressText('Night Train');
  await fillInvoiceForm(device, 'inv-1');
  await pickDate(device, 'Invoice date', invoiceDate);
}

async function fetchSentInvoice(saleId: string) {
  await selectSegment('Invoiced');
  await waitUntilTextDisappears('Pending');
  return (await fetchSale(server, saleId)).invoice;
}

test('the amount is prefilled with the approved amount', async () => {
  await launchWithAwaitingSale();

  await pressText('Night Train');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1,250.50');
  expect(screen.queryByText(/than approved/)).toBeNull();
});

test('a different amount is flagged', async () => {
  await launchWithAwaitingSale();
  await pressText('Night Train');

  await typeText('Amount', '1300');

  expect(screen.getByText('₺49.50 more than approved')).toBeOnTheScreen();
});

test('an amount that includes VAT is named as such', async () => {
  await server.managerClient
    .patch('/company-profile')
    .send({ vatRate: '20' })
    .expect(200);
  await launchWithAwaitingSale();
  await pressText('Night Train');

  await typeText('Amount (excl. VAT)', '1500,60');

  expect(screen.getByText(/approved amount plus VAT/)).toBeOnTheScreen();
});

test('VAT is recognised at the rate of the approval after the rate changed', async () => {
  await server.managerClient.patch('/company-profile').send({ vatRate: '18' });
  await createTestSale(server, { status: 'Approved', approvedAmount: '1000' });
  await server.managerClient.patch('/company-profile').send({ vatRate: '20' });
  await launchSignedIn(server, 'manager');
  await openTab('Invoices');
  await pressText('Winter Tale');

  await typeText('Amount (excl. VAT)', '1180');

  expect(screen.getByText(/approved amount plus VAT/)).toBeOnTheScreen();
});

test('the number and the PDF are required', async () => {
  await launchWithAwaitingSale();
  await pressText('Night Train');

  await pressButton('Save');

  expect(await screen.findAllByText('Required')).toHaveLength(2);
});

test('a number that the phone holds for the same year is rejected on its field, also offline', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  const { device } = await launchWithAwaitingSale();
  await waitUntilCached(device, 'INV-1');
  await setAirplaneMode(device, true);
  await fillUsedNumber(device, '2027-03-01');

  await pressButton('Save');

  expect(await screen.findByText('Already in use')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue('inv-1');
  expect(screen.getByText('invoice.pdf')).toBeOnTheScreen();
});

test('a number used in another year is accepted', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  const { sale, device } = await launchWithAwaitingSale();
  await fillUsedNumber(device, '2026-12-31');

  await saveInvoice(device);

  expect(await fetchSentInvoice(sale.id)).toMatchObject({
    invoiceNo: 'inv-1',
    invoiceDate: '2026-12-31',
  });
});

test('an invoice rejected after reconnecting reopens with its values and is replaced', async () => {
  const { sale, device } = await launchWithAwaitingSale();
  await setAirplaneMode(device, true);
  await createTestSale(server, { status: 'Invoiced' });
  await pressText('Night Train');
  await fillInvoiceForm(device, 'INV-2');
  await pickDate(device, 'Invoice date', '2027-03-01');
  await saveInvoice(device);
  await setAirplaneMode(device, false);

  await pressText('Not saved');
  await screen.findByText('Already in use');
  await typeText('Invoice number', 'INV-3');
  await saveInvoice(device);

  expect(await fetchSentInvoice(sale.id)).toMatchObject({
    invoiceNo: 'INV-3',
    invoiceDate: '2027-03-01',
  });
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('a sale that was never opened is invoiced offline after a restart', async () => {
  const { sale, device } = await launchWithAwaitingSale();
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openTab('Invoices');

  await pressText('Night Train');
  await fillInvoiceForm(device, 'KLS-15');
  await saveInvoice(device);
  await setAirplaneMode(device, false);

  expect(await fetchSentInvoice(sale.id)).toMatchObject({
    invoiceNo: 'KLS-15',
    amount: '1250.50',
  });
});

test('an offline correction keeps a field that someone else changed meanwhile', async () => {
  const { sale, device } = await launchWithInvoice();
  await setAirplaneMode(device, true);
  await server.managerClient
    .patch(`/sales/${sale.id}/invoice`)
    .send({ amount: '360.00' })
    .expect(200);

  await openInvoiceCorrection('INV-1');
  await typeText('Invoice number', 'INV-9');
  await saveForm();
  await setAirplaneMode(device, false);

  expect(await fetchSentInvoice(sale.id)).toMatchObject({
    invoiceNo: 'INV-9',
    amount: '360.00',
  });
});

test('a rejected correction is edited from Pending changes', async () => {
  const { sale, device } = await launchWithInvoice();
  await setAirplaneMode(device, true);
  const otherSale = await createTestSale(server, { status: 'Invoiced' });
  await openInvoiceCorrection('INV-1');
  await typeText('Invoice number', otherSale.invoice.invoiceNo);
  await typeText('Amount', '360');
  await saveForm();
  await setAirplaneMode(device, false);
  await pressText(/1 change not saved/);

  await pressButton(/^Edit/);
  await typeText('Invoice number', 'INV-9');
  await saveForm();

  await pressButton('Close');
  expect(await fetchSentInvoice(sale.id)).toMatchObject({
    invoiceNo: 'INV-9',
    amount: '360.00',
  });
});

test('saving an unchanged invoice queues nothing', async () => {
  const { device } = await launchWithInvoice();
  await setAirplaneMode(device, true);
  await openInvoiceCorrection('INV-1');

  await saveForm();

  expect(screen.queryByText('Pending')).toBeNull();
});

test('an invoice whose number collided in an upgrade can be corrected', async () => {
  const sale = await createTestSale(server, { status: 'Invoiced' });
  const otherSale = await createTestSale(server, { status: 'Invoiced' });
  await server.context.pool.query(
    'UPDATE invoices SET invoice_no = $2 WHERE sale_id = $1',
    [otherSale.id, 'INV-1\u061c'],
  );
  await launchSignedIn(server, 'manager');
  await openInvoicedList();
  await openInvoiceCorrection('INV-1');

  await typeText('Amount', '360');
  await saveForm();

  expect(await fetchSentInvoice(sale.id)).toMatchObject({ amount: '360.00' });
});
