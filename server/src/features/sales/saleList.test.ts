import { SALE_STATUSES } from '@kulis/domain';
import { fetchAllPages } from '@kulis/dev/testing/api/fetchAllPages';
import {
  advanceSale,
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function fetchPage(query) {
  const response = await server.staffClient
    .get('/sales')
    .query(query)
    .expect(200);
  return {
    projectNames: response.body.items.map(sale => sale.projectName),
    nextCursor: response.body.nextCursor,
  };
}

async function listProjectNames(query = {}) {
  return (await fetchPage(query)).projectNames;
}

async function fetchProjectNamePages(query) {
  const pages = await fetchAllPages(
    server.staffClient,
    `/sales?${new URLSearchParams(query)}`,
  );
  return pages.map(sales => sales.map(sale => sale.projectName));
}

/** Each sale's project is named after its status. */
async function createSaleInEveryStatus() {
  for (const status of SALE_STATUSES) {
    await createTestSale(server, { status, projectName: status });
  }
}

describe('order', () => {
  test('sales are grouped by status', async () => {
    await createSaleInEveryStatus();

    expect(await listProjectNames()).toEqual(SALE_STATUSES);
  });

  test('the status outranks the delivery date', async () => {
    await createTestSale(server, {
      projectName: 'Old draft',
      deliveryDate: '2000-01-01',
    });
    await createTestSale(server, {
      projectName: 'New quote',
      deliveryDate: '2099-12-31',
      status: 'QuoteSent',
    });

    expect(await listProjectNames()).toEqual(['Old draft', 'New quote']);
  });

  test('within a status the newest delivery date comes first, then the newest sale', async () => {
    await createTestSale(server, {
      projectName: 'A',
      deliveryDate: '2027-02-02',
    });
    await createTestSale(server, {
      projectName: 'B',
      deliveryDate: '2027-02-01',
    });
    await createTestSale(server, {
      projectName: 'C',
      deliveryDate: '2027-02-01',
    });

    expect(await listProjectNames()).toEqual(['A', 'C', 'B']);
  });
});

describe('paging', () => {
  test('an empty list has no cursor', async () => {
    expect(await fetchPage({})).toEqual({ projectNames: [], nextCursor: null });
  });

  test('pages continue across statuses', async () => {
    await createSaleInEveryStatus();

    expect(await fetchProjectNamePages({ limit: 3 })).toEqual([
      ['Draft', 'QuoteSent', 'Approved'],
      ['OnRent', 'Returned', 'Invoiced'],
      ['Cancelled'],
    ]);
  });

  test('pages of a search continue within one delivery date', async () => {
    for (const projectName of [
      'Pilot A',
      'Pilot B',
      'Other',
      'Pilot C',
      'Pilot D',
    ]) {
      await createTestSale(server, { projectName });
    }

    expect(await fetchProjectNamePages({ search: 'pilot', limit: 2 })).toEqual([
      ['Pilot D', 'Pilot C'],
      ['Pilot B', 'Pilot A'],
    ]);
  });

  test('a cursor stays valid after its sale is deleted', async () => {
    await createTestSale(server, { projectName: 'A' });
    const firstListedSale = await createTestSale(server, { projectName: 'B' });
    const { nextCursor } = await fetchPage({ limit: 1 });

    await server.staffClient.delete(`/sales/${firstListedSale.id}`);

    expect(await listProjectNames({ cursor: nextCursor })).toEqual(['A']);
  });

  test('a limit of 200 is accepted', async () => {
    await server.staffClient.get('/sales?limit=200').expect(200);
  });
});

describe('filters', () => {
  test.each([
    [{ status: 'Returned' }, ['Returned']],
    [{ filter: 'outstanding' }, ['OnRent']],
    [{ filter: 'active' }, ['Draft', 'QuoteSent', 'Approved', 'OnRent']],
    [{ filter: 'outstanding', search: 'ent' }, ['OnRent']],
  ])('%j lists %j', async (query, expectedNames) => {
    await createSaleInEveryStatus();

    expect(await listProjectNames(query)).toEqual(expectedNames);
  });

  test('warehouseId lists the sales of that warehouse', async () => {
    await createTestSale(server, { projectName: 'A' });
    const { id: warehouseId } = await createTestWarehouse(server, 'Annex');
    await createTestSale(server, { projectName: 'B', warehouseId });

    expect(await listProjectNames({ warehouseId })).toEqual(['B']);
  });

  test.each([
    ['outstanding', ['Invoiced'], 0],
    ['outstanding', ['Invoiced', 'OnRent'], 1],
    ['outstanding', ['Invoiced', 'OnRent', 'Returned'], 0],
    ['outstanding', ['OnRent', 'Cancelled'], 1],
    ['outstanding', ['OnRent', 'Cancelled', 'Returned'], 0],
    ['overdue', [], 0],
    ['overdue', ['Invoiced', 'OnRent'], 1],
    ['overdue', ['OnRent', 'Cancelled'], 1],
    ['overdue', ['OnRent', 'Returned'], 0],
    ['active', ['Invoiced'], 1],
    ['active', ['Invoiced', 'OnRent'], 1],
    ['active', ['OnRent', 'Cancelled'], 1],
  ])(
    '%s lists an approved sale after the steps %j %i time(s)',
    async (filter, steps, expectedCount) => {
      await setServerTime(server, '2027-03-01T09:00:00Z');
      const sale = await createTestSale(server, {
        status: 'Approved',
        returnDueDate: '2027-02-10',
      });
      for (const step of steps) {
        await advanceSale(server, sale, step);
      }

      expect(await listProjectNames({ filter })).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['2027-02-10T23:30:00+03:00', 0],
    ['2027-02-11T00:30:00+03:00', 1],
  ])(
    'at %s overdue lists a rental due on 10 February %i time(s)',
    async (now, expectedCount) => {
      await createTestSale(server, {
        status: 'OnRent',
        returnDueDate: '2027-02-10',
      });

      await setServerTime(server, now);

      expect(await listProjectNames({ filter: 'overdue' })).toHaveLength(
        expectedCount,
      );
    },
  );

  test('a rental without a return due date is never overdue', async () => {
    await createTestSale(server, { status: 'OnRent' });

    await setServerTime(server, '2099-01-01T09:00:00Z');

    expect(await listProjectNames({ filter: 'overdue' })).toEqual([]);
  });

  test('an invoiced damage charge is not active', async () => {
    const parentSale = await createTestSale(server, { status: 'Returned' });
    const charge = await createTestSale(server, {
      status: 'Approved',
      followUp: { parentSaleId: parentSale.id, kind: 'DamageCharge' },
    });

    await advanceSale(server, charge, 'Invoiced');

    expect(await listProjectNames({ filter: 'active' })).toEqual([]);
  });
});

test.each([
  ['limit=0', { limit: 'invalid_page_size' }],
  ['limit=201', { limit: 'invalid_page_size' }],
  ['limit=1.5', { limit: 'invalid_page_size' }],
  ['cursor=abc', { cursor: 'invalid' }],
  ['status=Lost', { status: 'invalid' }],
  ['filter=late', { filter: 'invalid' }],
  ['warehouseId=1', { warehouseId: 'invalid' }],
  ['search=a&search=b', { search: 'invalid' }],
])('the query %s is rejected with %j', async (query, expectedErrors) => {
  const response = await server.staffClient.get(`/sales?${query}`);

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual(expectedErrors);
});
