import { randomUUID } from 'node:crypto';

import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { createErrorResponse } from './support/networkFaults';
import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();

async function saveSale(phone) {
  const creation = buildSaleCreation(await getDefaultWarehouseId(server));
  await phone.saveOperation(creation);
  await phone.saveOperation(buildLineAddition(creation.saleId));
}

function isLockedAfterTimeout({ device: { wakeLock } }) {
  wakeLock.elapseScreenTimeout();
  return wakeLock.isLocked;
}

test('the queue drains on a phone that nobody touches', async () => {
  const phone = await launchOfflinePhone(server);
  await saveSale(phone);
  phone.device.network.interceptRequest = (_request, forwardRequest) => {
    phone.device.wakeLock.elapseScreenTimeout();
    return forwardRequest();
  };

  await phone.sendQueue();

  expect(phone.getWrites()).toEqual([]);
});

test('the screen locks once the queue is sent', async () => {
  const phone = await launchOfflinePhone(server);
  await saveSale(phone);

  await phone.sendQueue();

  expect(isLockedAfterTimeout(phone)).toBe(true);
});

test('the screen locks while writes wait for a connection', async () => {
  const phone = await launchOfflinePhone(server);

  await saveSale(phone);

  expect(isLockedAfterTimeout(phone)).toBe(true);
});

test('the screen locks when only a failed write is left', async () => {
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(buildLineAddition(randomUUID()));

  await phone.sendQueue();

  expect(isLockedAfterTimeout(phone)).toBe(true);
});

test('the screen locks when sending makes no progress for wakeLockTimeoutMs', async () => {
  const phone = await launchPhone(server, 'staff', { wakeLockTimeoutMs: 50 });
  phone.device.network.interceptRequest = async () =>
    createErrorResponse('internal_error');

  await saveSale(phone);
  await waitUntil(() => isLockedAfterTimeout(phone));

  expect(phone.getWrites()).toHaveLength(2);
});
