import { findFirmPhone } from '@kulis/app/src/features/directory/pendingReferenceData';
import { listLocalRentals } from '@kulis/app/src/features/sales/localProjects';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import {
  createTestSale,
  getDefaultWarehouseId,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();

function buildRename(saleId, otherSaleIds = []) {
  return {
    type: 'renameProject',
    saleId,
    otherSaleIds,
    project: {
      firmId: null,
      firmName: 'Işık Film',
      projectName: 'Winter Tale',
    },
    body: {
      projectName: 'Spring',
      isJoinAllowed: false,
      occurredAt: new Date().toISOString(),
    },
  };
}

test('sales made offline before and after a rename end up in one project', async () => {
  const warehouseId = await getDefaultWarehouseId(server);
  const phone = await launchOfflinePhone(server);
  const firstCreation = buildSaleCreation(warehouseId);
  const secondCreation = buildSaleCreation(warehouseId);
  await phone.saveOperation(firstCreation);
  await phone.saveOperation(secondCreation);
  await phone.saveOperation(
    buildRename(firstCreation.saleId, [secondCreation.saleId]),
  );
  await phone.saveOperation(buildSaleCreation(warehouseId, 'Spring'));

  await phone.sendQueue();

  const response = await server.staffClient.get('/sales');
  expect(response.body.items.map(sale => sale.projectName)).toEqual([
    'Spring',
    'Spring',
    'Spring',
  ]);
});

test("a rename's response reaches the cached copy of each sale", async () => {
  const sale = await createTestSale(server);
  const otherSale = await createTestSale(server);
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(buildRename(sale.id, [otherSale.id]));

  await phone.sendQueue();

  expect(getCachedSale(phone.services.queryClient, otherSale.id)).toMatchObject(
    { projectName: 'Spring', version: 2 },
  );
});

test('a project that no cached sale belongs to is prefetched for the sale form', async () => {
  const { id, warehouseId } = await createTestSale(server, {
    status: 'Invoiced',
    projectName: 'Spring',
    contactName: 'Can',
  });
  for (let index = 0; index < 50; index++) {
    await server.staffClient
      .post('/sales')
      .send(buildSaleCreation(warehouseId).body)
      .expect(201);
  }

  const phone = await launchOfflinePhone(server);

  const rentals = listLocalRentals(
    [],
    phone.services.queryClient,
    server.staff,
  );
  expect(rentals.find(rental => rental.id === id)).toMatchObject({
    contactName: 'Can',
  });
});

test("a firm's cached phone survives a change of its name", async () => {
  const { id: firmId } = await createTestFirm(server, {
    name: 'Işık Film',
    phone: '0212 251 00 00',
  });
  const phone = await launchPhone(server, 'manager');
  await phone.saveOperation({
    type: 'updateFirm',
    firmId,
    body: { name: 'Işık Yapım' },
  });

  await waitUntil(() => phone.isQueueDrained());

  const referenceData = phone.services.queryClient.getQueryData([
    'referenceData',
  ]);
  expect(findFirmPhone(referenceData, firmId)).toBe('0212 251 00 00');
});
