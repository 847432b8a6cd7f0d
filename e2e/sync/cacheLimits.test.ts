import { randomUUID } from 'node:crypto';

import { getListItems } from '@kulis/app/src/api/pagedLists';
import {
  createSaleListQuery,
  getSaleDetailKey,
} from '@kulis/app/src/features/sales/queries';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';

import { createErrorResponse } from './support/networkFaults';
import { launchPhone, type TestPhone } from './support/TestPhone';

const server = setUpTestServer();
const MEGABYTE_OF_TEXT = 'x'.repeat(1_000_000);

afterEach(() => jest.restoreAllMocks());

/** Caches finished sales of 1 MB each and returns their ids, oldest first. */
function cacheLargeSales(phone: TestPhone, saleCount: number) {
  return Array.from({ length: saleCount }, (_, index) => {
    const id = randomUUID();
    const sale = {
      id,
      status: 'Cancelled',
      dispatchedAt: null,
      deliveryAddress: MEGABYTE_OF_TEXT,
    };
    phone.services.queryClient.setQueryData(getSaleDetailKey(id), sale, {
      updatedAt: index + 1,
    });
    return id;
  });
}

function findCachedIds(phone: TestPhone, saleIds: string[]) {
  return saleIds.filter(id => getCachedSale(phone.services.queryClient, id));
}

test('3 MB of sales, the list and the queue survive a failed refetch and an offline restart three days later', async () => {
  const sale = await createTestSale(server);
  const phone = await launchPhone(server);
  const saleIds = cacheLargeSales(phone, 3);
  const listQuery = createSaleListQuery(phone.services.api, {});
  phone.device.network.interceptRequest = async () =>
    createErrorResponse('internal_error');
  await phone.services.queryClient.prefetchInfiniteQuery({
    ...listQuery,
    staleTime: 0,
  });
  await phone.saveOperation(buildLineAddition(sale.id));
  await phone.services.cachePersister.flush();

  phone.setOnline(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 24 * 3_600_000);
  await phone.restartApp();

  expect(
    getListItems(phone.services.queryClient.getQueryData(listQuery.queryKey)),
  ).toMatchObject([{ id: sale.id }]);
  expect(findCachedIds(phone, saleIds)).toEqual(saleIds);
  expect(phone.getState().connection.isOnline).toBe(false);
  expect(phone.getWrites()).toHaveLength(1);
});

test('a list above 2 MB is stored with its leading pages', async () => {
  const phone = await launchPhone(server);
  const pages = ['a', 'b', 'c'].map(id => ({
    items: [{ id, note: MEGABYTE_OF_TEXT }],
    nextCursor: id,
  }));
  phone.services.queryClient.setQueryData(['list'], {
    pages,
    pageParams: [null, 'a', 'b'],
  });

  await phone.services.cachePersister.flush();
  await phone.restartApp();

  const items = getListItems(phone.services.queryClient.getQueryData(['list']));
  expect(items.map(item => item.id)).toEqual(['a']);
});

test('a record above 2 MB does not make the rest of the cache unreadable', async () => {
  const sale = await createTestSale(server);
  const phone = await launchPhone(server);
  phone.services.queryClient.setQueryData(['record'], 'ş'.repeat(1_100_000));

  await phone.services.cachePersister.flush();
  phone.setOnline(false);
  await phone.restartApp();

  expect(findCachedIds(phone, [sale.id])).toEqual([sale.id]);
});

test('the oldest queries are evicted above 8 MB', async () => {
  const phone = await launchPhone(server);
  const saleIds = cacheLargeSales(phone, 10);

  await phone.updateCache();
  await phone.restartApp();

  expect(findCachedIds(phone, saleIds)).toEqual(saleIds.slice(3));
});

test('a sale under a write or a draft is never evicted', async () => {
  const phone = await launchPhone(server);
  const [writeSaleId, draftSaleId, unusedSaleId] = cacheLargeSales(phone, 10);
  phone.device.network.interceptRequest = async ({ method }, forwardRequest) =>
    method === 'GET' ? forwardRequest() : createErrorResponse('internal_error');
  await phone.saveOperation(buildLineAddition(writeSaleId));
  await phone.services.draftStore.changeDrafts({
    [`saleForm/${draftSaleId}`]: { value: {}, mediaKeys: [] },
  });

  await phone.updateCache();

  expect(
    findCachedIds(phone, [writeSaleId, draftSaleId, unusedSaleId]),
  ).toEqual([writeSaleId, draftSaleId]);
});
