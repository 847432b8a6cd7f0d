import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import {
  advanceSale,
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchSummary() {
  return (await server.managerClient.get('/summary?month=2027-02').expect(200))
    .body;
}

function createApprovedSale(approvedAmount, fields = {}) {
  return createTestSale(server, {
    status: 'Approved',
    approvedAmount,
    ...fields,
  });
}

test('a month without data has zero totals', async () => {
  expect(await fetchSummary()).toEqual({
    month: '2027-02',
    salesTotal: '0.00',
    expenseTotal: '0.00',
    netAmount: '0.00',
    warehouses: [],
    topFirms: [],
  });
});

test('net is sales minus expenses, per warehouse and in total', async () => {
  const first = await createTestWarehouse(server, 'Çağlayan');
  const second = await createTestWarehouse(server, 'Dudullu');
  await createApprovedSale('0.10', { warehouseId: first.id });
  await createApprovedSale('1000.20', { warehouseId: first.id });
  await createTestExpense(server, { warehouseId: first.id, amount: '100.05' });
  await createTestExpense(server, { warehouseId: first.id, amount: '200.00' });
  await createTestExpense(server, { warehouseId: second.id, amount: '49.99' });

  expect(await fetchSummary()).toMatchObject({
    salesTotal: '1000.30',
    expenseTotal: '350.04',
    netAmount: '650.26',
    warehouses: [
      {
        name: 'Çağlayan',
        salesTotal: '1000.30',
        expenseTotal: '300.05',
        netAmount: '700.25',
      },
      {
        name: 'Dudullu',
        salesTotal: '0.00',
        expenseTotal: '49.99',
        netAmount: '-49.99',
      },
    ],
  });
});

test.each([
  ['Draft', '0.00'],
  ['QuoteSent', '0.00'],
  ['Approved', '350.00'],
  ['OnRent', '350.00'],
  ['Returned', '350.00'],
  ['Invoiced', '350.00'],
])('a sale with status %s adds %s', async (status, salesTotal) => {
  await createTestSale(server, { status, approvedAmount: '350.00' });

  expect(await fetchSummary()).toMatchObject({ salesTotal });
});

test('a sale cancelled after approval does not count', async () => {
  await advanceSale(server, await createApprovedSale('350.00'), 'Cancelled');

  expect(await fetchSummary()).toMatchObject({
    salesTotal: '0.00',
    topFirms: [],
  });
});

test('the month includes its first and last day only', async () => {
  for (const [date, amount] of [
    ['2027-01-31', '1'],
    ['2027-02-01', '20'],
    ['2027-02-28', '300'],
    ['2027-03-01', '4000'],
  ]) {
    await createApprovedSale(amount, { deliveryDate: date });
    await createTestExpense(server, { date, amount });
  }

  expect(await fetchSummary()).toMatchObject({
    salesTotal: '320.00',
    expenseTotal: '320.00',
    topFirms: [{ salesTotal: '320.00' }],
  });
});

test('the top five firms are ordered by amount, then by Turkish name', async () => {
  const amounts = {
    Deniz: '90',
    Çınar: '90',
    Ceviz: '90',
    Zirve: '1000',
    Ada: '5',
    Bora: '200',
  };
  for (const [newFirmName, amount] of Object.entries(amounts)) {
    await createApprovedSale(amount, { newFirmName });
  }

  const { topFirms } = await fetchSummary();

  expect(topFirms.map(firm => firm.name)).toEqual([
    'Zirve',
    'Bora',
    'Ceviz',
    'Çınar',
    'Deniz',
  ]);
});

test('an active warehouse without figures is listed with zeros', async () => {
  await createTestWarehouse(server);

  expect(await fetchSummary()).toMatchObject({
    warehouses: [
      { salesTotal: '0.00', expenseTotal: '0.00', netAmount: '0.00' },
    ],
  });
});

test.each([
  ['2027-02-10', 1],
  ['2027-01-10', 0],
])(
  'an archived warehouse with an expense on %s gives %i rows for February',
  async (date, rowCount) => {
    const { warehouseId } = await createTestExpense(server, { date });
    await server.managerClient.delete(`/warehouses/${warehouseId}`);

    expect((await fetchSummary()).warehouses).toHaveLength(rowCount);
  },
);

test('totals beyond the precision of a float are exact', async () => {
  for (let index = 0; index < 21; index++) {
    await createTestExpense(server, { amount: '9999999999999.99' });
  }

  expect(await fetchSummary()).toMatchObject({
    netAmount: '-209999999999999.79',
  });
});

test.each([
  ['/summary', 'required'],
  ['/summary?month=2027-13', 'invalid_month'],
])('%s is rejected as %s', async (url, code) => {
  const response = await server.managerClient.get(url);

  expect(response.body.fieldErrors).toEqual({ month: code });
});
