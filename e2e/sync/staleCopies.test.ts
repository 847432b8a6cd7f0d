import { createSaleListQuery } from '@kulis/app/src/features/sales/queries';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { getAllCachedSales } from '@kulis/app/src/features/sales/saleListItems';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();

function fetchSaleList({ services }, filters = {}) {
  return services.queryClient.fetchInfiniteQuery({
    ...createSaleListQuery(services.api, filters),
    staleTime: 0,
  });
}

function listOfflineSales(phone) {
  return [...getAllCachedSales(phone.services.queryClient).values()];
}

/** The phone knows the Draft only from a filtered page. */
async function launchWithDeletedDraft() {
  const phone = await launchPhone(server);
  const { id, warehouseId } = await createTestSale(server);
  await fetchSaleList(phone, { warehouseId });
  await server.managerClient.delete(`/sales/${id}`).expect(204);
  return phone;
}

test('a prefetch removes a deleted Draft from an old filtered page', async () => {
  const phone = await launchWithDeletedDraft();

  await phone.updateCache();

  expect(listOfflineSales(phone)).toEqual([]);
});

test('a refresh of the sales list removes a deleted Draft from an old filtered page', async () => {
  const phone = await launchWithDeletedDraft();

  await fetchSaleList(phone);
  await waitUntil(() => phone.services.queryClient.isFetching() === 0);

  expect(listOfflineSales(phone)).toEqual([]);
});

test.each([
  ['firms', 'firmId', 'firmName'],
  ['warehouses', 'warehouseId', 'warehouseName'],
])(
  'a rename in %s by a colleague reaches the prefetched sale',
  async (resource, idField, nameField) => {
    const sale = await createTestSale(server);
    const phone = await launchPhone(server);
    await server.managerClient
      .patch(`/${resource}/${sale[idField]}`)
      .send({ name: 'Renamed' });

    await phone.updateCache();

    expect(getCachedSale(phone.services.queryClient, sale.id)[nameField]).toBe(
      'Renamed',
    );
  },
);

test('a firm renamed on this phone is renamed in its cached sales without a refetch', async () => {
  const { id, firmId } = await createTestSale(server);
  const phone = await launchPhone(server, 'manager');

  await phone.saveOperation({
    type: 'updateFirm',
    firmId,
    body: { name: 'Renamed' },
  });
  await phone.sendQueue();

  expect(getCachedSale(phone.services.queryClient, id).firmName).toBe(
    'Renamed',
  );
});

test('the photo of a purchase is available offline although its tab was never opened', async () => {
  const { photoKey } = await createTestPurchase(server);
  const phone = await launchOfflinePhone(server);

  expect(
    await phone.services.photoLoader.loadPhotoUri(photoKey, 'thumbnail'),
  ).toContain(photoKey);
});
