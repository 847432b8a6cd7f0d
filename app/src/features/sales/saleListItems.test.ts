import { parseSaleSearch } from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import {
  buildSale,
  buildSaleHeader,
  createSaleCache,
  STAFF_USER,
  TIMESTAMP,
} from '@kulis/dev/testing/sales/saleFixtures';
import {
  buildPendingWrite,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import {
  buildSaleListItems,
  compareSales,
  compareSearchResults,
  getAllCachedSales,
  matchesSaleFilters,
  matchesSaleSearch,
} from './saleListItems';
import { buildSaleSearchText } from './saleSearchText';

const saleId = 'sale-1';
const LINE_DELETION = {
  type: 'deleteSaleLine',
  saleId,
  saleLineId: 'line-2',
} as const;

function buildItems(write: PendingWrite, cachedSales = [buildSale()]) {
  const listedSales = [buildSaleHeader()];
  const cache = createSaleCache(cachedSales, listedSales);
  return buildSaleListItems(listedSales, [write], cache, STAFF_USER);
}

test('a pending creation is listed beside the synced sales', () => {
  const items = buildItems(
    buildPendingWrite({
      ...buildSaleCreation('warehouse-1'),
      saleId: 'sale-2',
    }),
  );

  expect(items).toMatchObject([
    { id: 'sale-1', syncState: 'synced' },
    { id: 'sale-2', syncState: 'pending' },
  ]);
});

test('a pending deletion removes the row', () => {
  expect(buildItems(buildPendingWrite({ type: 'deleteSale', saleId }))).toEqual(
    [],
  );
});

test('a rejected deletion keeps the row with the failed mark', () => {
  const items = buildItems(
    buildPendingWrite({ type: 'deleteSale', saleId }, 'invalid_status'),
  );

  expect(items).toMatchObject([{ id: 'sale-1', syncState: 'failed' }]);
});

test('a pending line change updates the total of a sale with cached lines', () => {
  const items = buildItems(buildPendingWrite(LINE_DELETION));

  expect(items).toMatchObject([{ lineCount: 1, quoteTotal: '301.00' }]);
});

test('a sale without cached lines adds a pending line to the total of the server', () => {
  const body = { itemName: 'Top hat', quantity: 1, unitPrice: '10.00' };

  const items = buildItems(
    buildPendingWrite({
      type: 'addSaleLine',
      saleId,
      saleLineId: 'line-3',
      body,
    }),
    [],
  );

  expect(items).toMatchObject([{ lineCount: 3, quoteTotal: '410.99' }]);
});

test('a newer list row is merged with the cached lines', () => {
  const cache = createSaleCache(
    [buildSale()],
    [buildSaleHeader({ version: 2, status: 'QuoteSent' })],
  );

  expect(getAllCachedSales(cache).get(saleId)).toEqual(
    buildSale({ version: 2, status: 'QuoteSent' }),
  );
});

test.each([
  ['isik', true],
  ['IŞIK', true],
  ['winter', true],
  ['#1', true],
  ['oil lamp', true],
  ['oil-lamp', true],
  ['ış', true],
  ['amp', true],
  ['mp', false],
  ['#2', false],
  ['%', false],
  ['summer', false],
])('matchesSaleSearch for %s is %s', (search, expectedMatch) => {
  const sale = buildSale();

  expect(
    matchesSaleSearch(sale, buildSaleSearchText(sale), parseSaleSearch(search)),
  ).toBe(expectedMatch);
});

test('the sale whose number was searched sorts first', () => {
  const sales = [
    buildSaleHeader({ saleNumber: 30 }),
    buildSaleHeader({ saleNumber: 3, status: 'Invoiced' }),
    buildSaleHeader({ saleNumber: 31 }),
  ];

  sales.sort((left, right) =>
    compareSearchResults(left, right, parseSaleSearch('3')),
  );

  expect(sales.map(sale => sale.saleNumber)).toEqual([3, 31, 30]);
});

test.each([
  [{ warehouseId: 'warehouse-1' }, '2027-02-05', true],
  [{ warehouseId: 'warehouse-2' }, '2027-02-05', false],
  [{ filter: 'outstanding' }, '2027-02-05', true],
  [{ filter: 'overdue' }, '2027-02-05', false],
  [{ filter: 'overdue' }, '2027-02-06', true],
] as const)(
  'for a rental due on 2027-02-05, the match of %j on %s is %s',
  (filters, today, expectedMatch) => {
    const sale = buildSaleHeader({
      dispatchedAt: TIMESTAMP,
      returnDueDate: '2027-02-05',
    });

    expect(matchesSaleFilters(sale, filters, today)).toBe(expectedMatch);
  },
);

test('sales sort by status, then latest delivery, with an unnumbered sale as the newest', () => {
  const sales = [
    buildSaleHeader({ id: 'approved', status: 'Approved' }),
    buildSaleHeader({ id: 'numbered' }),
    { ...buildSaleHeader({ id: 'unnumbered' }), saleNumber: null },
    buildSaleHeader({ id: 'latest', deliveryDate: '2027-03-01' }),
  ];

  expect(sales.sort(compareSales).map(sale => sale.id)).toEqual([
    'latest',
    'unnumbered',
    'numbered',
    'approved',
  ]);
});
