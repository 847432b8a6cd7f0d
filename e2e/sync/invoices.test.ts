import { randomUUID } from 'node:crypto';

import { getCachedInvoices } from '@kulis/app/src/features/invoices/invoiceCache';
import { buildInvoiceOperation } from '@kulis/app/src/features/invoices/invoiceForm';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import {
  createTestInvoice,
  fetchInvoice,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();

async function saveInvoice(phone, sales) {
  const operation = buildInvoiceOperation(
    { invoice: null, baseSales: sales },
    {
      invoiceNo: 'KLS-15',
      invoiceDate: '2027-02-10',
      dueDate: '2027-03-10',
      amount: '700.00',
      vatRate: null,
      pdfKey: await uploadTestPdf(server),
      addedSales: [],
      removedSaleIds: [],
    },
  );
  await phone.saveOperation(operation);
  return operation.invoiceId;
}

test('an invoice waits for the queued approval of a covered sale, and its payment waits for it', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const draft = await createTestSale(server);
  const phone = await launchOfflinePhone(server, 'manager');
  await phone.saveOperation({ type: 'markSent', saleId: draft.id, body: {} });
  await phone.saveOperation({
    type: 'saveApproval',
    saleId: draft.id,
    body: { approvedAmount: '350.00' },
  });
  const invoiceId = await saveInvoice(phone, [sale, draft]);
  await phone.saveOperation({
    type: 'addPayment',
    invoiceId,
    paymentId: randomUUID(),
    body: { amount: '200.00', date: '2027-02-20' },
  });

  await phone.sendQueue();

  expect(await fetchInvoice(server, invoiceId)).toMatchObject({
    approvedAmount: '700.00',
    payments: [{ amount: '200.00' }],
  });
});

test('a cancellation waits for the correction that takes its sale off the invoice', async () => {
  const sale = await createTestSale(server, { status: 'Returned' });
  const rental = await createTestSale(server, { status: 'OnRent' });
  const invoice = await createTestInvoice(server, [sale, rental], {
    isInterim: true,
  });
  const phone = await launchOfflinePhone(server, 'manager');
  await phone.saveOperation({
    type: 'updateSale',
    saleId: sale.id,
    body: { contactName: 'Producer' },
  });
  await phone.saveOperation({
    type: 'updateInvoice',
    saleId: sale.id,
    invoiceId: invoice.id,
    otherSaleIds: [rental.id],
    body: { removedSaleIds: [rental.id] },
  });
  await phone.saveOperation({
    type: 'cancelSale',
    saleId: rental.id,
    body: {},
  });

  await phone.sendQueue();

  expect((await fetchSale(server, rental.id)).status).toBe('Cancelled');
});

test('a sale that goes on rent while its invoice is queued is still billed', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const phone = await launchOfflinePhone(server, 'manager');
  const invoiceId = await saveInvoice(phone, [sale]);
  await advanceSale(server, sale, 'OnRent');

  await phone.sendQueue();

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'OnRent',
    invoiceId,
  });
});

test('the response reaches the cached copy of every covered sale', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const otherSale = await createTestSale(server, { status: 'OnRent' });
  const phone = await launchPhone(server, 'manager');

  await saveInvoice(phone, [sale, otherSale]);
  await phone.sendQueue();

  expect(getCachedSale(phone.services.queryClient, otherSale.id)).toEqual(
    await fetchSale(server, otherSale.id),
  );
});

test('a revoked manager keeps no cached payments', async () => {
  const sale = await createTestSale(server, { status: 'Returned' });
  await createTestInvoice(server, [sale], { dueDate: '2027-03-10' });
  const { services } = await launchPhone(server, 'manager');
  const listPayments = () =>
    [...getCachedInvoices(services.queryClient).values()].map(
      invoice => invoice.payments,
    );
  expect(listPayments()).toEqual([[]]);

  await server.context.pool.query('UPDATE users SET is_manager = false');
  await services.api.getJson('/reference-data');

  expect(listPayments()).toEqual([]);
});
