import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchYear() {
  const response = await server.managerClient
    .get('/summary/year?year=2027')
    .expect(200);
  return response.body;
}

function createApprovedSale(deliveryDate, approvedAmount) {
  return createTestSale(server, {
    status: 'Approved',
    deliveryDate,
    returnDueDate: null,
    approvedAmount,
  });
}

test('a year without data has twelve months of zeros', async () => {
  const { months } = await fetchYear();

  expect(months).toHaveLength(12);
  expect(months[11]).toEqual({
    month: '2027-12',
    salesTotal: '0.00',
    expenseTotal: '0.00',
  });
});

test('the last and the first day of a month count in their own months', async () => {
  await createApprovedSale('2027-01-31', '100.10');
  await createApprovedSale('2027-02-01', '200.20');
  await createTestExpense(server, { date: '2027-02-28', amount: '50.05' });

  const { months } = await fetchYear();

  expect(months.slice(0, 2)).toEqual([
    { month: '2027-01', salesTotal: '100.10', expenseTotal: '0.00' },
    { month: '2027-02', salesTotal: '200.20', expenseTotal: '50.05' },
  ]);
});

test('the totals cover that year alone', async () => {
  await createApprovedSale('2026-12-31', '1.00');
  await createApprovedSale('2027-01-01', '100.10');
  await createApprovedSale('2027-12-31', '200.20');
  await createTestExpense(server, { date: '2027-06-10', amount: '400.00' });
  await createTestExpense(server, { date: '2028-01-01', amount: '1.00' });

  expect(await fetchYear()).toMatchObject({
    salesTotal: '300.30',
    expenseTotal: '400.00',
    netAmount: '-99.70',
  });
});

test('a cancelled sale is not counted', async () => {
  const sale = await createApprovedSale('2027-03-01', '100.00');
  await advanceSale(server, sale, 'Cancelled');

  expect((await fetchYear()).salesTotal).toBe('0.00');
});
