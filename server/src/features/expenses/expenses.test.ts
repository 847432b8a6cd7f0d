import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function patchExpense(expense, changes) {
  return server.managerClient.patch(`/expenses/${expense.id}`).send(changes);
}

test('an amount is rounded half-up', async () => {
  const expense = await createTestExpense(server, { amount: '1.005' });

  expect(expense.amount).toBe('1.01');
});

test('a PATCH changes only the fields that it names', async () => {
  const expense = await createTestExpense(server, { note: 'February' });
  const warehouse = await createTestWarehouse(server, 'Kadıköy');

  const response = await patchExpense(expense, { warehouseId: warehouse.id });

  expect(response.body).toEqual({
    ...expense,
    warehouseId: warehouse.id,
    warehouseName: 'Kadıköy',
  });
});

test.each([
  ['amount', '0.004', 'amount_not_positive'],
  ['amount', '-5', 'negative_amount'],
  ['amount', 'NaN', 'invalid_amount'],
  ['amount', '10000000000000', 'amount_too_large'],
  ['date', '2027-02-29', 'invalid_date'],
  ['category', ' ', 'required'],
  ['warehouseId', '00000000-0000-4000-8000-000000000000', 'unknown_reference'],
])('%s %j is rejected as %s', async (field, value, code) => {
  const response = await patchExpense(await createTestExpense(server), {
    [field]: value,
  });

  expect(response.body.fieldErrors).toEqual({ [field]: code });
});

test('a second expense with the same id is rejected', async () => {
  const expense = await createTestExpense(server);

  const response = await server.managerClient.post('/expenses').send(expense);

  expect(response.body.code).toBe('duplicate_id');
});

test('a change to an unknown expense is not found', async () => {
  await patchExpense({ id: randomUUID() }, { amount: '1.00' }).expect(404);
});

test('DELETE removes an expense and can be repeated', async () => {
  const path = `/expenses/${(await createTestExpense(server)).id}`;

  await server.managerClient.delete(path).expect(204);
  await server.managerClient.delete(path).expect(204);

  await server.managerClient
    .get('/expenses')
    .expect({ items: [], nextCursor: null });
});

test('the month filter includes its first and last day only', async () => {
  for (const date of ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01']) {
    await createTestExpense(server, { date });
  }

  const response = await server.managerClient.get('/expenses?month=2027-02');

  expect(response.body.items.map(item => item.date)).toEqual([
    '2027-02-28',
    '2027-02-01',
  ]);
});

test('pages order by date, then by entry, newest first', async () => {
  await createTestExpense(server, { date: '2027-02-11', category: 'Fuel' });
  for (const category of ['Rent', 'Water', 'Cleaning']) {
    await createTestExpense(server, { date: '2027-02-10', category });
  }

  const pages = await fetchAllPages(server.managerClient, '/expenses?limit=2');

  expect(pages.map(items => items.map(item => item.category))).toEqual([
    ['Fuel', 'Cleaning'],
    ['Water', 'Rent'],
  ]);
});

test('categories are listed once, in their usual spelling, most used first', async () => {
  for (const category of ['Elektrik', 'KİRA', 'Kira', 'Kira', 'Çay']) {
    await createTestExpense(server, { category });
  }

  await server.managerClient
    .get('/expense-categories')
    .expect({ categories: ['Kira', 'Çay', 'Elektrik'] });
});
