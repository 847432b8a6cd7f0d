import { patchInvoice } from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
let pdfKey;

beforeEach(async () => {
  pdfKey = await uploadTestPdf(server);
});

function createApprovedSale() {
  return createTestSale(server, { status: 'Approved' });
}

function postInvoice(sale, fields = {}) {
  return server.managerClient.post(`/sales/${sale.id}/invoice`).send({
    invoiceNo: '15',
    invoiceDate: '2027-02-10',
    amount: '340.00',
    pdfKey,
    ...fields,
  });
}

test.each(['Approved', 'Returned'])(
  'saving an invoice moves a sale from %s to Invoiced',
  async status => {
    const sale = await createTestSale(server, { status });

    const response = await postInvoice(sale).expect(201);

    expect(response.body).toMatchObject({
      status: 'Invoiced',
      approvedAmount: '350.00',
      invoice: {
        saleId: sale.id,
        invoiceNo: '15',
        invoiceDate: '2027-02-10',
        amount: '340.00',
        pdfKey,
      },
    });
  },
);

test('one number saved on two sales at once gives one success and one 409', async () => {
  const sales = [await createApprovedSale(), await createApprovedSale()];

  const responses = await Promise.all(sales.map(sale => postInvoice(sale)));

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('number 15 is accepted in 2026 and in 2027', async () => {
  await postInvoice(await createApprovedSale(), {
    invoiceDate: '2026-12-31',
  }).expect(201);

  await postInvoice(await createApprovedSale(), {
    invoiceDate: '2027-01-01',
  }).expect(201);
});

test('another spelling of a number is a duplicate', async () => {
  await postInvoice(await createApprovedSale(), { invoiceNo: 'GİB2027-1' });

  const response = await postInvoice(await createApprovedSale(), {
    invoiceNo: ' gıb2027-1',
  });

  expect(response.body).toMatchObject({
    code: 'duplicate_invoice_number',
    fieldErrors: { invoiceNo: 'duplicate' },
  });
});

test('a rejected invoice leaves the sale unchanged', async () => {
  await postInvoice(await createApprovedSale());
  const sale = await createApprovedSale();

  await postInvoice(sale).expect(409);

  expect(await fetchSale(server, sale.id)).toEqual(sale);
});

test('a photo cannot be the PDF', async () => {
  const response = await postInvoice(await createApprovedSale(), {
    pdfKey: await uploadTestPhoto(server),
  });

  expect(response.body.fieldErrors).toEqual({ pdfKey: 'unknown_reference' });
});

test('a correction changes only the fields that it names', async () => {
  const sale = await createTestSale(server, { status: 'Invoiced' });

  await patchInvoice(server, sale, { amount: '360.00' }).expect(200);

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Invoiced',
    approvedAmount: '350.00',
    invoice: { ...sale.invoice, amount: '360.00' },
  });
});

test('a correction can replace only the PDF', async () => {
  const sale = await createTestSale(server, { status: 'Invoiced' });

  await patchInvoice(server, sale, { pdfKey }).expect(200);

  expect((await fetchSale(server, sale.id)).invoice.pdfKey).toBe(pdfKey);
});

test('a correction cannot move a number into a year that has it', async () => {
  await postInvoice(await createApprovedSale(), { invoiceDate: '2026-12-31' });
  const sale = await createApprovedSale();
  await postInvoice(sale, { invoiceDate: '2027-01-01' });

  const response = await patchInvoice(server, sale, {
    invoiceDate: '2026-12-30',
  });

  expect(response.body.code).toBe('duplicate_invoice_number');
});

test('a sale without an invoice has none to correct', async () => {
  await patchInvoice(server, await createApprovedSale(), {
    amount: '1.00',
  }).expect(404);
});
