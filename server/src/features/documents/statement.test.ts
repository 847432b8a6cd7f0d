import {
  createTestFirm,
  postFirmMerge,
} from '@kulis/dev/testing/directory/firmFactories';
import { readPdfText } from '@kulis/dev/testing/documents/documentReaders';
import {
  createTestInvoice,
  fetchReceivables,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
let firm;

beforeEach(async () => {
  await setServerTime(server, '2027-03-15T09:00:00Z');
  firm = await createTestFirm(server, { name: 'Işık Yapım' });
});

/** Creates an invoice of 1,200.00 with VAT that is 3 days overdue. */
async function createInvoice(fields = {}, firmId = firm.id) {
  const sale = await createTestSale(server, { firmId, status: 'Approved' });
  return createTestInvoice(server, [sale], {
    dueDate: '2027-03-12',
    vatRate: '20',
    ...fields,
  });
}

async function readStatement(language = 'en') {
  const response = await server.managerClient
    .get(`/firms/${firm.id}/statement`)
    .query({ language })
    .responseType('blob')
    .expect(200);
  return readPdfText(response.body);
}

test('an unpaid invoice shows its part payment and days overdue', async () => {
  const invoice = await createInvoice();
  await postPayment(server, invoice.id, { amount: '200.50' }).expect(201);

  expect(await readStatement()).toContain(
    '3 days overdue ₺1,200.00 ₺200.50 ₺999.50',
  );
});

test('the Turkish statement gives the unpaid and the overdue total', async () => {
  await createInvoice();
  await createInvoice({ dueDate: '2027-03-15' });

  expect(await readStatement('tr')).toContain(
    'Ödenmemiş (KDV dahil) ₺2.400,00 Vadesi geçen: ₺1.200,00',
  );
});

test("untracked invoices, other firms and a payment's note stay out", async () => {
  const otherFirm = await createTestFirm(server, { name: 'Ada Film' });
  await createInvoice({ invoiceNo: 'OTHER' }, otherFirm.id);
  await createInvoice({ invoiceNo: 'UNTRACKED', dueDate: null });
  const invoice = await createInvoice();
  await postPayment(server, invoice.id, {
    amount: '5',
    note: 'INTERNAL',
  }).expect(201);

  expect(await readStatement()).not.toMatch(/OTHER|UNTRACKED|INTERNAL/);
});

test('the uninvoiced total counts approved sales without an invoice', async () => {
  for (const status of ['QuoteSent', 'Approved', 'OnRent', 'Invoiced']) {
    await createTestSale(server, { firmId: firm.id, status });
  }

  expect(await readStatement()).toContain('Total ₺700.00');
});

test("after a merge it agrees with the receivables on both firms' invoices and payments", async () => {
  const duplicate = await createTestFirm(server, { name: 'Isik Yapim A.S.' });
  const invoice = await createInvoice({}, duplicate.id);
  await postPayment(server, invoice.id, { amount: '200' }).expect(201);
  await createInvoice();

  await postFirmMerge(server, duplicate.id, firm.id).expect(200);

  expect(await readStatement()).toContain('Unpaid (incl. VAT) ₺2,200.00');
  expect((await fetchReceivables(server)).firms).toMatchObject([
    { id: firm.id, unpaidTotal: '2200.00' },
  ]);
});
