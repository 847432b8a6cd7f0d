import { randomUUID } from 'node:crypto';

import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  disableUser,
  setManagerFlag,
} from '../features/accounts/administrationService';

const KEY = randomUUID();

const server = setUpTestServer();
let warehouseId;

beforeEach(async () => {
  warehouseId = await getDefaultWarehouseId(server);
});

function postExpense(fields = {}, client = server.managerClient) {
  return client
    .post('/expenses')
    .set('Idempotency-Key', KEY)
    .send({
      warehouseId,
      date: '2027-02-10',
      category: 'Rent',
      amount: '100.00',
      ...fields,
    });
}

async function fetchAmounts() {
  const { rows } = await server.context.pool.query(
    'SELECT amount FROM expenses',
  );
  return rows.map(row => row.amount);
}

test('a repeat returns the first response and has no second effect', async () => {
  const firstResponse = await postExpense();

  await postExpense().expect(201, firstResponse.body);

  expect(await fetchAmounts()).toEqual(['100.00']);
});

test('concurrent repeats all succeed with one effect', async () => {
  await Promise.all(
    Array.from({ length: 15 }, () => postExpense().expect(201)),
  );

  expect(await fetchAmounts()).toEqual(['100.00']);
});

test('a repeated PATCH does not undo a later change', async () => {
  const path = `/expenses/${(await createTestExpense(server)).id}`;
  const sendFirstChange = () =>
    server.managerClient
      .patch(path)
      .set('Idempotency-Key', KEY)
      .send({ amount: '1.00' });
  await sendFirstChange();
  await server.managerClient.patch(path).send({ amount: '2.00' });

  await sendFirstChange().expect(200);

  expect(await fetchAmounts()).toEqual(['2.00']);
});

test('a repeated create does not bring back a deleted record', async () => {
  const { body } = await postExpense();
  await server.managerClient.delete(`/expenses/${body.id}`);

  await postExpense().expect(201);

  expect(await fetchAmounts()).toEqual([]);
});

test('a repeated DELETE does not delete a record created since', async () => {
  const { id } = await createTestExpense(server);
  const sendDelete = () =>
    server.managerClient.delete(`/expenses/${id}`).set('Idempotency-Key', KEY);
  await sendDelete();
  await createTestExpense(server, { id, amount: '2.00' });

  await sendDelete().expect(204);

  expect(await fetchAmounts()).toEqual(['2.00']);
});

test('the same key with another payload is rejected', async () => {
  await postExpense();

  const response = await postExpense({ amount: '200.00' });

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('the same key and payload on another route is rejected', async () => {
  const postName = path =>
    server.managerClient
      .post(path)
      .set('Idempotency-Key', KEY)
      .send({ name: 'Kadıköy' });
  await postName('/warehouses');

  const response = await postName('/firms');

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('a rejection does not use up the key', async () => {
  await postExpense({ warehouseId: randomUUID() }).expect(422);

  await postExpense().expect(201);
});

test('keys are scoped to the user', async () => {
  await setManagerFlag(server.context.pool, 'staff', true);
  await postExpense();

  await postExpense({}, server.staffClient);

  expect(await fetchAmounts()).toEqual(['100.00', '100.00']);
});

test('a former manager gets no replay', async () => {
  await postExpense();
  await setManagerFlag(server.context.pool, 'manager', false);

  const response = await postExpense();

  expect(response.body.code).toBe('manager_required');
});

test('a disabled account gets no replay', async () => {
  await postExpense();
  await disableUser(server.context.pool, 'manager');

  const response = await postExpense();

  expect(response.body.code).toBe('disabled');
});

test('a key that is not a UUID is rejected', async () => {
  await postExpense().set('Idempotency-Key', '42').expect(400);
});
