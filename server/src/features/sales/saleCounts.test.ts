import { COUNTED_SALE_FILTERS, matchesSaleFilter } from '@kulis/domain';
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

const YESTERDAY = '2027-02-09';
const TODAY = '2027-02-10';
const TOMORROW = '2027-02-11';

beforeEach(() => setServerTime(server, `${TODAY}T09:00:00+03:00`));

async function fetchBody(path) {
  return (await server.staffClient.get(path).expect(200)).body;
}

/** Returns the filters that select the only sale: by the counts, by the list and by the phone's rule. */
async function listMatchingFilters(sale) {
  const counts = await fetchBody('/sale-counts');
  const pages = await Promise.all(
    COUNTED_SALE_FILTERS.map(filter => fetchBody(`/sales?filter=${filter}`)),
  );
  return [
    COUNTED_SALE_FILTERS.filter(filter => counts[filter] === 1),
    COUNTED_SALE_FILTERS.filter((_, index) => pages[index].items.length === 1),
    COUNTED_SALE_FILTERS.filter(filter =>
      matchesSaleFilter(sale, filter, TODAY),
    ),
  ];
}

test.each([
  ['Draft', TODAY, null, []],
  ['QuoteSent', TODAY, null, ['awaitingApproval']],
  ['Approved', YESTERDAY, YESTERDAY, ['deliveryDue']],
  ['Approved', TOMORROW, null, []],
  ['OnRent', TODAY, TOMORROW, ['deliveryDue']],
  ['OnRent', YESTERDAY, TODAY, ['returnDue']],
  ['OnRent', YESTERDAY, YESTERDAY, ['overdue']],
  ['OnRent', YESTERDAY, null, []],
  ['Returned', TODAY, TODAY, []],
])(
  '%s from %s to %s matches %j',
  async (status, deliveryDate, returnDueDate, filters) => {
    const sale = await createTestSale(server, {
      status,
      deliveryDate,
      returnDueDate,
    });

    expect(await listMatchingFilters(sale)).toEqual([
      filters,
      filters,
      filters,
    ]);
  },
);

test('a sale that was cancelled on its delivery date is not going out', async () => {
  const sale = await createTestSale(server, {
    status: 'OnRent',
    deliveryDate: TODAY,
    returnDueDate: null,
  });

  const cancelledSale = await advanceSale(server, sale, 'Cancelled');

  expect(await listMatchingFilters(cancelledSale)).toEqual([[], [], []]);
});

test('added items await approval while they are a Draft', async () => {
  const { id } = await createTestSale(server, { status: 'OnRent' });
  await createTestSale(server, {
    followUp: { parentSaleId: id, kind: 'AddItems' },
  });

  expect((await fetchBody('/sale-counts')).awaitingApproval).toBe(1);
});

test('warehouseId limits the counts', async () => {
  await createTestSale(server, { status: 'QuoteSent' });
  const { id } = await createTestWarehouse(server, 'Annex');
  await createTestSale(server, { status: 'QuoteSent', warehouseId: id });

  const counts = await fetchBody(`/sale-counts?warehouseId=${id}`);

  expect(counts.awaitingApproval).toBe(1);
});

test('excludedStatuses leaves those groups out of the list', async () => {
  for (const status of ['Draft', 'QuoteSent', 'Approved']) {
    await createTestSale(server, { status });
  }

  const page = await fetchBody('/sales?excludedStatuses=Draft,Approved');

  expect(page.items.map(sale => sale.status)).toEqual(['QuoteSent']);
});
