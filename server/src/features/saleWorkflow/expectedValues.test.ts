import { getDeletionValues } from '@kulis/domain';
import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function createSalePath(status = 'Draft') {
  return `/sales/${(await createTestSale(server, { status })).id}`;
}

async function createLinePath() {
  const { id, lines } = await createTestSale(server);
  return `/sales/${id}/lines/${lines[0].id}`;
}

const DELETABLE_RECORDS = [
  {
    name: 'line',
    createPath: createLinePath,
    field: 'itemName',
    storedValue: 'Velvet cape',
  },
  {
    name: 'purchase',
    createPath: async () =>
      `/project-purchases/${(await createTestPurchase(server)).id}`,
    field: 'itemName',
    storedValue: 'Brass lantern',
  },
  {
    name: 'expense',
    createPath: async () => `/expenses/${(await createTestExpense(server)).id}`,
    field: 'category',
    storedValue: 'Rent',
  },
];

const RECORDS = [
  ...DELETABLE_RECORDS,
  {
    name: 'sale',
    createPath: createSalePath,
    field: 'projectName',
    storedValue: 'Winter Tale',
  },
  {
    name: 'invoice',
    createPath: async () => `${await createSalePath('Invoiced')}/invoice`,
    field: 'invoiceNo',
    storedValue: 'INV-1',
  },
  {
    name: 'firm',
    createPath: async () =>
      `/firms/${(await createTestFirm(server, { name: 'Ada' })).id}`,
    field: 'taxOffice',
    storedValue: null,
  },
  {
    name: 'warehouse',
    createPath: async () =>
      `/warehouses/${(await createTestWarehouse(server)).id}`,
    field: 'name',
    storedValue: 'Main warehouse',
  },
  {
    name: 'company profile',
    createPath: async () => '/company-profile',
    field: 'legalName',
    storedValue: null,
  },
];

describe.each(RECORDS)(
  'an update of a $name',
  ({ createPath, field, storedValue }) => {
    test('is rejected with the stored value when its author saw another', async () => {
      const path = await createPath();

      const response = await server.managerClient
        .patch(path)
        .send({ [field]: 'New', expectedValues: { [field]: 'Old' } });

      expect(response.status).toBe(409);
      expect(response.body).toMatchObject({
        code: 'record_changed',
        currentValues: { [field]: storedValue },
      });
    });

    test('is accepted when its author saw the stored value', async () => {
      const path = await createPath();

      await server.managerClient
        .patch(path)
        .send({ [field]: 'New', expectedValues: { [field]: storedValue } })
        .expect(200);
    });
  },
);

test.each(DELETABLE_RECORDS)(
  'a $name that changed since its deletion was queued is kept',
  async ({ createPath, field }) => {
    const path = await createPath();

    await server.managerClient
      .delete(path)
      .query({ expectedValues: JSON.stringify({ [field]: 'Old' }) })
      .expect(409);

    await server.managerClient.patch(path).send({}).expect(200);
  },
);

test('two people who enter the same value do not conflict', async () => {
  const path = await createLinePath();
  const body = { quantity: 9, expectedValues: { quantity: 2 } };
  await server.managerClient.patch(path).send(body);

  await server.staffClient.patch(path).send(body).expect(200);
});

test('expectedValues that is not JSON names the parameter', async () => {
  const path = await createLinePath();

  const response = await server.staffClient
    .delete(path)
    .query({ expectedValues: '{' });

  expect(response.body.fieldErrors).toEqual({ expectedValues: 'invalid' });
});

test.each([
  [{ expectedLineCount: 1 }, { lineCount: 2 }],
  [{ expectedQuoteTotal: '301' }, { quoteTotal: '400.99' }],
])(
  'deleting a Draft with %j is rejected with %j',
  async (query, currentValues) => {
    const path = await createSalePath();

    const response = await server.staffClient.delete(path).query(query);

    expect(response.body).toMatchObject({
      code: 'record_changed',
      currentValues,
    });
  },
);

test('a Draft is not deleted by someone who never saw that its quote was sent', async () => {
  const { id, lines } = await createTestSale(server, { status: 'QuoteSent' });
  await server.staffClient
    .patch(`/sales/${id}/lines/${lines[0].id}`)
    .send({ quantity: 3 });

  const response = await server.staffClient.delete(
    `/sales/${id}?expectedQuoteSent=false`,
  );

  expect(response.body.currentValues).toEqual({ isQuoteSent: true });
});

test('cancelling with another expectedStatus is rejected', async () => {
  const path = await createSalePath('OnRent');

  const response = await server.managerClient
    .post(`${path}/cancel`)
    .send({ expectedStatus: 'QuoteSent' });

  expect(response.body).toMatchObject({
    code: 'record_changed',
    currentValues: { status: 'OnRent' },
  });
});

test('cancelling a cancelled sale succeeds whatever expectedStatus says', async () => {
  const path = await createSalePath('Cancelled');

  await server.staffClient
    .post(`${path}/cancel`)
    .send({ expectedStatus: 'QuoteSent' })
    .expect(200);
});

test.each([
  [
    'a photo to a line',
    async sale => [
      `/lines/${sale.lines[0].id}`,
      { photoKey: await uploadTestPhoto(server) },
    ],
  ],
  ['an address', async () => ['', { deliveryAddress: 'Stage 2' }]],
])(
  'a Draft is not deleted after a colleague has added %s',
  async (_name, buildChange) => {
    const sale = await createTestSale(server);
    const [partPath, body] = await buildChange(sale);
    await server.managerClient
      .patch(`/sales/${sale.id}${partPath}`)
      .send(body)
      .expect(200);

    await server.staffClient
      .delete(`/sales/${sale.id}`)
      .query({
        expectedContentChecksum: getDeletionValues(sale).contentChecksum,
      })
      .expect(409);
  },
);
