import type { SaleHeader } from '@kulis/domain';
import { getCachedListItems } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import {
  buildSale,
  buildSaleHeader,
  buildSaleLine,
  createSaleCache,
} from '@kulis/dev/testing/sales/saleFixtures';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';

import { getCachedSale, storeSaleResponse } from './saleCache';

const saleId = 'sale-1';
const MARK_SENT = { type: 'markSent', saleId, body: {} } as const;
const FOLLOW_UP = {
  id: 'sale-2',
  saleNumber: 2,
  parentSaleId: saleId,
  followUpKind: 'RentAgain',
} as const;

test('a response updates the cached sale and its list row', () => {
  const cache = createSaleCache([buildSale()]);

  storeSaleResponse(
    cache,
    MARK_SENT,
    buildSaleHeader({ version: 2, status: 'QuoteSent' }),
  );

  expect(getCachedSale(cache, saleId)).toEqual(
    buildSale({ version: 2, status: 'QuoteSent' }),
  );
  expect(getCachedListItems(cache, QUERY_ROOTS.saleList)).toMatchObject([
    { status: 'QuoteSent' },
  ]);
});

test('a created sale is cached with the lines that were sent', () => {
  const cache = createSaleCache([]);
  const creation = { ...buildSaleCreation('warehouse-1'), saleId };
  creation.body.lines = [buildSaleLine()];

  storeSaleResponse(cache, creation, buildSaleHeader());

  expect(getCachedSale(cache, saleId)).toMatchObject({
    saleNumber: 1,
    lines: [{ itemName: 'Velvet cape' }],
  });
});

test('a response that the cached sale already contains changes nothing', () => {
  const cache = createSaleCache([buildSale()]);
  const line = buildSaleLine();

  storeSaleResponse(
    cache,
    { type: 'addSaleLine', saleId, saleLineId: line.id, body: line },
    { ...buildSaleHeader(), line },
  );

  expect(getCachedSale(cache, saleId)).toEqual(buildSale());
});

test('a replayed response does not replace a newer sale', () => {
  const cache = createSaleCache([
    buildSale({ version: 3, status: 'Approved' }),
  ]);

  storeSaleResponse(
    cache,
    MARK_SENT,
    buildSaleHeader({ version: 2, status: 'QuoteSent' }),
  );

  expect(getCachedSale(cache, saleId)?.status).toBe('Approved');
});

test('the cached version stays behind when the response skips a version', () => {
  const cache = createSaleCache([buildSale()]);

  storeSaleResponse(
    cache,
    MARK_SENT,
    buildSaleHeader({ version: 3, status: 'QuoteSent' }),
  );

  expect(getCachedSale(cache, saleId)).toMatchObject({
    version: 1,
    status: 'QuoteSent',
  });
});

test('a response does not cache a sale whose lines are unknown', () => {
  const cache = createSaleCache([]);

  storeSaleResponse(cache, MARK_SENT, buildSaleHeader({ version: 2 }));

  expect(getCachedSale(cache, saleId)).toBeNull();
});

test('a deletion removes the sale and its list row', () => {
  const cache = createSaleCache([buildSale()]);

  storeSaleResponse(cache, { type: 'deleteSale', saleId }, null);

  expect(getCachedSale(cache, saleId)).toBeNull();
  expect(getCachedListItems(cache, QUERY_ROOTS.saleList)).toEqual([]);
});

test.each([
  ['Approved', 1],
  ['OnRent', 0],
  ['Returned', 1],
  ['Invoiced', 0],
] as const)(
  'a response with status %s leaves %i sale awaiting an invoice',
  (status, expectedCount) => {
    const cache = createSaleCache([]);
    const items: SaleHeader[] = [buildSaleHeader({ status: 'Approved' })];
    cache.setQueryData([QUERY_ROOTS.awaitingInvoiceList, {}], {
      pages: [{ items }],
    });

    storeSaleResponse(
      cache,
      MARK_SENT,
      buildSaleHeader({ version: 2, status }),
    );

    expect(
      getCachedListItems(cache, QUERY_ROOTS.awaitingInvoiceList),
    ).toHaveLength(expectedCount);
  },
);

test('a created follow-up is added to its parent', () => {
  const cache = createSaleCache([buildSale()]);

  storeSaleResponse(
    cache,
    { ...buildSaleCreation('warehouse-1'), saleId: 'sale-2' },
    buildSaleHeader(FOLLOW_UP),
  );

  expect(getCachedSale(cache, saleId)?.followUpSales).toMatchObject([
    { saleNumber: 2, followUpKind: 'RentAgain' },
  ]);
});

test('a deleted follow-up is removed from its parent', () => {
  const followUp = buildSale(FOLLOW_UP);
  const cache = createSaleCache([
    buildSale({ followUpSales: [followUp] }),
    followUp,
  ]);

  storeSaleResponse(cache, { type: 'deleteSale', saleId: 'sale-2' }, null);

  expect(getCachedSale(cache, saleId)?.followUpSales).toEqual([]);
});
