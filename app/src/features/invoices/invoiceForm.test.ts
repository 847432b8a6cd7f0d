import { pickChangedFields } from '@kulis/domain';
import { buildInvoice } from '@kulis/dev/testing/invoices/invoiceFixtures';

import { buildInvoiceOperation, getInvoiceValues } from './invoiceForm';

const INVOICE = buildInvoice();
const TARGET = { invoice: INVOICE, baseSales: INVOICE.sales };
const VALUES = {
  ...INVOICE,
  invoiceNo: 'INV-2',
  pdfName: null,
  addedSales: [],
  removedSaleIds: [],
};

test('a failed correction opens on top of the stored invoice', () => {
  const values = getInvoiceValues(
    TARGET,
    { body: { amount: '1250.50' } },
    { invoiceDate: '2027-03-01', dueDate: '2027-03-31', vatRate: '20.00' },
    'tr',
  );

  expect(values).toEqual({
    invoiceNo: 'INV-1',
    invoiceDate: '2027-02-01',
    amount: '1.250,50',
    dueDate: null,
    vatRate: '',
    pdfKey: 'pdf-1',
    pdfName: null,
    addedSales: [],
    removedSaleIds: [],
  });
});

test('a correction carries only the changed fields', () => {
  const operation = buildInvoiceOperation(TARGET, VALUES, undefined, fields =>
    pickChangedFields(INVOICE, fields),
  );

  expect(operation.body).toEqual({
    invoiceNo: 'INV-2',
    additionalSaleIds: [],
    removedSaleIds: [],
    isInterim: true,
    expectedInvoiceIds: { 'sale-1': 'invoice-1' },
  });
});

test('a failed creation does not overwrite the invoice that someone else saved', () => {
  const failedCreation = {
    type: 'createInvoice',
    saleId: 'sale-1',
    invoiceId: 'invoice-2',
    body: VALUES,
  } as const;

  const operation = buildInvoiceOperation(TARGET, VALUES, failedCreation);

  expect(operation).toMatchObject({
    type: 'createInvoice',
    invoiceId: 'invoice-2',
  });
});
