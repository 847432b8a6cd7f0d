import { readdir } from 'node:fs/promises';

import {
  listRowValues,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function requestWorkbook(query = {}) {
  return server.managerClient
    .get('/summary/workbook')
    .query({ month: '2027-02', ...query });
}

async function fetchSheets(query) {
  const response = await requestWorkbook(query)
    .responseType('blob')
    .expect(200);
  const { worksheets } = await readWorkbook(response.body);
  return Object.fromEntries(
    worksheets.map(sheet => [sheet.name, listRowValues(sheet)]),
  );
}

/** Drops the title, description, header and total rows of a list sheet. */
function listItemRows(rows) {
  return rows.slice(3, -1);
}

async function createRecords() {
  const { id: northId } = await createTestWarehouse(server, 'North');
  const { id: southId } = await createTestWarehouse(server, 'South');
  await createTestSale(server, {
    status: 'Invoiced',
    warehouseId: northId,
    approvedAmount: '1000.10',
  });
  await createTestSale(server, {
    status: 'Approved',
    warehouseId: southId,
    approvedAmount: '200.20',
    deliveryDate: '2027-02-28',
  });
  await createTestSale(server, {
    status: 'Invoiced',
    deliveryDate: '2027-03-01',
  });
  const cancelledSale = await createTestSale(server, { status: 'Approved' });
  await server.managerClient
    .post(`/sales/${cancelledSale.id}/cancel`)
    .expect(200);
  await createTestExpense(server, {
    warehouseId: southId,
    date: '2027-02-01',
    amount: '300.05',
    note: '=1+1',
  });
  await createTestExpense(server, {
    warehouseId: southId,
    date: '2027-01-31',
    amount: '9',
  });
}

test('the totals of the workbook equal those of the summary', async () => {
  await createRecords();
  const { body: summary } = await server.managerClient.get(
    '/summary?month=2027-02',
  );
  const [sales, expenses, net] = [
    summary.salesTotal,
    summary.expenseTotal,
    summary.netAmount,
  ].map(Number);

  const sheets = await fetchSheets();

  expect(sheets.Summary).toContainEqual(['Total', sales, expenses, net]);
  expect(sheets.Sales.at(-1)).toEqual(['Total', sales]);
  expect(sheets.Expenses.at(-1)).toEqual(['Total', expenses]);
});

test('the summary sheet lists the warehouses and the top firms', async () => {
  await createRecords();

  const sheets = await fetchSheets();

  expect(sheets.Summary.slice(-5)).toEqual([
    ['North', 1000.1, 0, 1000.1],
    ['South', 200.2, 300.05, -99.85],
    ['Total', 1200.3, 300.05, 900.25],
    ['Top firms', 'Sales'],
    ['Işık Film', 1200.3],
  ]);
});

test('the sales sheet lists the approved sales delivered in the month', async () => {
  await createRecords();

  const sheets = await fetchSheets();

  expect(listItemRows(sheets.Sales)).toEqual([
    [
      new Date('2027-02-01'),
      1,
      'Işık Film',
      'Winter Tale',
      'North',
      'Invoiced',
      'INV-1',
      1000.1,
    ],
    [
      new Date('2027-02-28'),
      2,
      'Işık Film',
      'Winter Tale',
      'South',
      'Approved',
      200.2,
    ],
  ]);
});

test('the invoices sheet lists the invoices dated in the month', async () => {
  await createRecords();

  const sheets = await fetchSheets();

  expect(listItemRows(sheets.Invoices)).toEqual([
    [
      new Date('2027-02-01'),
      'INV-1',
      'Işık Film',
      1,
      'Winter Tale',
      1000.1,
      0,
      1000.1,
    ],
  ]);
});

test('the expenses sheet lists the expenses dated in the month', async () => {
  await createRecords();

  const sheets = await fetchSheets();

  expect(listItemRows(sheets.Expenses)).toEqual([
    [new Date('2027-02-01'), 'South', 'Rent', '=1+1', 300.05],
  ]);
});

test('a month without records has a zero total on each of the four sheets', async () => {
  const sheets = await fetchSheets({ language: 'tr' });

  expect(
    Object.entries(sheets).map(([name, rows]) => [name, ...rows.at(-1)]),
  ).toEqual([
    ['Özet', 'Toplam', 0, 0, 0],
    ['Satışlar', 'Toplam', 0],
    ['Faturalar', 'Toplam', 0, 0, 0, 0, 0, 0],
    ['Giderler', 'Toplam', 0],
  ]);
});

test('with a VAT rate, the amount headers say that they exclude VAT', async () => {
  await server.managerClient.patch('/company-profile').send({ vatRate: '20' });

  const sheets = await fetchSheets();

  expect(sheets.Summary.flat()).toContain('Sales (excl. VAT)');
  expect(sheets.Sales.flat()).toContain('Approved amount (excl. VAT)');
  expect(sheets.Invoices.flat()).toContain('Invoice amount (excl. VAT)');
});

test('the workbook is not stored', async () => {
  const { mediaDirectory } = server.storage;
  const filesBefore = await readdir(mediaDirectory, { recursive: true });

  await requestWorkbook().expect(200);

  expect(await readdir(mediaDirectory, { recursive: true })).toEqual(
    filesBefore,
  );
});

test('an impossible month is rejected with the field named', async () => {
  const response = await requestWorkbook({ month: '2027-13' }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['month']);
});
