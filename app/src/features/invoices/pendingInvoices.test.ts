import { buildInvoice } from '@kulis/dev/testing/invoices/invoiceFixtures';
import { buildSaleHeader } from '@kulis/dev/testing/sales/saleFixtures';
import { buildPendingWrite } from '@kulis/dev/testing/sync/writeFactories';

import { applyInvoiceWrites } from './pendingInvoices';

const SALES = [buildSaleHeader({ approvedAmount: '350.00' })];
const CREATION = {
  type: 'createInvoice',
  saleId: 'sale-1',
  invoiceId: 'invoice-1',
  body: {
    invoiceNo: 'INV-7',
    invoiceDate: '2027-02-01',
    amount: '300.00',
    pdfKey: 'pdf-1',
  },
} as const;
const CORRECTION = {
  type: 'updateInvoice',
  saleId: 'sale-1',
  invoiceId: 'invoice-1',
  body: { amount: '360.00' },
} as const;

test('a pending invoice is listed with the fields of its sale', () => {
  const invoices = applyInvoiceWrites([], [buildPendingWrite(CREATION)], SALES);

  expect(invoices).toMatchObject([
    {
      invoiceNo: 'INV-7',
      projectName: 'Winter Tale',
      approvedAmount: '350.00',
      syncState: 'pending',
    },
  ]);
});

test('a creation that the server already has is listed once', () => {
  const invoices = applyInvoiceWrites(
    [buildInvoice()],
    [buildPendingWrite(CREATION)],
    SALES,
  );

  expect(invoices).toMatchObject([{ invoiceNo: 'INV-1' }]);
});

test('an invoice whose creation failed stays visible', () => {
  const write = buildPendingWrite(CREATION, 'duplicate_invoice_number');

  expect(applyInvoiceWrites([], [write], SALES)).toMatchObject([
    { invoiceNo: 'INV-7', syncState: 'failed' },
  ]);
});

test('a correction applies although the sale is not cached', () => {
  const invoices = applyInvoiceWrites(
    [buildInvoice()],
    [buildPendingWrite(CORRECTION)],
    [],
  );

  expect(invoices).toMatchObject([{ amount: '360.00', syncState: 'pending' }]);
});

test('a failed correction leaves the stored values', () => {
  const write = buildPendingWrite(CORRECTION, 'validation_failed');

  expect(applyInvoiceWrites([buildInvoice()], [write], [])).toMatchObject([
    { amount: '350.00', syncState: 'failed' },
  ]);
});

test('a pending correction of the approved amount reaches the invoice', () => {
  const write = buildPendingWrite({
    type: 'saveApproval',
    saleId: 'sale-1',
    body: { approvedAmount: '400.00' },
  });

  expect(applyInvoiceWrites([buildInvoice()], [write], [])).toMatchObject([
    { amount: '350.00', approvedAmount: '400.00' },
  ]);
});

const PAYMENT = {
  type: 'addPayment',
  invoiceId: 'invoice-1',
  paymentId: 'payment-1',
  body: { amount: '100.00', date: '2027-02-20' },
} as const;

test('a payment that the server already has counts once', () => {
  const payments = [{ ...PAYMENT.body, id: 'payment-1', closedAmount: '0.00' }];
  const invoice = buildInvoice({ dueDate: '2027-03-01', payments });

  expect(
    applyInvoiceWrites([invoice], [buildPendingWrite(PAYMENT)], []),
  ).toMatchObject([{ payments }]);
});

test('a pending payment follows a pending correction of the amount', () => {
  const invoice = buildInvoice({ dueDate: '2027-03-01', payments: [] });
  const finalPayment = { ...PAYMENT, body: { ...PAYMENT.body, isFinal: true } };
  const writes = [
    buildPendingWrite(CORRECTION),
    buildPendingWrite(finalPayment),
  ];

  expect(applyInvoiceWrites([invoice], writes, [])).toMatchObject([
    { payments: [{ closedAmount: '260.00' }] },
  ]);
});
