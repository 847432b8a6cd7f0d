import { rm } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import {
  listRowValues,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  createTestInvoice,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function createInvoice(fields = {}, saleCount = 1) {
  const sales = [];
  for (let index = 0; index < saleCount; index++) {
    sales.push(await createTestSale(server, { status: 'Approved' }));
  }
  return createTestInvoice(server, sales, fields);
}

async function downloadFile(path) {
  return (await server.managerClient.get(path).responseType('blob').expect(200))
    .body;
}

/** Returns the invoices' rows and the total row. */
async function fetchInvoiceRows() {
  const workbook = await readWorkbook(
    await downloadFile('/summary/workbook?month=2027-02'),
  );
  return listRowValues(workbook.getWorksheet('Invoices')).slice(3);
}

async function fetchArchive() {
  return unzipSync(await downloadFile('/summary/invoice-pdfs?month=2027-02'));
}

describe('workbook', () => {
  test('an invoice of two sales is counted once', async () => {
    await createInvoice({}, 2);

    expect(await fetchInvoiceRows()).toEqual([
      [
        new Date('2027-02-10'),
        'KLS-1',
        'Işık Film',
        '1, 2',
        'Winter Tale',
        1000,
        0,
        1000,
      ],
      ['Total', 1000, 0, 1000, 0, 0, 0],
    ]);
  });

  test('each invoice has its VAT, gross, paid, closed and unpaid amounts', async () => {
    await server.managerClient
      .patch('/company-profile')
      .send({ vatRate: '20' });
    const first = await createInvoice({ dueDate: '2027-03-10' });
    const second = await createInvoice({ dueDate: '2027-03-10' });
    await postPayment(server, first.id, { amount: '500.50' });
    await postPayment(server, second.id, { amount: '1100.00', isFinal: true });

    const rows = await fetchInvoiceRows();

    expect(rows.map(row => row.slice(-6))).toEqual([
      [1000, 200, 1200, 500.5, 0, 699.5],
      [1000, 200, 1200, 1100, 100, 0],
      [2000, 400, 2400, 1600.5, 100, 699.5],
    ]);
  });
});

describe('archive', () => {
  test("it has one file for each of the month's invoices", async () => {
    await createInvoice({ invoiceNo: 'A-1' }, 2);
    await createInvoice({ invoiceNo: 'A/1' });
    await createInvoice({ invoiceNo: 'A-2', invoiceDate: '2027-03-01' });

    expect(Object.keys(await fetchArchive())).toEqual([
      '001_A-1_Isik-Film.pdf',
      '002_A-1_Isik-Film.pdf',
    ]);
  });

  test('a PDF is archived unchanged', async () => {
    const { pdfKey } = await createInvoice();

    const [content] = Object.values(await fetchArchive());

    expect(Buffer.from(content)).toEqual(
      await downloadFile(`/media/${pdfKey}`),
    );
  });

  test('a lost PDF is replaced by a text file', async () => {
    const { pdfKey } = await createInvoice();
    await rm(server.context.mediaStore.getFilePath(pdfKey, 'original'));

    expect(Object.keys(await fetchArchive())).toEqual([
      '001_KLS-1_Isik-Film.pdf.txt',
    ]);
  });

  test('a month without invoices has none', async () => {
    const response = await server.managerClient.get(
      '/summary/invoice-pdfs?month=2027-02',
    );

    expect(response.body.code).toBe('no_invoices');
  });

  test('more than 2 GB of PDFs are rejected', async () => {
    await createInvoice();
    await createInvoice();
    await server.context.pool.query('UPDATE media SET byte_count = 1100000000');

    const response = await server.managerClient.get(
      '/summary/invoice-pdfs?month=2027-02',
    );

    expect(response.body.code).toBe('archive_too_large');
  });
});
