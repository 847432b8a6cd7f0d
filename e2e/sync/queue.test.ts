import { randomUUID } from 'node:crypto';

import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import {
  createTestSale,
  fetchSale,
  getDefaultWarehouseId,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildExpenseCreation,
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { createErrorResponse, injectFaults } from './support/networkFaults';
import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();

test('three expenses, the first response lost and the token expired, give three rows', async () => {
  const warehouseId = await getDefaultWarehouseId(server);
  const phone = await launchOfflinePhone(server, 'manager');
  for (const category of ['Rent', 'Fuel', 'Repairs']) {
    await phone.saveOperation(buildExpenseCreation(warehouseId, category));
  }
  let isResponseLost = false;
  phone.device.network.interceptRequest = async (_request, forwardRequest) => {
    const response = await forwardRequest();
    if (response.status === 201 && !isResponseLost) {
      isResponseLost = true;
      server.clock.advanceMinutes(16);
      throw new TypeError('Network request failed');
    }
    return response;
  };

  await phone.sendQueue();

  const { rows } = await server.context.pool.query(
    'SELECT category FROM expenses ORDER BY category',
  );
  expect(rows.map(row => row.category)).toEqual(['Fuel', 'Rent', 'Repairs']);
  expect(phone.getWrites()).toEqual([]);
});

test('a queued photo survives a kill, a cache reset and a new documents path, and uploads once', async () => {
  const sale = await createTestSale(server, { lines: [] });
  const phone = await launchOfflinePhone(server);
  const photoKey = await phone.takePhoto();
  await phone.saveOperation(buildLineAddition(sale.id, 'Top hat', photoKey));
  phone.app.process.kill();
  const { keyValueStorage, fileStore } = phone.device;
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.removeMany(keys.filter(key => key.startsWith('cache')));
  fileStore.containerPath = '/container-2';

  await phone.restartApp();
  const pendingTypes = phone.getWrites().map(write => write.operation.type);
  await phone.sendQueue();

  expect(pendingTypes).toEqual(['uploadPhoto', 'addSaleLine']);
  expect(phone.countRequests('POST', '/media')).toBe(1);
  expect((await fetchSale(server, sale.id)).lines).toMatchObject([
    { photoKey },
  ]);
});

test.each([200, 302, 403, 502])(
  'a write answered by an HTML page with status %i stays queued',
  async status => {
    const sale = await createTestSale(server);
    const phone = await launchPhone(server);
    phone.device.network.interceptRequest = async (
      { method },
      forwardRequest,
    ) =>
      method === 'GET'
        ? forwardRequest()
        : new Response('<html></html>', { status });

    await phone.saveOperation(buildLineAddition(sale.id));
    await waitUntil(
      () => phone.countRequests('POST', `/sales/${sale.id}/lines`) >= 2,
    );

    expect(phone.getWrites()).toMatchObject([{ failure: null }]);
  },
);

test('a success with a truncated body is retried, not read as a deletion', async () => {
  const creation = buildSaleCreation(await getDefaultWarehouseId(server));
  const phone = await launchPhone(server);
  injectFaults(phone.device, [{ outcome: 'emptyBody', isDelivered: true }]);

  await phone.saveOperation(creation);
  await phone.sendQueue();

  expect(phone.countRequests('POST', '/sales')).toBe(2);
  expect(
    getCachedSale(phone.services.queryClient, creation.saleId),
  ).toMatchObject({ saleNumber: 1 });
});

test('an upload to a full server disk stays pending with that reason', async () => {
  const phone = await launchPhone(server);
  phone.device.network.interceptRequest = async () =>
    createErrorResponse('storage_full');

  const photoKey = await phone.takePhoto();
  await waitUntil(() => phone.countRequests('POST', '/media') >= 2);

  expect(phone.getState().writeQueue).toMatchObject({
    writes: [{ failure: null }],
    retryReasons: { [photoKey]: 'storage_full' },
  });
});

test('an edited write keeps its position in the queue', async () => {
  const creation = buildSaleCreation(randomUUID());
  const phone = await launchPhone(server);
  const failedWrite = await phone.saveOperation(creation);
  await phone.saveOperation(buildLineAddition(creation.saleId));
  await phone.sendQueue();
  const body = {
    ...creation.body,
    warehouseId: await getDefaultWarehouseId(server),
  };

  await phone.services.writeQueue.enqueueWrite(
    { operation: { ...creation, body }, subject: 'Winter Tale' },
    { replacedWriteId: failedWrite.id },
  );
  await phone.sendQueue();

  expect((await fetchSale(server, creation.saleId)).lineCount).toBe(1);
});

test('a rejection that arrives during a discard does not restore the write', async () => {
  const phone = await launchOfflinePhone(server);
  const write = await phone.saveOperation(buildLineAddition(randomUUID()));
  const { writeQueue } = phone.services;

  await Promise.all([
    writeQueue.discardWrites([write.id]),
    writeQueue.setFailure(write.id, { code: 'lines_locked', message: '' }),
  ]);
  await phone.restartApp();

  expect(phone.getWrites()).toEqual([]);
});

test('a write above 1 MB is rejected before it is queued', async () => {
  const phone = await launchOfflinePhone(server);
  const lines = Array.from({ length: 300 }, () => ({
    saleLineId: randomUUID(),
    returnedQty: 1,
    condition: 'damaged' as const,
    note: 'ş'.repeat(2000),
    expectedVersion: 0,
  }));

  const save = phone.saveOperation({
    type: 'saveReturnCheck',
    saleId: randomUUID(),
    body: { lines },
  });

  await expect(save).rejects.toMatchObject({ code: 'request_too_large' });
  expect(phone.getWrites()).toEqual([]);
});
