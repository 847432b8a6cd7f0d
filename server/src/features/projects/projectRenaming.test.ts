import {
  createTestPurchase,
  fetchPurchases,
} from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function renameProject(sale, changes = {}) {
  return server.staffClient
    .patch(`/sales/${sale.id}/project`)
    .send({ projectName: 'Spring', ...changes });
}

async function listProjectNames(query = {}) {
  const response = await server.staffClient.get('/sales').query(query);
  return response.body.items
    .sort((left, right) => left.saleNumber - right.saleNumber)
    .map(sale => sale.projectName);
}

async function listPurchaseProjectNames() {
  return (await fetchPurchases(server)).map(purchase => purchase.projectName);
}

test("the project's sales are renamed in every status, and no others", async () => {
  const sale = await createTestSale(server);
  await createTestSale(server, {
    status: 'Invoiced',
    projectName: 'WINTER TALE',
  });
  await createTestSale(server, { projectName: 'Autumn' });
  await createTestSale(server, { newFirmName: 'Mavi Yapım' });

  await renameProject(sale).expect(200);

  expect(await listProjectNames()).toEqual([
    'Spring',
    'Spring',
    'Autumn',
    'Winter Tale',
  ]);
});

test('search finds the sales by the new name', async () => {
  await createTestSale(server);

  await renameProject(await createTestSale(server)).expect(200);

  expect(await listProjectNames({ search: 'spring' })).toHaveLength(2);
});

test('a sent quote that prints the old name must be sent again', async () => {
  const { id } = await createTestSale(server, { status: 'QuoteSent' });

  await renameProject(await createTestSale(server)).expect(200);

  expect(await fetchSale(server, id)).toMatchObject({
    status: 'QuoteSent',
    isQuoteOutdated: true,
  });
});

test('purchases are renamed, with and without a sale', async () => {
  const { id } = await createTestSale(server);
  await createTestPurchase(server, { saleId: id });
  await createTestPurchase(server, { projectName: 'winter tale' });

  await renameProject(await createTestSale(server)).expect(200);

  expect(await listPurchaseProjectNames()).toEqual(['Spring', 'Spring']);
});

test("a purchase without a sale keeps a name that another firm's project has too", async () => {
  await createTestSale(server, { newFirmName: 'Mavi Yapım' });
  await createTestPurchase(server);

  await renameProject(await createTestSale(server)).expect(200);

  expect(await listPurchaseProjectNames()).toEqual(['Winter Tale']);
});

test('the name of another project joins the two', async () => {
  const sale = await createTestSale(server);
  await createTestSale(server, { projectName: 'SPRING' });

  await renameProject(sale).expect(200);

  expect(
    await listProjectNames({ firmId: sale.firmId, projectName: 'Spring' }),
  ).toEqual(['Spring', 'SPRING']);
});

test('a join that the author did not allow is rejected', async () => {
  const sale = await createTestSale(server);
  await createTestSale(server, { projectName: 'SPRING' });

  const response = await renameProject(sale, { isJoinAllowed: false });

  expect(response.body.code).toBe('duplicate_name');
});

test('a sale entered under the new name after the rename is not a join', async () => {
  const sale = await createTestSale(server);
  const { createdAt } = await createTestSale(server, { projectName: 'Spring' });

  await renameProject(sale, {
    isJoinAllowed: false,
    occurredAt: createdAt,
  }).expect(200);

  expect(await listProjectNames()).toEqual(['Spring', 'Spring']);
});

test('a change of case is not a join', async () => {
  const sale = await createTestSale(server, { projectName: 'SPRING' });

  await renameProject(sale, { isJoinAllowed: false }).expect(200);

  expect(await listProjectNames()).toEqual(['Spring']);
});

test("a late rename does not override a colleague's", async () => {
  const sale = await createTestSale(server);
  await renameProject(sale, { projectName: 'Autumn' }).expect(200);

  const response = await renameProject(sale, {
    expectedValues: { projectName: 'Winter Tale' },
  });

  expect(response.body).toMatchObject({
    code: 'record_changed',
    currentValues: { projectName: 'Autumn' },
  });
});

test('concurrent renames leave the project whole', async () => {
  const sales = [
    await createTestSale(server),
    await createTestSale(server),
    await createTestSale(server),
  ];

  await Promise.all(
    sales.map(sale =>
      renameProject(sale, { projectName: `Season ${sale.saleNumber}` }).expect(
        200,
      ),
    ),
  );

  expect(new Set(await listProjectNames()).size).toBe(1);
});

describe('a new sale under the old name', () => {
  let sale;
  beforeEach(async () => {
    sale = await createTestSale(server);
    await renameProject(sale).expect(200);
  });

  test('takes the present name of projectSaleId', async () => {
    await createTestSale(server, { projectSaleId: sale.id });

    expect(await listProjectNames()).toEqual(['Spring', 'Spring']);
  });

  test('starts a project without projectSaleId', async () => {
    await createTestSale(server);

    expect(await listProjectNames()).toEqual(['Spring', 'Winter Tale']);
  });

  test('keeps a name that another sale of its firm has', async () => {
    await createTestSale(server);

    const newSale = await createTestSale(server, { projectSaleId: sale.id });

    expect(newSale.projectName).toBe('Winter Tale');
  });

  test("ignores another firm's projectSaleId", async () => {
    const newSale = await createTestSale(server, {
      projectSaleId: sale.id,
      newFirmName: 'Mavi Yapım',
    });

    expect(newSale.projectName).toBe('Winter Tale');
  });
});
